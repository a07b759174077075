import { COLLECTION_SCHEMAS, type CollectionName, type RecordOf, type User } from '@eixo/domain';
import { FieldValue, type Timestamp } from 'firebase-admin/firestore';

import { adminAuth, adminFirestore } from '../admin';

const BATCH_SIZE = 500;

export type RecordSet = { [C in CollectionName]?: RecordOf<C>[] };

/** Validates and stores `records` with the Admin SDK, which bypasses the rules. */
export async function writeRecords(
  records: RecordSet,
  getUpdatedAt: (record: { createdAt: string }) => Timestamp | FieldValue = () =>
    FieldValue.serverTimestamp(),
): Promise<void> {
  const writes = Object.entries(records).flatMap(([collection, collectionRecords]) =>
    collectionRecords.map((record) => ({
      collection,
      record: COLLECTION_SCHEMAS[collection as CollectionName].parse(record),
    })),
  );
  for (let index = 0; index < writes.length; index += BATCH_SIZE) {
    const batch = adminFirestore.batch();
    for (const { collection, record } of writes.slice(index, index + BATCH_SIZE)) {
      batch.set(adminFirestore.collection(collection).doc(record.id), {
        ...record,
        updatedAt: getUpdatedAt(record),
      });
    }
    await batch.commit();
  }
}

export async function createLogin({ id, email, companyId, role }: User, password: string): Promise<void> {
  await adminAuth.createUser({ uid: id, email, password });
  await adminAuth.setCustomUserClaims(id, { companyId, role });
}
