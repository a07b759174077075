import { CACHED_COLLECTIONS, type CachedCollection, TABLES } from './cacheSchema';
import { matchAll, MAX_SQL_PARAMETER_COUNT, splitIntoChunks, Sql, sql } from './sql';
import type { SqlStatement } from './SqlDatabase';

/** The UPDATE of the `copiedColumns` in the rows of `collection` that match `filter`, if it has any. */
function buildOwnUpdates(collection: CachedCollection, filter: Sql): Sql[] {
  const { copiedColumns } = TABLES[collection];
  if (!copiedColumns) return [];
  const { source, idColumn, sourceColumns, condition = '1' } = copiedColumns;
  const assignments = Object.entries(sourceColumns).map(
    ([column, sourceColumn]) =>
      `${column} = (SELECT source.${sourceColumn} FROM ${source} AS source WHERE source.id = ${collection}.${idColumn})`,
  );
  const update = new Sql(`UPDATE ${collection} SET ${assignments.join(', ')}`);
  return [sql`${update} WHERE ${matchAll(filter, new Sql(condition))}`];
}

/** The UPDATEs of the rows that copy from the records of `source` with `ids`, directly or through another table. */
function buildDependentUpdates(source: CachedCollection, ids: Sql): Sql[] {
  return CACHED_COLLECTIONS.flatMap((collection) => {
    const { copiedColumns } = TABLES[collection];
    if (copiedColumns?.source !== source) return [];
    const filter = sql`${new Sql(copiedColumns.idColumn)} IN ${ids}`;
    return [
      ...buildOwnUpdates(collection, filter),
      ...buildDependentUpdates(collection, sql`(SELECT id FROM ${new Sql(collection)} WHERE ${filter})`),
    ];
  });
}

/** The statements that refresh every copied column after a write of the records with `ids`. */
export function buildCopyStatements(collection: CachedCollection, ids: string[]): SqlStatement[] {
  return splitIntoChunks(ids, MAX_SQL_PARAMETER_COUNT)
    .flatMap((chunk) => [
      ...buildOwnUpdates(collection, sql`id IN ${chunk}`),
      ...buildDependentUpdates(collection, sql`${chunk}`),
    ])
    .map(({ text, parameters }) => [text, parameters]);
}
