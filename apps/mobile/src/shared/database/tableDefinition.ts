import type { CollectionName } from '@eixo/domain';

import type { SqlValue } from './SqlDatabase';

/**
 * How one collection is cached. The table has the collection's name and the columns `id`, `updated_at`,
 * those in `columns`, `search_text`, and `json`, which holds the record.
 */
export interface TableDefinition<StoredRecord> {
  /** Increase it when a released column, search term or child row is calculated differently. */
  revision?: number;
  /** The values that queries filter, sort or sum on. */
  columns?: Record<string, (record: StoredRecord) => SqlValue>;
  /**
   * Those of `columns` that are overwritten from another record, so that an index of this table can hold them.
   * A write to either table refreshes them. They are NULL while that record is not cached.
   */
  copiedColumns?: {
    source: CollectionName;
    /** The indexed column that holds the id of the source record. */
    idColumn: string;
    /** The source's column for each column of this table. */
    sourceColumns: Record<string, string>;
    /** A SQL condition. Rows that fail it keep their own values. */
    condition?: string;
  };
  /** One comma-separated column list per index. */
  indexes?: string[];
  getSearchTerms?(record: StoredRecord): string[];
  /** Tables with several rows per record, linked by their `parent_id` column. */
  childTables?: {
    name: string;
    columns: string[];
    indexes: string[];
    getRows(record: StoredRecord): SqlValue[][];
  }[];
  /**
   * Records whose field has one of the listed values are open work, which the first sync loads before it
   * shows the app; the rest is history. Without this property, the whole collection is loaded first.
   */
  openFilters?: [field: string, values: string[]][];
}
