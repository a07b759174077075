import { collection, onSnapshot, orderBy, query, Timestamp, where } from 'firebase/firestore';

import type { CachedCollection } from '../database';
import type { Snapshot } from '../firebase';
import type { FirebaseClients } from '../services/services';

export interface Changes {
  changedDocuments: Snapshot[];
  /** Set when the server has confirmed that no change before this document is missing. */
  confirmedDocument: Snapshot | undefined;
  /** How many documents have changed since the listener's cursor. */
  totalCount: number;
}

/** Reports the company's documents that change after `cursorMs`, until the returned function is called. */
export function listenForChanges(
  { liveFirestore }: FirebaseClients,
  { companyId, name, cursorMs }: { companyId: string; name: CachedCollection; cursorMs: number },
  onChanges: (changes: Changes) => void,
  onError: (error: unknown) => void,
): () => void {
  return onSnapshot(
    query(
      collection(liveFirestore, name),
      where('companyId', '==', companyId),
      where('updatedAt', '>', Timestamp.fromMillis(cursorMs)),
      orderBy('updatedAt'),
    ),
    { includeMetadataChanges: true },
    (snapshot) => {
      const changedDocuments = snapshot
        .docChanges()
        .flatMap(({ type, doc }) => (type === 'removed' ? [] : [doc]));
      if (changedDocuments.length === 0) return;
      const confirmedDocument = snapshot.metadata.fromCache ? undefined : snapshot.docs.at(-1);
      onChanges({ changedDocuments, confirmedDocument, totalCount: snapshot.size });
    },
    onError,
  );
}
