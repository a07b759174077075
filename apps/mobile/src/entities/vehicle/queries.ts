import {
  type CalendarDate,
  getPlanProgress,
  listPlanStates,
  type MaintenancePlan,
  type PlanState,
  type Vehicle,
} from '@eixo/domain';

import {
  type CacheDatabase,
  defineQuery,
  matchSearch,
  MAX_SQL_PARAMETER_COUNT,
  type PageParams,
  splitIntoChunks,
  type Sql,
  sql,
} from '@/shared/database';

export const listVehicles = defineQuery(
  'listVehicles',
  ['vehicles'],
  (cache, { search, limit }: PageParams & { search: string }) =>
    cache.listRecords(
      'vehicles',
      sql`WHERE archived = 0 AND ${matchSearch(search)} ORDER BY plate LIMIT ${limit}`,
    ),
);

export const listVehiclePlans = defineQuery(
  'listVehiclePlans',
  ['maintenancePlans'],
  (cache, { vehicleId }: { vehicleId: string }) =>
    cache.listRecords('maintenancePlans', sql`WHERE vehicle_id = ${vehicleId} ORDER BY id`),
);

interface RankedVehicle {
  id: string;
  plans: MaintenancePlan[];
  /** That of the most urgent plan, or -1 without a plan. */
  progress: number;
}

/** The vehicles that match `condition`, most urgent first, without parsing their records. */
async function rankVehicles(
  cache: CacheDatabase,
  condition: Sql,
  today: CalendarDate,
): Promise<RankedVehicle[]> {
  const rows = await cache.selectRows<{ id: string; odometerKm: number; plansJson: string | null }>(sql`
    SELECT id, odometer_km AS odometerKm,
      (SELECT group_concat(json) FROM maintenancePlans WHERE vehicle_id = vehicles.id) AS plansJson
    FROM vehicles WHERE ${condition} ORDER BY plate`);
  return rows
    .map(({ id, odometerKm, plansJson }) => {
      const plans: MaintenancePlan[] = JSON.parse(`[${plansJson ?? ''}]`);
      return {
        id,
        plans,
        progress: Math.max(-1, ...plans.map((plan) => getPlanProgress(plan, odometerKm, today))),
      };
    })
    .sort((first, second) => second.progress - first.progress);
}

export interface FleetItem {
  id: string;
  vehicle: Vehicle;
  /** Most urgent first. */
  planStates: PlanState[];
}

async function loadFleetItems(
  cache: CacheDatabase,
  ranking: RankedVehicle[],
  today: CalendarDate,
): Promise<FleetItem[]> {
  const idChunks = splitIntoChunks(
    ranking.map(({ id }) => id),
    MAX_SQL_PARAMETER_COUNT,
  );
  const vehicleChunks = await Promise.all(
    idChunks.map((ids) => cache.listRecords('vehicles', sql`WHERE id IN ${ids}`)),
  );
  const vehicles = new Map(vehicleChunks.flat().map((vehicle) => [vehicle.id, vehicle]));
  return ranking.flatMap(({ id, plans }) => {
    const vehicle = vehicles.get(id);
    return vehicle ? [{ id, vehicle, planStates: listPlanStates(plans, vehicle.odometerKm, today) }] : [];
  });
}

export const FLEET_FILTERS = ['all', 'due', 'archived'] as const;
export type FleetFilter = (typeof FLEET_FILTERS)[number];

interface FleetParams extends PageParams {
  filter: FleetFilter;
  search: string;
  today: CalendarDate;
}

export const listFleet = defineQuery(
  'listFleet',
  ['vehicles', 'maintenancePlans'],
  async (cache, { filter, search, today, limit }: FleetParams): Promise<FleetItem[]> => {
    const condition = sql`archived = ${Number(filter === 'archived')} AND ${matchSearch(search)}`;
    const ranking = await rankVehicles(cache, condition, today);
    const matches = filter === 'due' ? ranking.filter(({ progress }) => progress >= 1) : ranking;
    return loadFleetItems(cache, matches.slice(0, limit), today);
  },
);

/** The due plans of unarchived vehicles, the most urgent vehicle first. */
export const listDuePlans = defineQuery(
  'listDuePlans',
  listFleet.collections,
  async (
    cache,
    { today }: { today: CalendarDate },
  ): Promise<{ plan: MaintenancePlan; vehicle: Vehicle }[]> => {
    const items = await listFleet.run(cache, { filter: 'due', search: '', today, limit: Infinity });
    return items.flatMap(({ vehicle, planStates }) =>
      planStates.filter(({ status }) => status === 'due').map(({ plan }) => ({ plan, vehicle })),
    );
  },
);

export const countVehicles = defineQuery('countVehicles', ['vehicles'], (cache) =>
  cache.selectNumber(sql`SELECT COUNT(*) FROM vehicles`),
);
