import type { DataServices } from '@/shared/services';

/** Photo files in memory. They last as long as the returned function. */
export function createFakePhotoDirectories(): DataServices['openPhotoDirectory'] {
  const directories = new Map<string, Map<string, string>>();
  return (userId, kind) => {
    const files = directories.get(`${userId}/${kind}`) ?? new Map<string, string>();
    directories.set(`${userId}/${kind}`, files);
    return {
      write: async (photoId, jpegBase64) => void files.set(photoId, jpegBase64),
      readBase64: async (photoId) => files.get(photoId) ?? null,
      findUri: async (photoId) => (files.has(photoId) ? `file:///${kind}/${photoId}.jpg` : null),
      listIds: async () => [...files.keys()],
      delete: async (photoId) => void files.delete(photoId),
    };
  };
}
