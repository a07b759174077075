import {
  dropMalformedItems,
  isTombstone,
  normalizeSearchText,
  type RecordOf,
  type Tombstone,
} from '@eixo/domain';

import { type CachedCollection, listRecordColumns, TABLES } from './cacheSchema';
import { buildCopyStatements } from './copyStatements';
import { buildDeleteStatements, buildUpsertStatements } from './sql';
import type { SqlStatement } from './SqlDatabase';

export interface VersionedDocument<C extends CachedCollection = CachedCollection> {
  /** The server's `updatedAt`, in microseconds. */
  version: number;
  data: RecordOf<C> | Tombstone;
}

export function getTombstoneId(collection: CachedCollection, id: string): string {
  return `${collection}/${id}`;
}

/** The statements that write `documents` to the collection's table, its child tables and the columns copied from it. */
export function buildRecordStatements<C extends CachedCollection>(
  collection: C,
  documents: VersionedDocument<C>[],
): SqlStatement[] {
  const { columns = {}, getSearchTerms, childTables = [] } = TABLES[collection];
  const ids = documents.map(({ data }) => data.id);
  const deletedIds = documents.filter(({ data }) => isTombstone(data)).map(({ data }) => data.id);
  const records = documents.flatMap(({ version, data }) =>
    isTombstone(data) ? [] : [{ version, record: dropMalformedItems(collection, data) }],
  );

  const rows = records.map(({ version, record }) => [
    record.id,
    version,
    ...Object.values(columns).map((getValue) => getValue(record)),
    normalizeSearchText(getSearchTerms?.(record).join(' ') ?? ''),
    JSON.stringify(record),
  ]);
  return [
    ...buildUpsertStatements(collection, ['id', ...listRecordColumns(collection)], rows),
    ...buildDeleteStatements(collection, 'id', deletedIds),
    ...buildUpsertStatements(
      'tombstones',
      ['id'],
      deletedIds.map((id) => [getTombstoneId(collection, id)]),
    ),
    ...childTables.flatMap((table) => [
      ...buildDeleteStatements(table.name, 'parent_id', ids),
      ...buildUpsertStatements(
        table.name,
        ['parent_id', ...table.columns],
        records.flatMap(({ record }) => table.getRows(record).map((row) => [record.id, ...row])),
      ),
    ]),
    ...buildCopyStatements(collection, ids),
  ];
}
