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

export const getAggregateWithAccount = defineQuery(
  'getAggregateWithAccount',
  ['aggregates', 'aggregateBankAccounts'],
  async (cache, id: string) => {
    const aggregate = await cache.findRecord('aggregates', id);
    return aggregate && { aggregate, bankAccount: await cache.findRecord('aggregateBankAccounts', id) };
  },
);
