import {
  canWrite,
  DomainError,
  getPhotoPath,
  PERMISSIONS,
  type PhotoParentCollection,
  uploadPhotoRequestSchema,
} from '@eixo/domain';

import { defineMemberCallable } from '../core/callable';
import type { ServerTransaction } from '../core/transaction';

/** Stores one photo ahead of its record. A stored photo never changes, and a stored record takes no more. */
export const uploadPhoto = defineMemberCallable(
  { roles: PERMISSIONS.photos.write, requestSchema: uploadPhotoRequestSchema },
  async ({ user, runTransaction }, { id, parentCollection, parentId, jpegBase64 }) => {
    if (!canWrite(user.role, parentCollection)) throw new DomainError('common.permissionDenied');
    const fields = { authorId: user.id, parentCollection, parentId, jpeg: Buffer.from(jpegBase64, 'base64') };

    await runTransaction(async (transaction) => {
      if (await transaction.isReplay('photos', id, fields)) return;
      if (await transaction.find(parentCollection, parentId))
        throw new DomainError('common.conflict', { collection: parentCollection, id: parentId });
      await transaction.create('photos', id, fields);
    });
    return null;
  },
);

/** Throws unless the transaction's actor uploaded each of `photoPaths` for this record. */
export async function assertPhotosUploaded(
  transaction: ServerTransaction,
  parentCollection: PhotoParentCollection,
  parentId: string,
  photoPaths: readonly string[],
): Promise<void> {
  if (photoPaths.length === 0) return;
  const photos = await transaction.query('photos', (query) =>
    query
      .where('parentCollection', '==', parentCollection)
      .where('parentId', '==', parentId)
      .where('authorId', '==', transaction.actor.userId)
      .select('id'),
  );
  const uploadedPaths = new Set(photos.map(({ id }) => getPhotoPath(id)));
  if (!photoPaths.every((path) => uploadedPaths.has(path)))
    throw new DomainError('conferences.photoNotUploaded');
}
