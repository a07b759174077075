import { appSchema, tableSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

import { SqlDatabase, type SqlStatement } from '../database';
import type { DataServices } from '../services/services';
import type { OutboxDraft, OutboxItem, OutboxState } from './types';

/** Add a migration with every change to `OUTBOX_SCHEMA`. */
const OUTBOX_MIGRATIONS = schemaMigrations({ migrations: [] });

const OUTBOX_SCHEMA = appSchema({
  // WatermelonDB erases a database whose version no migration reaches, so the version is derived from them.
  version: OUTBOX_MIGRATIONS.maxVersion,
  tables: [
    tableSchema({
      name: 'items',
      columns: [
        { name: 'position', type: 'number' },
        { name: 'json', type: 'string' },
      ],
    }),
    tableSchema({ name: 'drafts', columns: [{ name: 'json', type: 'string' }] }),
  ],
});

/** One user's work that exists nowhere else. Unlike the cache, it survives sign-out and is never erased. */
export class OutboxDatabase {
  private readonly database: SqlDatabase;

  constructor(services: Pick<DataServices, 'createDatabaseAdapter'>, userId: string) {
    this.database = new SqlDatabase(
      services.createDatabaseAdapter({
        dbName: `outbox-${userId}`,
        schema: OUTBOX_SCHEMA,
        migrations: OUTBOX_MIGRATIONS,
      }),
    );
  }

  async readAll(): Promise<Pick<OutboxState, 'items' | 'drafts'>> {
    const [itemRows, draftRows] = await Promise.all([
      this.database.select<{ json: string }>('SELECT json FROM items ORDER BY position'),
      this.database.select<{ id: string; json: string }>('SELECT id, json FROM drafts'),
    ]);
    return {
      items: itemRows.map(({ json }) => JSON.parse(json)),
      drafts: Object.fromEntries(draftRows.map(({ id, json }) => [id, JSON.parse(json)])),
    };
  }

  /** Deletes the draft at `draftKey` in the same transaction, so that a kill leaves exactly one of the two. */
  insertItem(item: OutboxItem, draftKey?: string): Promise<void> {
    const statements: SqlStatement[] = [
      [
        'INSERT INTO items (id, position, json) SELECT ?, COALESCE(MAX(position), 0) + 1, ? FROM items',
        [item.id, JSON.stringify(item)],
      ],
    ];
    if (draftKey !== undefined) statements.push(buildDraftDeletion(draftKey));
    return this.database.execute(statements);
  }

  updateItem(item: OutboxItem): Promise<void> {
    return this.database.execute([
      ['UPDATE items SET json = ? WHERE id = ?', [JSON.stringify(item), item.id]],
    ]);
  }

  deleteItem(id: string): Promise<void> {
    return this.database.execute([['DELETE FROM items WHERE id = ?', [id]]]);
  }

  saveDraft(key: string, draft: OutboxDraft): Promise<void> {
    return this.database.execute([
      ['INSERT OR REPLACE INTO drafts (id, json) VALUES (?, ?)', [key, JSON.stringify(draft)]],
    ]);
  }

  deleteDraft(key: string): Promise<void> {
    return this.database.execute([buildDraftDeletion(key)]);
  }
}

function buildDraftDeletion(key: string): SqlStatement {
  return ['DELETE FROM drafts WHERE id = ?', [key]];
}
