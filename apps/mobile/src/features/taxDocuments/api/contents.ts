import { DomainError, type TaxDocument, type TaxDocumentContent } from '@eixo/domain';
import { doc, getDoc } from 'firebase/firestore/lite';

import { sendRequest } from '@/shared/firebase';
import type { Workspace } from '@/shared/session';

/** The total and XML of `document`, which are not cached and which only managers read. */
export async function fetchContent(
  { services }: Workspace,
  document: TaxDocument,
): Promise<TaxDocumentContent> {
  const reference = doc(services.firebase.firestore, 'taxDocumentContents', document.id);
  const snapshot = await sendRequest(services, () => getDoc(reference));
  if (!snapshot.exists()) throw new DomainError('fiscal.xmlMissing', { number: document.number });
  return snapshot.data() as TaxDocumentContent;
}
