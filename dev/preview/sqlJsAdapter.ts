import { encodeSchema } from '@nozbe/watermelondb/adapters/sqlite/encodeSchema';
import type { DatabaseAdapter } from '@nozbe/watermelondb/adapters/type';
import type { ResultCallback } from '@nozbe/watermelondb/utils/fp/Result';
import { get, set } from 'idb-keyval';
import initSqlJs, { type Database } from 'sql.js';

import type { SqlStatement, SqlValue } from '@/shared/database';
import type { DatabaseOptions } from '@/shared/services';

const SAVE_DELAY_MS = 100;

const sqlJs = initSqlJs({ locateFile: () => '/sql-wasm.wasm' });

let pendingFault: Promise<void> | undefined;
let endFault = (): void => {};

/** Makes every statement wait or fail until the next call. `null` runs the waiting ones. */
export function setDatabaseFault(fault: 'hang' | 'fail' | null): void {
  endFault();
  pendingFault = new Promise((resolve, reject) => {
    if (fault === 'hang') endFault = resolve;
    else if (fault === 'fail') reject(new Error('disk I/O error'));
    else resolve();
  });
  // No statement may be waiting for the rejection yet.
  pendingFault.catch(() => undefined);
}

/** The three adapter methods that `SqlDatabase` calls, on sql.js. The file is kept in IndexedDB per schema. */
export function createSqlJsAdapter({ dbName, schema }: DatabaseOptions): DatabaseAdapter {
  const schemaSql = encodeSchema(schema);
  let saveTimer: number | undefined;

  async function openDatabase(file?: Uint8Array): Promise<Database> {
    const database = new (await sqlJs).Database(file);
    return file ? database : database.run(schemaSql);
  }

  let opening = get<{ schemaSql: string; file: Uint8Array }>(dbName).then((saved) =>
    openDatabase(saved?.schemaSql === schemaSql ? saved.file : undefined),
  );

  async function saveDatabase(): Promise<void> {
    await set(dbName, { schemaSql, file: (await opening).export() });
  }

  function run<Value>(
    callback: ResultCallback<Value>,
    work: (database: Database) => Value | Promise<Value>,
  ): void {
    Promise.all([opening, pendingFault])
      .then(([database]) => work(database))
      .then(
        (value) => callback({ value }),
        (error: Error) => callback({ error }),
      );
  }

  const adapter = {
    dbName,
    schema,
    unsafeQueryRaw: (
      { description }: { description: { sql: { sql: string; values: SqlValue[] } } },
      callback: ResultCallback<object[]>,
    ) =>
      run(callback, (database) => {
        const [result] = database.exec(description.sql.sql, description.sql.values);
        return (
          result?.values.map((row) =>
            Object.fromEntries(result.columns.map((name, index) => [name, row[index]])),
          ) ?? []
        );
      }),
    unsafeExecute: ({ sqls }: { sqls: SqlStatement[] }, callback: ResultCallback<void>) =>
      run(callback, (database) => {
        database.run('BEGIN');
        try {
          for (const [sql, parameters] of sqls) database.run(sql, parameters);
          database.run('COMMIT');
        } catch (error) {
          database.run('ROLLBACK');
          throw error;
        }
        window.clearTimeout(saveTimer);
        saveTimer = window.setTimeout(saveDatabase, SAVE_DELAY_MS);
      }),
    unsafeResetDatabase: (callback: ResultCallback<void>) => {
      window.clearTimeout(saveTimer);
      opening = openDatabase();
      run(callback, saveDatabase);
    },
  };
  return adapter as unknown as DatabaseAdapter;
}
