import { type Collection, Database, Model, Q } from '@nozbe/watermelondb';
import type { DatabaseAdapter } from '@nozbe/watermelondb/adapters/type';

export type SqlValue = string | number | null;
export type SqlStatement = [sql: string, parameters: SqlValue[]];

/**
 * Raw SQL on a WatermelonDB database. Model instances are avoided: they stay in memory, and a failed batch
 * leaves them ahead of the disk. SQL must be valid in SQLite 3.9 (Android API 24).
 */
export class SqlDatabase {
  private readonly database: Database;
  private readonly collection: Collection<Model>;

  constructor(adapter: DatabaseAdapter) {
    // WatermelonDB runs a raw query through a collection, whichever tables the SQL reads.
    const [tableName = ''] = Object.keys(adapter.schema.tables);
    class QueryModel extends Model {
      static override table = tableName;
    }
    this.database = new Database({ adapter, modelClasses: [QueryModel] });
    this.collection = this.database.get(tableName);
  }

  select<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    return this.collection.query(Q.unsafeSqlQuery(sql, parameters)).unsafeFetchRaw();
  }

  /** Runs `statements` in one transaction. */
  execute(statements: SqlStatement[]): Promise<void> {
    return this.database.adapter.unsafeExecute({ sqls: statements });
  }

  /** Deletes all data and recreates the schema. */
  reset(): Promise<void> {
    return this.database.adapter.unsafeResetDatabase();
  }
}
