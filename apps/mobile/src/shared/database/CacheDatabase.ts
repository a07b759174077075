import type { RecordOf } from '@eixo/domain';
import pLimit from 'p-limit';

import type { DataServices } from '../services/services';
import { CACHE_SCHEMA, type CachedCollection } from './cacheSchema';
import { migrateTables } from './migrateTables';
import { buildRecordStatements, getTombstoneId, type VersionedDocument } from './recordStatements';
import { buildUpsertStatements, MAX_SQL_PARAMETER_COUNT, Sql, splitIntoChunks, sql } from './sql';
import { SqlDatabase } from './SqlDatabase';

/** SQLite's messages for a damaged file. */
const CORRUPTION_PATTERN = /malformed|not a database|corrupt|no such table/i;

interface StoreOptions {
  /** Sync cursors, written in the same transaction as the documents. */
  state?: Record<string, unknown>;
  /** Bulk loads pass `false` and call `notifyChange` less often. */
  notify?: boolean;
}

/** One user's copy of the records that their role may read. It can always be rebuilt from the server. */
export class CacheDatabase {
  private readonly database: SqlDatabase;
  private readonly listeners = new Set<(collection: CachedCollection) => void>();
  private readonly runExclusively = pLimit(1);
  private isErased = false;
  private migration: Promise<void> | null = null;

  /** Called when a statement fails because the file is damaged. The statement still rejects. */
  onCorruption = (): void => {};

  constructor(services: Pick<DataServices, 'createDatabaseAdapter'>, userId: string) {
    const adapter = services.createDatabaseAdapter({
      dbName: `cache-${userId}`,
      schema: CACHE_SCHEMA,
      isCache: true,
    });
    this.database = new SqlDatabase(adapter);
  }

  selectRows<Row>(query: Sql): Promise<Row[]> {
    return this.runStatement(() => this.database.select<Row>(query.text, query.parameters));
  }

  /** The only value of a one-row query such as `COUNT` or `SUM`; SQL `NULL` becomes 0. */
  async selectNumber(query: Sql): Promise<number> {
    const [row = {}] = await this.selectRows<Record<string, number | null>>(query);
    return Object.values(row)[0] ?? 0;
  }

  /** `clauses` is the SQL after `FROM <collection>`. */
  async listRecords<C extends CachedCollection>(collection: C, clauses = sql``): Promise<RecordOf<C>[]> {
    const table = new Sql(collection);
    const rows = await this.selectRows<{ json: string }>(sql`SELECT ${table}.json FROM ${table} ${clauses}`);
    return rows.map(({ json }) => JSON.parse(json));
  }

  async findRecord<C extends CachedCollection>(collection: C, id: string): Promise<RecordOf<C> | null> {
    const [record = null] = await this.listRecords(collection, sql`WHERE id = ${id}`);
    return record;
  }

  async readState<Value>(key: string): Promise<Value | null> {
    const [row] = await this.selectRows<{ json: string }>(sql`SELECT json FROM sync_state WHERE id = ${key}`);
    return row ? JSON.parse(row.json) : null;
  }

  /** Stores the documents that are newer than their cached versions. */
  storeDocuments<C extends CachedCollection>(
    collection: C,
    documents: VersionedDocument<C>[],
    { state = {}, notify = true }: StoreOptions = {},
  ): Promise<void> {
    return this.runExclusively(async () => {
      if (this.isErased) return;
      const newerDocuments = await this.filterNewerDocuments(collection, documents);
      const stateRows = Object.entries(state).map(([key, value]) => [key, JSON.stringify(value)]);
      const statements = [
        ...buildRecordStatements(collection, newerDocuments),
        ...buildUpsertStatements('sync_state', ['id', 'json'], stateRows),
      ];
      if (statements.length > 0) await this.runStatement(() => this.database.execute(statements));
      if (notify && newerDocuments.length > 0) this.notifyChange(collection);
    });
  }

  notifyChange(collection: CachedCollection): void {
    for (const listener of this.listeners) listener(collection);
  }

  subscribe(listener: (collection: CachedCollection) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Deletes all data. Later writes through this instance, from requests still in flight, are dropped. */
  erase(): Promise<void> {
    this.isErased = true;
    return this.reset();
  }

  /** Deletes all data, after the writes that are already queued. */
  reset(): Promise<void> {
    return this.runExclusively(async () => {
      // A statement that starts during the reset waits for it, and for the new tables.
      await this.migrateAfter(Promise.allSettled([this.migration]).then(() => this.database.reset()));
    });
  }

  private async runStatement<Result>(statement: () => Promise<Result>): Promise<Result> {
    try {
      await (this.migration ?? this.migrateAfter(Promise.resolve()));
      return await statement();
    } catch (error) {
      if (CORRUPTION_PATTERN.test(String(error))) this.onCorruption();
      throw error;
    }
  }

  /** After a failure, the next statement migrates again. */
  private migrateAfter(preparation: Promise<void>): Promise<void> {
    const migration = preparation.then(() => migrateTables(this.database));
    this.migration = migration;
    migration.catch(() => {
      if (this.migration === migration) this.migration = null;
    });
    return migration;
  }

  private async filterNewerDocuments<C extends CachedCollection>(
    collection: C,
    documents: VersionedDocument<C>[],
  ): Promise<VersionedDocument<C>[]> {
    const newerDocuments: VersionedDocument<C>[] = [];
    for (const chunk of splitIntoChunks(documents, Math.floor(MAX_SQL_PARAMETER_COUNT / 2))) {
      const ids = chunk.map(({ data }) => data.id);
      const rows = await this.selectRows<{ id: string; updated_at: number }>(sql`
        SELECT id, updated_at FROM ${new Sql(collection)} WHERE id IN ${ids}
        UNION ALL SELECT id, 0 FROM tombstones WHERE id IN ${ids.map((id) => getTombstoneId(collection, id))}`);
      const versions = new Map(rows.map((row) => [row.id, row.updated_at]));
      newerDocuments.push(
        ...chunk.filter(
          ({ version, data }) =>
            !versions.has(getTombstoneId(collection, data.id)) && version > (versions.get(data.id) ?? 0),
        ),
      );
    }
    return newerDocuments;
  }
}
