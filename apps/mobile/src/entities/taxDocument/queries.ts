import type { CalendarDate } from '@eixo/domain';

import { defineQuery, matchAll, matchSearch, type PageParams, type Sql, sql } from '@/shared/database';

export const TAX_DOCUMENT_FILTERS = [
  'all',
  'pending',
  'rejected',
  'authorized',
  'closed',
  'cancelled',
] as const;
export type TaxDocumentFilter = (typeof TAX_DOCUMENT_FILTERS)[number];

/** `pending` includes documents whose cancellation or closing has no answer yet. */
function matchFilter(filter: TaxDocumentFilter): Sql | null {
  if (filter === 'all') return null;
  return filter === 'pending' ? sql`is_waiting = 1` : sql`status = ${filter}`;
}

export const listTaxDocuments = defineQuery(
  'listTaxDocuments',
  ['taxDocuments'],
  (cache, { filter, search, limit }: PageParams & { filter: TaxDocumentFilter; search: string }) =>
    cache.listRecords(
      'taxDocuments',
      sql`WHERE ${matchAll(matchFilter(filter), matchSearch(search))} ORDER BY created_at DESC LIMIT ${limit}`,
    ),
);

export const countUnsettledTaxDocuments = defineQuery(
  'countUnsettledTaxDocuments',
  ['taxDocuments'],
  async (cache): Promise<Partial<Record<TaxDocumentFilter, number>>> => ({
    pending: await cache.selectNumber(sql`SELECT COUNT(*) FROM taxDocuments WHERE is_waiting = 1`),
    rejected: await cache.selectNumber(sql`SELECT COUNT(*) FROM taxDocuments WHERE status = 'rejected'`),
  }),
);

/** The documents with fiscal value that were authorized in the month that starts on `monthStart`. */
function matchMonth(monthStart: Sql | CalendarDate): Sql {
  return sql`environment = 'production' AND issued_date >= ${monthStart} AND issued_date < date(${monthStart}, '+1 month')`;
}

/** The first day of the latest month with such a document that matches `condition`, or NULL. */
function selectLatestMonth(condition: Sql): Sql {
  return sql`(
    SELECT date(issued_date, 'start of month') FROM taxDocuments
    WHERE environment = 'production' AND ${condition} ORDER BY issued_date DESC LIMIT 1)`;
}

export const listMonthTaxDocuments = defineQuery(
  'listMonthTaxDocuments',
  ['taxDocuments'],
  (cache, { monthStart }: { monthStart: CalendarDate }) =>
    cache.listRecords('taxDocuments', sql`WHERE ${matchMonth(monthStart)} ORDER BY issued_date`),
);

/** The latest months that have such documents, newest first. */
export const listTaxDocumentMonths = defineQuery(
  'listTaxDocumentMonths',
  ['taxDocuments'],
  (cache, { limit }: PageParams) =>
    cache.selectRows<{ monthStart: CalendarDate; documentCount: number }>(sql`
      WITH RECURSIVE months (monthStart) AS (
        SELECT ${selectLatestMonth(sql`issued_date IS NOT NULL`)}
        UNION ALL SELECT ${selectLatestMonth(sql`issued_date < monthStart`)} FROM months WHERE monthStart IS NOT NULL
        LIMIT ${limit}
      )
      SELECT monthStart, (SELECT COUNT(*) FROM taxDocuments WHERE ${matchMonth(sql`monthStart`)}) AS documentCount
      FROM months WHERE monthStart IS NOT NULL ORDER BY monthStart DESC`),
);
