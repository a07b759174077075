import { buildTableStatements, CACHED_COLLECTIONS, type CachedCollection, TABLES } from './cacheSchema';
import { buildRecordStatements } from './recordStatements';
import { buildUpsertStatements } from './sql';
import type { SqlDatabase, SqlStatement } from './SqlDatabase';

/** Each page is a transaction, whose commit costs as much as inserting hundreds of rows. */
const COPY_PAGE_SIZE = 2_000;

const getLayoutKey = (collection: CachedCollection): string => `${collection}.layout`;

const getBackupTable = (collection: CachedCollection): string => `${collection}_backup`;

function describeLayout(collection: CachedCollection): string {
  return JSON.stringify([TABLES[collection].revision ?? 1, ...buildTableStatements(collection)]);
}

async function listOutdatedCollections(database: SqlDatabase): Promise<CachedCollection[]> {
  const rows = await database.select<{ id: string; json: string }>('SELECT id, json FROM sync_state');
  const states = new Map(rows.map(({ id, json }) => [id, json]));
  return CACHED_COLLECTIONS.filter(
    (collection) => states.get(getLayoutKey(collection)) !== describeLayout(collection),
  );
}

function buildReplaceStatements(collection: CachedCollection): SqlStatement[] {
  return [
    `CREATE TABLE IF NOT EXISTS ${collection} (updated_at, json)`,
    // The backup of an interrupted migration is complete, and the table is not.
    `CREATE TABLE IF NOT EXISTS ${getBackupTable(collection)} AS SELECT updated_at, json FROM ${collection}`,
    ...buildTableStatements(collection),
  ].map((statement) => [statement, []]);
}

async function restoreRecords(database: SqlDatabase, collection: CachedCollection): Promise<void> {
  // The rowids of a copied table count from 1.
  for (let copiedCount = 0; ; copiedCount += COPY_PAGE_SIZE) {
    const rows = await database.select<{ updated_at: number; json: string }>(
      `SELECT updated_at, json FROM ${getBackupTable(collection)} WHERE rowid > ? ORDER BY rowid LIMIT ${COPY_PAGE_SIZE}`,
      [copiedCount],
    );
    if (rows.length === 0) return;
    const documents = rows.map((row) => ({ version: row.updated_at, data: JSON.parse(row.json) }));
    await database.execute(buildRecordStatements(collection, documents));
  }
}

/**
 * Creates each collection's table, or rebuilds it from its stored records when its definition has changed.
 * It needs no network, and an interrupted run is repeated by the next.
 */
export async function migrateTables(database: SqlDatabase): Promise<void> {
  const collections = await listOutdatedCollections(database);
  if (collections.length === 0) return;

  await database.execute(collections.flatMap(buildReplaceStatements));
  for (const collection of collections) await restoreRecords(database, collection);
  await database.execute([
    ...collections.map((collection): SqlStatement => [`DROP TABLE ${getBackupTable(collection)}`, []]),
    ...buildUpsertStatements(
      'sync_state',
      ['id', 'json'],
      collections.map((collection) => [getLayoutKey(collection), describeLayout(collection)]),
    ),
  ]);
}
