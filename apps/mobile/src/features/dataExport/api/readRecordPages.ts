import { type CollectionName, isTombstone, type RecordOf } from '@eixo/domain';
import {
  collection,
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';

import { readSnapshot, sendRequest } from '@/shared/firebase';
import type { Workspace } from '@/shared/session';

const DEFAULT_PAGE_SIZE = 200;

/** A page of large documents must still arrive within the request timeout. */
const PAGE_SIZES: Partial<Record<CollectionName, number>> = { photos: 5, taxDocumentContents: 40 };

/** Reads every record of the company in `name` from the server, since the cache lacks some collections. */
export async function readRecordPages<C extends CollectionName>(
  { services, actor }: Workspace,
  name: C,
  handlePage: (records: RecordOf<C>[]) => Promise<void>,
): Promise<void> {
  const pageSize = PAGE_SIZES[name] ?? DEFAULT_PAGE_SIZE;
  let cursorId: string | undefined;
  do {
    const pageQuery = query(
      collection(services.firebase.firestore, name),
      where('companyId', '==', actor.companyId),
      orderBy(documentId()),
      ...(cursorId ? [startAfter(cursorId)] : []),
      limit(pageSize),
    );
    const { docs } = await sendRequest(services, () => getDocsFromServer(pageQuery));
    const documents = docs.flatMap((snapshot) => readSnapshot<RecordOf<C>>(snapshot) ?? []);
    await handlePage(documents.map(({ data }) => data).filter((record) => !isTombstone(record)));
    cursorId = docs[pageSize - 1]?.id;
  } while (cursorId);
}
