import { type CollectionName, isTombstone, type RecordOf } from '@eixo/domain';

import { PageReader, readSnapshot } from '@/shared/firebase';
import type { Workspace } from '@/shared/session';

/** Reads every record of the company in `name` from the server, since the cache lacks some collections. */
export function readRecordPages<C extends CollectionName>(
  { services, actor }: Workspace,
  name: C,
  handlePage: (records: RecordOf<C>[]) => Promise<void>,
): Promise<void> {
  return new PageReader(services, actor.companyId).readAllPages(name, [], ({ documents }) => {
    const records = documents.flatMap((snapshot) => readSnapshot<RecordOf<C>>(snapshot)?.data ?? []);
    return handlePage(records.filter((record) => !isTombstone(record)));
  });
}
