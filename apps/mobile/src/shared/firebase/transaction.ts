import { type Actor, type RecordPath, RecordTransaction, type StoredDocument } from '@eixo/domain';
import { FirebaseError } from 'firebase/app';
import { doc, runTransaction, serverTimestamp } from 'firebase/firestore/lite';

import type { DataServices } from '../services/services';
import { readSnapshot } from './snapshots';

const MAX_ATTEMPT_COUNT = 5;

export type TransactionWork<Result> = (transaction: RecordTransaction) => Promise<Result>;

interface TransactionOutcome<Result> {
  result: Result;
  paths: RecordPath[];
}

/**
 * Rules compare a write with the stored values, so the later of two concurrent transactions fails with
 * `permission-denied`, which the SDK does not retry.
 */
export async function runRecordTransaction<Result>(
  services: DataServices,
  actor: Actor,
  work: TransactionWork<Result>,
): Promise<TransactionOutcome<Result>> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await attemptTransaction(services, actor, work);
    } catch (error) {
      const isDenied = error instanceof FirebaseError && error.code === 'permission-denied';
      if (!isDenied || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}

function attemptTransaction<Result>(
  { firebase: { firestore }, clock }: DataServices,
  actor: Actor,
  work: TransactionWork<Result>,
): Promise<TransactionOutcome<Result>> {
  return runTransaction(firestore, async (firestoreTransaction) => {
    const readDocument = async ({ collection, id }: RecordPath): Promise<StoredDocument | null> =>
      readSnapshot<StoredDocument>(await firestoreTransaction.get(doc(firestore, collection, id)))?.data ??
      null;
    const transaction = new RecordTransaction(readDocument, actor, clock.now());
    const result = await work(transaction);

    for (const { collection, id, mode, data } of await transaction.listWrites()) {
      const reference = doc(firestore, collection, id);
      const stampedData = { ...data, updatedAt: serverTimestamp() };
      if (mode === 'set') firestoreTransaction.set(reference, stampedData);
      else firestoreTransaction.update(reference, stampedData);
    }
    return { result, paths: await transaction.listPaths() };
  });
}
