import { DomainError, fitPhotoSize, LIMITS } from '@eixo/domain';
import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import pLimit from 'p-limit';

/** Tried in order until the file fits in a Firestore document. */
const JPEG_QUALITIES = [0.7, 0.5, 0.3, 0.15];

/** A decoded 12-megapixel photo takes 48 MB, so several at once exhaust a small phone's memory. */
const runExclusively = pLimit(1);

/** Resolves to the picture as a base64 JPEG within the photo limits, and deletes the file at `pictureUri`. */
export function resizePhoto(pictureUri: string): Promise<string> {
  return runExclusively(async () => {
    const context = ImageManipulator.manipulate(pictureUri);
    const nativeObjects: { release(): void }[] = [context];
    try {
      // The decoded size has the EXIF rotation applied, which the size that the camera reports may not.
      const original = await context.renderAsync();
      nativeObjects.push(original);
      const resized = await context.resize(fitPhotoSize(original)).renderAsync();
      nativeObjects.push(resized);
      return await encodeJpeg(resized);
    } finally {
      for (const nativeObject of nativeObjects) nativeObject.release();
      new File(pictureUri).delete();
    }
  });
}

async function encodeJpeg(image: ImageRef): Promise<string> {
  for (const compress of JPEG_QUALITIES) {
    const file = new File((await image.saveAsync({ format: SaveFormat.JPEG, compress })).uri);
    const jpegBase64 = file.size <= LIMITS.photoBytes ? await file.base64() : null;
    file.delete();
    if (jpegBase64 !== null) return jpegBase64;
  }
  throw new DomainError('conferences.photoTooLarge');
}
