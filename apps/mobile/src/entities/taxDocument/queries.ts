import { addCalendarMonths, type CalendarDate } from '@eixo/domain';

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
function matchMonth(monthStart: CalendarDate): Sql {
  return sql`environment = 'production' AND issued_date >= ${monthStart} AND issued_date < ${addCalendarMonths(monthStart, 1)}`;
}

export const listMonthTaxDocuments = defineQuery(
  'listMonthTaxDocuments',
  ['taxDocuments'],
  (cache, { monthStart }: { monthStart: CalendarDate }) =>
    cache.listRecords('taxDocuments', sql`WHERE ${matchMonth(monthStart)} ORDER BY issued_date`),
);

/** The latest months that have such documents, newest first. Each costs two index lookups. */
export const listTaxDocumentMonths = defineQuery(
  'listTaxDocumentMonths',
  ['taxDocuments'],
  async (cache, { limit }: PageParams) => {
    const months: { monthStart: CalendarDate; documentCount: number }[] = [];
    while (months.length < limit) {
      const laterMonth = months.at(-1);
      const [latest] = await cache.selectRows<{ issued_date: CalendarDate }>(sql`
        SELECT issued_date FROM taxDocuments
        WHERE environment = 'production'
          AND ${laterMonth ? sql`issued_date < ${laterMonth.monthStart}` : sql`issued_date IS NOT NULL`}
        ORDER BY issued_date DESC LIMIT 1`);
      if (!latest) break;
      const monthStart = `${latest.issued_date.slice(0, 7)}-01`;
      const documentCount = await cache.selectNumber(
        sql`SELECT COUNT(*) FROM taxDocuments WHERE ${matchMonth(monthStart)}`,
      );
      months.push({ monthStart, documentCount });
    }
    return months;
  },
);
