import type { RecordOf } from '@eixo/domain';
import { appSchema, tableSchema } from '@nozbe/watermelondb';

import type { TableDefinition } from './tableDefinition';
import * as conferences from './tables/conferences';
import * as finance from './tables/finance';
import * as fiscal from './tables/fiscal';
import * as fleet from './tables/fleet';
import * as loads from './tables/loads';
import * as sales from './tables/sales';
import * as team from './tables/team';
import * as trips from './tables/trips';

const definitions = {
  ...team,
  ...sales,
  ...loads,
  ...fiscal,
  ...trips,
  ...conferences,
  ...finance,
  ...fleet,
};

export type CachedCollection = keyof typeof definitions;

export const TABLES: { [C in CachedCollection]: TableDefinition<RecordOf<C>> } = definitions;

export const CACHED_COLLECTIONS = Object.keys(TABLES) as CachedCollection[];

export function isCachedCollection(collection: string): collection is CachedCollection {
  return collection in TABLES;
}

/** The columns after `id`. `json` is last, so that SQLite reads the others without reading past it. */
export function listRecordColumns(collection: CachedCollection): string[] {
  return ['updated_at', ...Object.keys(TABLES[collection].columns ?? {}), 'search_text', 'json'];
}

function buildCreateStatements(table: string, columns: string[], indexes: string[] = []): string[] {
  return [
    `CREATE TABLE ${table} (${columns.join(', ')})`,
    ...indexes.map((index, position) => `CREATE INDEX ${table}_${position} ON ${table} (${index})`),
  ];
}

/** The statements that replace the collection's table and child tables with empty ones. */
export function buildTableStatements(collection: CachedCollection): string[] {
  const { indexes, childTables = [] } = TABLES[collection];
  return [
    `DROP TABLE IF EXISTS ${collection}`,
    ...buildCreateStatements(collection, ['id PRIMARY KEY', ...listRecordColumns(collection)], indexes),
    ...childTables.flatMap((table) => [
      `DROP TABLE IF EXISTS ${table.name}`,
      ...buildCreateStatements(table.name, ['parent_id', ...table.columns], ['parent_id', ...table.indexes]),
    ]),
  ];
}

/** The tables that never change. WatermelonDB would erase the file on another `version`; `migrateTables` keeps it. */
export const CACHE_SCHEMA = appSchema({
  version: 1,
  tables: [
    tableSchema({ name: 'sync_state', columns: [{ name: 'json', type: 'string' }] }),
    tableSchema({ name: 'tombstones', columns: [] }),
  ],
});
