import {
  type Actor,
  type CollectionName,
  isTombstone,
  type RecordOf,
  type RecordPath,
  RecordTransaction,
  type StoredDocument,
} from '@eixo/domain';
import DataLoader from 'dataloader';
import {
  type DocumentSnapshot,
  FieldValue,
  type Firestore,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';

import type { Dependencies } from './dependencies';

/** The document's data without `updatedAt`, or `null` when it does not exist. */
export function readSnapshot(snapshot: DocumentSnapshot): StoredDocument | null {
  const data = snapshot.data();
  if (!data) return null;
  delete data.updatedAt;
  return data as StoredDocument;
}

/** Adds queries, which the client SDK's transactions lack. */
export class ServerTransaction extends RecordTransaction {
  constructor(
    private readonly firestore: Firestore,
    /** For documents outside `COLLECTION_SCHEMAS`. Write through it only after the last read. */
    readonly firestoreTransaction: Transaction,
    actor: Actor,
    now: Date,
  ) {
    // Concurrent reads, such as those of a trip's loads, share one request.
    const snapshotLoader = new DataLoader((paths: readonly RecordPath[]) =>
      firestoreTransaction.getAll(
        ...paths.map(({ collection, id }) => firestore.collection(collection).doc(id)),
      ),
    );
    super((path) => snapshotLoader.load(path).then(readSnapshot), actor, now);
  }

  /** The company's stored records that match `refineQuery`. It does not see this transaction's writes. */
  async query<C extends CollectionName>(
    collection: C,
    refineQuery: (query: Query) => Query,
  ): Promise<RecordOf<C>[]> {
    const companyQuery = this.firestore.collection(collection).where('companyId', '==', this.actor.companyId);
    const { docs } = await this.firestoreTransaction.get(refineQuery(companyQuery));
    return docs
      .map(readSnapshot)
      .filter((record): record is RecordOf<C> => record !== null && !isTombstone(record));
  }
}

/** Runs `work` atomically as `actor`. Firestore reruns it on contention, so it must have no other effect. */
export function runRecordTransaction<Result>(
  { firestore, clock }: Pick<Dependencies, 'firestore' | 'clock'>,
  actor: Actor,
  work: (transaction: ServerTransaction) => Promise<Result>,
): Promise<Result> {
  return firestore.runTransaction(async (firestoreTransaction) => {
    const transaction = new ServerTransaction(firestore, firestoreTransaction, actor, clock.now());
    const result = await work(transaction);
    for (const { collection, id, mode, data } of await transaction.listWrites()) {
      const reference = firestore.collection(collection).doc(id);
      const stampedData = { ...data, updatedAt: FieldValue.serverTimestamp() };
      if (mode === 'set') firestoreTransaction.set(reference, stampedData);
      else firestoreTransaction.update(reference, stampedData);
    }
    return result;
  });
}

/** Runs `work` on one consistent snapshot, without locks or a commit. Its writes would be discarded. */
export function runReadOnlyTransaction<Result>(
  { firestore, clock }: Pick<Dependencies, 'firestore' | 'clock'>,
  actor: Actor,
  work: (transaction: ServerTransaction) => Promise<Result>,
): Promise<Result> {
  return firestore.runTransaction(
    (firestoreTransaction) =>
      work(new ServerTransaction(firestore, firestoreTransaction, actor, clock.now())),
    { readOnly: true },
  );
}
