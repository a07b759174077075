import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoDirectory, PhotoDirectoryKind } from '@/shared/services';

const FILE_EXTENSION = '.jpg';

export function openPhotoDirectory(userId: string, kind: PhotoDirectoryKind): PhotoDirectory {
  const directory = new Directory(kind === 'durable' ? Paths.document : Paths.cache, 'photos', userId);
  const getFile = (photoId: string): File => new File(directory, photoId + FILE_EXTENSION);

  function findFile(photoId: string): File | null {
    const file = getFile(photoId);
    return file.exists ? file : null;
  }

  return {
    async write(photoId, jpegBase64) {
      const file = getFile(photoId);
      file.create({ intermediates: true, overwrite: true });
      file.write(jpegBase64, { encoding: 'base64' });
    },
    readBase64: async (photoId) => findFile(photoId)?.base64() ?? null,
    findUri: async (photoId) => findFile(photoId)?.uri ?? null,
    listIds: async () =>
      directory.exists ? directory.list().map(({ name }) => name.replace(FILE_EXTENSION, '')) : [],
    delete: async (photoId) => findFile(photoId)?.delete(),
  };
}
