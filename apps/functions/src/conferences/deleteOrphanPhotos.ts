import { getPhotoPath } from '@eixo/domain';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

import type { Dependencies } from '../core/dependencies';

const DAY_MS = 86_400_000;

/** How long a photo waits for its record. A phone that returns later uploads the photo again. */
const RETENTION_DAY_COUNT = 7;

/** Consecutive runs overlap, so that the photos of a failed run are examined by a later one. */
const EXAMINED_DAY_COUNT = 3;

const PAGE_SIZE = 200;
const RUN_TIMEOUT_SECONDS = 1_800;

/** Deletes the photos that no record lists, which a phone uploaded for a record that it then never sent. */
export function deleteOrphanPhotos({ firestore, clock }: Dependencies): ScheduleFunction {
  return onSchedule({ schedule: 'every 24 hours', timeoutSeconds: RUN_TIMEOUT_SECONDS }, async () => {
    const getInstant = (dayCount: number): string =>
      new Date(clock.now().getTime() - dayCount * DAY_MS).toISOString();
    const query = firestore
      .collection('photos')
      .where('createdAt', '>=', getInstant(RETENTION_DAY_COUNT + EXAMINED_DAY_COUNT))
      .where('createdAt', '<', getInstant(RETENTION_DAY_COUNT))
      .orderBy('createdAt')
      .select('createdAt', 'parentCollection', 'parentId')
      .limit(PAGE_SIZE);

    let { docs: photos } = await query.get();
    while (photos.length > 0) {
      await deleteUnlistedPhotos(firestore, photos);
      ({ docs: photos } = await query.startAfter(photos.at(-1)).get());
    }
  });
}

/** The transaction keeps a record from being stored between the read of its id and the deletion. */
function deleteUnlistedPhotos(firestore: Firestore, photos: DocumentSnapshot[]): Promise<void> {
  const parentReferences = photos.map((photo) =>
    firestore.collection(photo.get('parentCollection')).doc(photo.get('parentId')),
  );
  return firestore.runTransaction(async (transaction) => {
    const parents = await transaction.getAll(...parentReferences, { fieldMask: ['photoPaths'] });
    const listedPaths = new Set(parents.flatMap((parent): string[] => parent.get('photoPaths') ?? []));
    // A tombstone would refuse the next upload of the same photo.
    for (const photo of photos) if (!listedPaths.has(getPhotoPath(photo.id))) transaction.delete(photo.ref);
  });
}
