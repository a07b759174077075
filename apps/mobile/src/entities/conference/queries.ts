import {
  addCalendarDays,
  type CalendarDate,
  type ConferenceStage,
  getOpenConferenceStage,
  hasLateDiscrepancy,
  type Load,
} from '@eixo/domain';

import { defineQuery, matchSearch, type PageParams, type Sql, sql } from '@/shared/database';

/** Keeps the bound values of a query under SQLite's limit. */
const MAX_EXCLUDED_ID_COUNT = 400;

const RECENT_DAY_COUNT = 7;

interface QueueParams {
  stage: ConferenceStage;
  /** Loads whose check of this stage is in the outbox. */
  excludedIds: string[];
}

/** A delivery check that precedes a loading check belongs to an earlier trip, on which the load was refused. */
function matchQueuedLoads({ stage, excludedIds }: QueueParams): Sql {
  const isWaiting =
    stage === 'loading'
      ? sql`status = 'awaitingCheck'`
      : sql`trip_status IN ('started', 'delivered') AND NOT EXISTS (
          SELECT 1 FROM conferences AS delivery WHERE load_id = loads.id AND stage = 'delivery'
            AND NOT EXISTS (SELECT 1 FROM conferences AS later WHERE later.load_id = loads.id
              AND later.checked_at > delivery.checked_at AND later.stage = 'loading'))`;
  return sql`${isWaiting} AND id NOT IN ${excludedIds.slice(0, MAX_EXCLUDED_ID_COUNT)}`;
}

/** The loads that wait for a check of `stage`, oldest first. */
export const listLoadsToCheck = defineQuery(
  'listLoadsToCheck',
  ['loads', 'conferences'],
  (cache, { search, limit, ...queue }: QueueParams & PageParams & { search: string }) =>
    cache.listRecords(
      'loads',
      sql`WHERE ${matchQueuedLoads(queue)} AND ${matchSearch(search)} ORDER BY +number LIMIT ${limit}`,
    ),
);

export const countLoadsToCheck = defineQuery(
  'countLoadsToCheck',
  ['loads', 'conferences'],
  (cache, queue: QueueParams) =>
    cache.selectNumber(sql`SELECT COUNT(*) FROM loads WHERE ${matchQueuedLoads(queue)}`),
);

export const listRecentConferences = defineQuery(
  'listRecentConferences',
  ['conferences'],
  (cache, { search, limit }: PageParams & { search: string }) =>
    cache.listRecords(
      'conferences',
      sql`WHERE rowid IN (SELECT rowid FROM conferences WHERE ${matchSearch(search)} ORDER BY checked_at DESC LIMIT ${limit})
        ORDER BY checked_at DESC`,
    ),
);

export const listLoadConferences = defineQuery(
  'listLoadConferences',
  ['conferences'],
  (cache, loadId: string) =>
    cache.listRecords('conferences', sql`WHERE load_id = ${loadId} ORDER BY checked_at DESC`),
);

/** The load that lists `accessKey`. Of several, it prefers one that can be checked, then the newest. */
export const findLoadOfInvoice = defineQuery(
  'findLoadOfInvoice',
  ['loads'],
  async (cache, accessKey: string): Promise<Load | null> => {
    const loads = await cache.listRecords(
      'loads',
      sql`WHERE id IN (SELECT parent_id FROM invoice_keys WHERE access_key = ${accessKey}) ORDER BY +number DESC`,
    );
    return loads.find((load) => getOpenConferenceStage(load) !== null) ?? loads[0] ?? null;
  },
);

/** The loads on open trips whose loading discrepancy arrived after they had left. */
export const listLoadsWithLateDiscrepancy = defineQuery(
  'listLoadsWithLateDiscrepancy',
  ['loads'],
  async (cache) => {
    const loads = await cache.listRecords(
      'loads',
      sql`WHERE trip_status IN ('started', 'delivered') ORDER BY +number DESC`,
    );
    return loads.filter(hasLateDiscrepancy);
  },
);

/** The recent delivery checks that found a discrepancy and that no later one replaced, newest first. */
export const listDeliveryDiscrepancies = defineQuery(
  'listDeliveryDiscrepancies',
  ['conferences'],
  (cache, { today, limit }: PageParams & { today: CalendarDate }) =>
    cache.listRecords(
      'conferences',
      sql`WHERE checked_at >= ${addCalendarDays(today, -RECENT_DAY_COUNT)} AND stage = 'delivery' AND result = 'discrepancy'
        AND NOT EXISTS (SELECT 1 FROM conferences AS later
          WHERE later.load_id = conferences.load_id AND later.checked_at > conferences.checked_at AND later.stage = 'delivery')
        ORDER BY checked_at DESC LIMIT ${limit}`,
    ),
);
