import { extractAccessKey, LOAD_STATUSES, type LoadStatus } from '@eixo/domain';

import {
  defineQuery,
  matchAll,
  matchSearch,
  MAX_SQL_PARAMETER_COUNT,
  type PageParams,
  splitIntoChunks,
  type Sql,
  sql,
} from '@/shared/database';

export const LOAD_FILTERS = ['all', ...LOAD_STATUSES, 'unbilled'] as const;
export type LoadFilter = (typeof LOAD_FILTERS)[number];

const OPEN_STATUSES: LoadStatus[] = [
  'draft',
  'ready',
  'awaitingCheck',
  'checked',
  'discrepancy',
  'inTransit',
];

/** Delivered loads without a receivable. The unary plus keeps SQLite from scanning every delivered load. */
const UNBILLED_CONDITION = sql`id IN (SELECT id FROM loadCharges WHERE receivable_id IS NULL) AND +status = 'delivered'`;

function matchLoadSearch(search: string): Sql {
  const key = extractAccessKey(search);
  return key
    ? sql`id IN (SELECT parent_id FROM invoice_keys WHERE access_key = ${key})`
    : matchSearch(search);
}

export const listLoads = defineQuery(
  'listLoads',
  ['loads', 'loadCharges'],
  (cache, { filter = 'all', search, limit }: PageParams & { filter?: LoadFilter; search: string }) => {
    const condition = matchAll(
      filter === 'unbilled' ? UNBILLED_CONDITION : filter !== 'all' && sql`status = ${filter}`,
      matchLoadSearch(search),
    );
    return cache.listRecords('loads', sql`WHERE ${condition} ORDER BY number DESC LIMIT ${limit}`);
  },
);

/** Counts open work only, so that its cost does not grow with history. */
export const countOpenLoads = defineQuery(
  'countOpenLoads',
  ['loads', 'loadCharges'],
  async (cache): Promise<Partial<Record<LoadFilter, number>>> => {
    const rows = await cache.selectRows<{ filter_name: LoadFilter; load_count: number }>(sql`
      SELECT status AS filter_name, COUNT(*) AS load_count FROM loads WHERE status IN ${OPEN_STATUSES} GROUP BY status
      UNION ALL SELECT 'unbilled', COUNT(*) FROM loads WHERE ${UNBILLED_CONDITION}`);
    return Object.fromEntries(rows.map((row) => [row.filter_name, row.load_count]));
  },
);

/** For each of `keys` that another load has, that load's number. A cancelled load does not count. */
export const findKeysOnOtherLoads = defineQuery(
  'findKeysOnOtherLoads',
  ['loads'],
  async (
    cache,
    { keys, loadId }: { keys: string[]; loadId: string },
  ): Promise<[key: string, loadNumber: number][]> => {
    const pages = await Promise.all(
      splitIntoChunks(keys, MAX_SQL_PARAMETER_COUNT - 1).map((chunk) =>
        cache.selectRows<{ access_key: string; number: number }>(sql`
          SELECT access_key, number FROM invoice_keys CROSS JOIN loads ON loads.id = parent_id
          WHERE access_key IN ${chunk} AND parent_id != ${loadId} AND status != 'cancelled'`),
      ),
    );
    return pages.flat().map((row) => [row.access_key, row.number]);
  },
);
