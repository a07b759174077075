import { isTombstone, normalizeSearchText, type RecordOf, type Tombstone } from '@eixo/domain';

import { type CachedCollection, listRecordColumns, TABLES } from './cacheSchema';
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

/** The statements that write `documents` to the collection's table and child table. */
export function buildRecordStatements<C extends CachedCollection>(
  collection: C,
  documents: VersionedDocument<C>[],
): SqlStatement[] {
  const { columns = {}, getSearchTerms, childTable } = TABLES[collection];
  const deletedIds = documents.filter(({ data }) => isTombstone(data)).map(({ data }) => data.id);
  const records = documents.flatMap(({ version, data }) =>
    isTombstone(data) ? [] : [{ version, record: data }],
  );

  const rows = records.map(({ version, record }) => [
    record.id,
    version,
    ...Object.values(columns).map((getValue) => getValue(record)),
    normalizeSearchText(getSearchTerms?.(record).join(' ') ?? ''),
    JSON.stringify(record),
  ]);
  const statements = [
    ...buildUpsertStatements(collection, ['id', ...listRecordColumns(collection)], rows),
    ...buildDeleteStatements(collection, 'id', deletedIds),
    ...buildUpsertStatements(
      'tombstones',
      ['id'],
      deletedIds.map((id) => [getTombstoneId(collection, id)]),
    ),
  ];
  if (!childTable) return statements;

  const childRows = records.flatMap(({ record }) =>
    childTable.getRows(record).map((row) => [record.id, ...row]),
  );
  return [
    ...statements,
    ...buildDeleteStatements(
      childTable.name,
      'parent_id',
      documents.map(({ data }) => data.id),
    ),
    ...buildUpsertStatements(childTable.name, ['parent_id', ...childTable.columns], childRows),
  ];
}
