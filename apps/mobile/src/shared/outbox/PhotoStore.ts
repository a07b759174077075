import { DomainError, getPhotoId, getPhotoPath } from '@eixo/domain';
import { type Bytes, doc, getDoc } from 'firebase/firestore/lite';
import pLimit from 'p-limit';

import { sendRequest } from '../firebase';
import type { PhotoDirectory } from '../services/capture';
import type { DataServices } from '../services/services';

/** One user's photo files: durable until their record is synced, cached after that, downloaded on demand. */
export class PhotoStore {
  private readonly durableFiles: PhotoDirectory;
  private readonly cachedFiles: PhotoDirectory;
  /** Parallel downloads would share a slow connection and all time out. */
  private readonly runExclusively = pLimit(1);

  constructor(
    private readonly services: DataServices,
    userId: string,
  ) {
    this.durableFiles = services.openPhotoDirectory(userId, 'durable');
    this.cachedFiles = services.openPhotoDirectory(userId, 'cache');
  }

  /** Returns the new photo's path. The next app start deletes the file unless a draft or an item lists it. */
  async savePhoto(jpegBase64: string): Promise<string> {
    const photoId = this.services.createId();
    await this.durableFiles.write(photoId, jpegBase64);
    return getPhotoPath(photoId);
  }

  getUri(photoPath: string): Promise<string> {
    return this.readPhoto(photoPath, 'findUri');
  }

  readBase64(photoPath: string): Promise<string> {
    return this.readPhoto(photoPath, 'readBase64');
  }

  async readUnsentPhoto(photoPath: string): Promise<string> {
    const jpegBase64 = await this.durableFiles.readBase64(getPhotoId(photoPath));
    if (jpegBase64 === null) throw new DomainError('conferences.photoFileMissing');
    return jpegBase64;
  }

  async moveToCache(photoPaths: readonly string[]): Promise<void> {
    for (const photoId of photoPaths.map(getPhotoId)) {
      const jpegBase64 = await this.durableFiles.readBase64(photoId);
      if (jpegBase64 !== null) await this.cachedFiles.write(photoId, jpegBase64);
      await this.durableFiles.delete(photoId);
    }
  }

  async deleteUnsentPhotos(photoPaths: readonly string[]): Promise<void> {
    for (const photoPath of photoPaths) await this.durableFiles.delete(getPhotoId(photoPath));
  }

  async listUnsentPaths(): Promise<string[]> {
    return (await this.durableFiles.listIds()).map(getPhotoPath);
  }

  async eraseCache(): Promise<void> {
    for (const photoId of await this.cachedFiles.listIds()) await this.cachedFiles.delete(photoId);
  }

  private async readPhoto(photoPath: string, method: 'findUri' | 'readBase64'): Promise<string> {
    const photoId = getPhotoId(photoPath);
    const localValue =
      (await this.durableFiles[method](photoId)) ?? (await this.cachedFiles[method](photoId));
    if (localValue !== null) return localValue;

    await this.runExclusively(() => this.downloadPhoto(photoPath));
    const downloadedValue = await this.cachedFiles[method](photoId);
    if (downloadedValue === null) throw new DomainError('common.notFound', { photoPath });
    return downloadedValue;
  }

  private async downloadPhoto(photoPath: string): Promise<void> {
    const reference = doc(this.services.firebase.firestore, photoPath);
    const snapshot = await sendRequest(this.services, () => getDoc(reference));
    const jpeg: Bytes | undefined = snapshot.get('jpeg');
    if (jpeg) await this.cachedFiles.write(reference.id, jpeg.toBase64());
  }
}
