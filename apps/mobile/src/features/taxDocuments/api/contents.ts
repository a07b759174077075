import { DomainError, type TaxDocument, type TaxDocumentContent } from '@eixo/domain';
import {
  collection,
  doc,
  documentId,
  getDocFromServer,
  getDocsFromServer,
  query,
  where,
} from 'firebase/firestore';

import { sendRequest } from '@/shared/firebase';
import type { Workspace } from '@/shared/session';

/** Firestore's limit on the values of an `in` filter. */
export const MAX_CONTENTS_PER_REQUEST = 30;

/** The total and XML of `document`, which are not cached and which only managers read. */
export async function fetchContent(
  { services }: Workspace,
  document: TaxDocument,
): Promise<TaxDocumentContent> {
  const reference = doc(services.firebase.firestore, 'taxDocumentContents', document.id);
  const snapshot = await sendRequest(services, () => getDocFromServer(reference));
  if (!snapshot.exists()) throw new DomainError('fiscal.xmlMissing', { number: document.number });
  return snapshot.data() as TaxDocumentContent;
}

/** The content of each of `documents`, in one query. */
export async function fetchContents(
  { services, actor }: Workspace,
  documents: TaxDocument[],
): Promise<{ document: TaxDocument; content: TaxDocumentContent }[]> {
  const contentQuery = query(
    collection(services.firebase.firestore, 'taxDocumentContents'),
    where('companyId', '==', actor.companyId),
    where(
      documentId(),
      'in',
      documents.map(({ id }) => id),
    ),
  );
  const { docs } = await sendRequest(services, () => getDocsFromServer(contentQuery));
  return documents.map((document) => {
    const snapshot = docs.find(({ id }) => id === document.id);
    if (!snapshot) throw new DomainError('fiscal.xmlMissing', { number: document.number });
    return { document, content: snapshot.data() as TaxDocumentContent };
  });
}
