import type { DocumentSnapshot, Timestamp } from 'firebase/firestore/lite';

/** A document from a request or from a listener. */
export type Snapshot = Pick<DocumentSnapshot, 'id' | 'data' | 'get'>;

/** Splits a document into its record and its `updatedAt` in microseconds, or `null` when it does not exist. */
export function readSnapshot<Data>(snapshot: Snapshot): { version: number; data: Data } | null {
  const fields = snapshot.data();
  if (!fields) return null;
  const { updatedAt, ...data } = fields;
  const { seconds, nanoseconds }: Timestamp = updatedAt;
  return { version: seconds * 1e6 + Math.floor(nanoseconds / 1e3), data: data as Data };
}
