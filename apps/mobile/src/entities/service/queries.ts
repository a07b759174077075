import { addCalendarMonths, calculateKmPerLitre, type CalendarDate } from '@eixo/domain';

import { defineQuery, matchAll, type PageParams, sql } from '@/shared/database';

const COST_MONTH_COUNT = 12;
const FUEL_ECONOMY_REFUELLING_COUNT = 10;
const LATEST_FIRST = sql`ORDER BY service_date DESC, odometer_km DESC`;

export const SERVICE_FILTERS = ['all', 'maintenance', 'fuel'] as const;
export type ServiceFilter = (typeof SERVICE_FILTERS)[number];

export const listServices = defineQuery(
  'listServices',
  ['serviceRecords'],
  (cache, { vehicleId, filter, limit }: PageParams & { vehicleId: string; filter: ServiceFilter }) => {
    const condition = matchAll(
      sql`vehicle_id = ${vehicleId}`,
      filter === 'fuel' && sql`type = 'refuelling'`,
      filter === 'maintenance' && sql`type <> 'refuelling'`,
    );
    return cache.listRecords('serviceRecords', sql`WHERE ${condition} ${LATEST_FIRST} LIMIT ${limit}`);
  },
);

export interface ServiceSummary {
  /** Both over the last 12 months. */
  maintenanceCents: number;
  fuelCents: number;
  /** Over the last ten refuellings. */
  kmPerLitre: number | null;
}

/** Reads only service records, since the maintenance lead has no finance records. */
export const getServiceSummary = defineQuery(
  'getServiceSummary',
  ['serviceRecords'],
  async (
    cache,
    { vehicleId, today }: { vehicleId: string; today: CalendarDate },
  ): Promise<ServiceSummary> => {
    const liveServices = sql`WHERE vehicle_id = ${vehicleId} AND voided = 0`;
    const recentCosts = sql`SELECT SUM(cost_cents) FROM serviceRecords ${liveServices} AND service_date > ${addCalendarMonths(today, -COST_MONTH_COUNT)}`;
    const [maintenanceCents, fuelCents, refuellings] = await Promise.all([
      cache.selectNumber(sql`${recentCosts} AND type <> 'refuelling'`),
      cache.selectNumber(sql`${recentCosts} AND type = 'refuelling'`),
      cache.listRecords(
        'serviceRecords',
        sql`${liveServices} AND type = 'refuelling' ${LATEST_FIRST} LIMIT ${FUEL_ECONOMY_REFUELLING_COUNT}`,
      ),
    ]);
    return { maintenanceCents, fuelCents, kmPerLitre: calculateKmPerLitre(refuellings) };
  },
);
