import { defineQuery, matchSearch, type PageParams, sql } from '@/shared/database';

export const listDrivers = defineQuery(
  'listDrivers',
  ['drivers'],
  (cache, { search, limit, archived = false }: PageParams & { search: string; archived?: boolean }) =>
    cache.listRecords(
      'drivers',
      sql`WHERE archived = ${Number(archived)} AND ${matchSearch(search)} ORDER BY sort_name LIMIT ${limit}`,
    ),
);
