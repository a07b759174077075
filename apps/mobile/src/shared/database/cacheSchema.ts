import type { RecordOf } from '@eixo/domain';
import { appSchema, type TableSchema, tableSchema } from '@nozbe/watermelondb';

import type { TableDefinition } from './tableDefinition';
import * as conferences from './tables/conferences';
import * as finance from './tables/finance';
import * as fiscal from './tables/fiscal';
import * as fleet from './tables/fleet';
import * as loads from './tables/loads';
import * as sales from './tables/sales';
import * as team from './tables/team';
import * as trips from './tables/trips';

/** Increase it with every released change to a table: WatermelonDB then erases the cache and sync refills it. */
const CACHE_SCHEMA_VERSION = 2;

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

function buildTableSchema(name: string, columns: string[], indexes: string[] = []): TableSchema {
  const indexStatements = indexes.map(
    (index, position) => `create index ${name}_${position} on ${name} (${index});`,
  );
  return tableSchema({
    name,
    // WatermelonDB's SQLite columns have no type, and only its models use these declared ones.
    columns: columns.map((column) => ({ name: column, type: column.endsWith('_at') ? 'number' : 'string' })),
    // The `_status` index serves WatermelonDB's own sync protocol, which is not used.
    unsafeSql: (tableSql) => `${tableSql}drop index ${name}__status;${indexStatements.join('')}`,
  });
}

export const CACHE_SCHEMA = appSchema({
  version: CACHE_SCHEMA_VERSION,
  tables: [
    buildTableSchema('sync_state', ['json']),
    buildTableSchema('tombstones', []),
    ...CACHED_COLLECTIONS.flatMap((collection) => {
      const { indexes, childTable } = TABLES[collection];
      const table = buildTableSchema(collection, listRecordColumns(collection), indexes);
      if (!childTable) return [table];
      const childColumns = ['parent_id', ...childTable.columns];
      return [table, buildTableSchema(childTable.name, childColumns, ['parent_id', ...childTable.indexes])];
    }),
  ],
});
