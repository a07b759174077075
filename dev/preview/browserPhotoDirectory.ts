import { createStore, del, get, keys, set } from 'idb-keyval';

import type { PhotoDirectory, PhotoDirectoryKind } from '@/shared/services';

/** Photo files in IndexedDB, so that they survive a reload as a phone's survive a restart. */
export function openBrowserPhotoDirectory(userId: string, kind: PhotoDirectoryKind): PhotoDirectory {
  const store = createStore(`photos-${userId}-${kind}`, 'files');
  const readBase64 = async (photoId: string): Promise<string | null> => (await get(photoId, store)) ?? null;
  return {
    write: (photoId, jpegBase64) => set(photoId, jpegBase64, store),
    readBase64,
    async findUri(photoId) {
      const jpegBase64 = await readBase64(photoId);
      return jpegBase64 && `data:image/jpeg;base64,${jpegBase64}`;
    },
    listIds: () => keys<string>(store),
    delete: (photoId) => del(photoId, store),
  };
}
