import { defineQuery, matchSearch, type PageParams, sql } from '@/shared/database';

export const listCustomers = defineQuery(
  'listCustomers',
  ['customers'],
  (cache, { search, limit, archived = false }: PageParams & { search: string; archived?: boolean }) =>
    cache.listRecords(
      'customers',
      sql`WHERE archived = ${Number(archived)} AND ${matchSearch(search)} ORDER BY sort_name LIMIT ${limit}`,
    ),
);

const HISTORY_ROW_COUNT = 5;

export const getCustomerHistory = defineQuery(
  'getCustomerHistory',
  ['quotes', 'loads', 'financeEntries'],
  async (cache, { customerId, today }: { customerId: string; today: string }) => {
    const recentRows = sql`WHERE customer_id = ${customerId} ORDER BY number DESC LIMIT ${HISTORY_ROW_COUNT}`;
    const openReceivables = sql`FROM financeEntries WHERE customer_id = ${customerId} AND is_open = 1 AND +kind = 'receivable'`;
    const [quotes, loads, loadCount, openCents, overdueCents] = await Promise.all([
      cache.listRecords('quotes', recentRows),
      cache.listRecords('loads', recentRows),
      cache.selectNumber(sql`SELECT COUNT(*) FROM loads WHERE customer_id = ${customerId}`),
      cache.selectNumber(sql`SELECT SUM(balance_cents) ${openReceivables}`),
      cache.selectNumber(sql`SELECT SUM(balance_cents) ${openReceivables} AND due_date < ${today}`),
    ]);
    return { quotes, loads, loadCount, openCents, overdueCents };
  },
);
