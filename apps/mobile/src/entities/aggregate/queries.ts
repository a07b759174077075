import { defineQuery, matchSearch, type PageParams, sql } from '@/shared/database';

export const listAggregates = defineQuery(
  'listAggregates',
  ['aggregates'],
  (cache, { search, limit, archived = false }: PageParams & { search: string; archived?: boolean }) =>
    cache.listRecords(
      'aggregates',
      sql`WHERE archived = ${Number(archived)} AND ${matchSearch(search)} ORDER BY sort_name LIMIT ${limit}`,
    ),
);
