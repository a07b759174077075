import { type CalendarDate, getRouteKey, OPEN_QUOTE_STATUSES, type Quote } from '@eixo/domain';

import { defineQuery, matchSearch, type PageParams, type Sql, sql } from '@/shared/database';

export const QUOTE_FILTERS = ['all', 'open', 'draft', 'sent', 'accepted', 'expired', 'rejected'] as const;
export type QuoteFilter = (typeof QUOTE_FILTERS)[number];

/** Open quotes that show as expired but are not stored as such yet. */
function matchLapsed(today: CalendarDate): Sql {
  return sql`status IN ${OPEN_QUOTE_STATUSES} AND valid_until < ${today}`;
}

function matchFilter(filter: QuoteFilter, today: CalendarDate): Sql {
  if (filter === 'all') return sql`1`;
  if (filter === 'open') return sql`status IN ${OPEN_QUOTE_STATUSES} AND valid_until >= ${today}`;
  if (filter === 'draft' || filter === 'sent') return sql`status = ${filter} AND valid_until >= ${today}`;
  return sql`status = ${filter}`;
}

export const listQuotes = defineQuery(
  'listQuotes',
  ['quotes'],
  async (
    cache,
    {
      filter,
      search,
      today,
      limit,
    }: PageParams & { filter: QuoteFilter; search: string; today: CalendarDate },
  ) => {
    const listPage = (condition: Sql): Promise<Quote[]> =>
      cache.listRecords(
        'quotes',
        sql`WHERE ${condition} AND ${matchSearch(search)} ORDER BY number DESC LIMIT ${limit}`,
      );
    if (filter !== 'expired') return listPage(matchFilter(filter, today));

    // With OR in one statement, SQLite would sort every expired quote to find a page.
    const pages = await Promise.all([listPage(matchFilter(filter, today)), listPage(matchLapsed(today))]);
    return pages
      .flat()
      .sort((first, second) => second.number - first.number)
      .slice(0, limit);
  },
);

/** Counts open quotes only, so that its cost does not grow with history. */
export const countOpenQuotes = defineQuery(
  'countOpenQuotes',
  ['quotes'],
  async (cache, { today }: { today: CalendarDate }) => {
    const countQuotes = (condition: Sql): Promise<number> =>
      cache.selectNumber(sql`SELECT COUNT(*) FROM quotes WHERE ${condition}`);
    const [draft, sent, lapsed] = await Promise.all([
      countQuotes(matchFilter('draft', today)),
      countQuotes(matchFilter('sent', today)),
      countQuotes(matchLapsed(today)),
    ]);
    return { open: draft + sent, draft, sent, lapsed };
  },
);

interface LastQuoteParams extends Pick<Quote, 'origin' | 'destination'> {
  customerId: string | null;
  /** The quote that is being edited. */
  excludedId: string;
}

/** The customer's latest quote for the route, not counting drafts. */
export const findLastRouteQuote = defineQuery(
  'findLastRouteQuote',
  ['quotes'],
  async (cache, params: LastQuoteParams) => {
    const [quote = null] = await cache.listRecords(
      'quotes',
      sql`WHERE customer_id = ${params.customerId} AND route_key = ${getRouteKey(params)}
      AND status != 'draft' AND id != ${params.excludedId} ORDER BY number DESC LIMIT 1`,
    );
    return quote;
  },
);
