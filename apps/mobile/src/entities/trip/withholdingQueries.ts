import { getWithheldInssCents, sumNumbers } from '@eixo/domain';

import { defineQuery, sql } from '@/shared/database';

export interface InssHistory {
  /** The INSS withheld from the aggregate in the month. */
  withheldInssCents: number;
  /** The ceiling that the company last entered for the month's year. */
  ceilingCents: number | null;
}

/** `month` is `YYYY-MM`. */
export const getInssHistory = defineQuery(
  'getInssHistory',
  ['trips'],
  async (
    cache,
    { aggregateId, month }: { aggregateId: string | null; month: string },
  ): Promise<InssHistory> => {
    const year = month.slice(0, 4);
    const [trips, [latestRow]] = await Promise.all([
      cache.listRecords('trips', sql`WHERE withholding_month = ${month} AND aggregate_id = ${aggregateId}`),
      cache.selectRows<{ inss_ceiling_cents: number }>(
        sql`SELECT inss_ceiling_cents FROM trips
          WHERE withholding_month BETWEEN ${`${year}-01`} AND ${`${year}-12`} AND inss_ceiling_cents IS NOT NULL
          ORDER BY settled_at DESC LIMIT 1`,
      ),
    ]);
    return {
      withheldInssCents: sumNumbers(trips.map(getWithheldInssCents)),
      ceilingCents: latestRow?.inss_ceiling_cents ?? null,
    };
  },
);
