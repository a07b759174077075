import {
  ASSIGNABLE_LOAD_STATUSES,
  type CalendarDate,
  type DepartureChecklist,
  getDepartureChecklist,
  getLegKey,
  listTripVehicleIds,
  type Load,
  type Trip,
  type TripStatus,
  type Vehicle,
} from '@eixo/domain';

import {
  type CacheDatabase,
  defineQuery,
  matchAll,
  matchSearch,
  MAX_SQL_PARAMETER_COUNT,
  type PageParams,
  splitIntoChunks,
  Sql,
  sql,
} from '@/shared/database';

export interface TripOverview {
  trip: Trip;
  loads: Load[];
  /** The vehicle, then its trailers. */
  vehicles: Vehicle[];
  checklist: DepartureChecklist;
}

const OVERVIEW_COLLECTIONS = ['trips', 'loads', 'vehicles', 'maintenancePlans', 'companies'] as const;

/** Leaves room for the vehicle and three trailers of each trip among the bound values. */
const OVERVIEW_BATCH_SIZE = Math.floor(MAX_SQL_PARAMETER_COUNT / 4);

const RECENT_TRIP_COUNT = 10;

export function readStartedTrips(cache: CacheDatabase): Promise<Trip[]> {
  return cache.listRecords('trips', sql`WHERE status = 'started'`);
}

async function readOverviewBatch(
  cache: CacheDatabase,
  trips: Trip[],
  today: CalendarDate,
): Promise<TripOverview[]> {
  const vehicleIds = trips.flatMap(listTripVehicleIds);
  const [[company], startedTrips, batchLoads, batchVehicles, plans] = await Promise.all([
    cache.listRecords('companies'),
    readStartedTrips(cache),
    cache.listRecords('loads', sql`WHERE trip_id IN ${trips.map(({ id }) => id)} ORDER BY +number`),
    cache.listRecords('vehicles', sql`WHERE id IN ${vehicleIds}`),
    cache.listRecords('maintenancePlans', sql`WHERE vehicle_id IN ${vehicleIds}`),
  ]);
  if (!company) throw new Error('The cache holds no company record.');

  return trips.map((trip) => {
    const loads = batchLoads.filter((load) => load.trip?.id === trip.id);
    const vehicles = listTripVehicleIds(trip).flatMap((vehicleId) =>
      batchVehicles.filter(({ id }) => id === vehicleId),
    );
    const checklist = getDepartureChecklist({ trip, company, loads, vehicles, plans, startedTrips, today });
    return { trip, loads, vehicles, checklist };
  });
}

async function readOverviews(
  cache: CacheDatabase,
  trips: Trip[],
  today: CalendarDate,
): Promise<TripOverview[]> {
  const batches = splitIntoChunks(trips, OVERVIEW_BATCH_SIZE);
  return (await Promise.all(batches.map((batch) => readOverviewBatch(cache, batch, today)))).flat();
}

export const getTripOverview = defineQuery(
  'getTripOverview',
  OVERVIEW_COLLECTIONS,
  async (cache, { tripId, today }: { tripId: string; today: CalendarDate }) => {
    const trips = await cache.listRecords('trips', sql`WHERE id = ${tripId}`);
    const [overview = null] = await readOverviews(cache, trips, today);
    return overview;
  },
);

interface TripListParams extends PageParams {
  search: string;
  status?: TripStatus;
}

/** Planned trips come in order of departure; every other list starts with the latest trip. */
export const listTrips = defineQuery(
  'listTrips',
  ['trips'],
  (cache, { search, status, limit }: TripListParams) => {
    const direction = new Sql(status === 'planned' ? 'ASC' : 'DESC');
    return cache.listRecords(
      'trips',
      sql`WHERE ${matchAll(status && sql`status = ${status}`, matchSearch(search))}
      ORDER BY planned_date ${direction}, number ${direction} LIMIT ${limit}`,
    );
  },
);

export const listPlannedTrips = defineQuery(
  'listPlannedTrips',
  ['trips'],
  (cache, params: PageParams & { search: string }) => listTrips.run(cache, { ...params, status: 'planned' }),
);

export interface TripListItem {
  id: string;
  trip: Trip;
  /** 0 unless the trip is planned. */
  blockerCount: number;
}

async function addBlockerCounts(
  cache: CacheDatabase,
  trips: Trip[],
  today: CalendarDate,
): Promise<TripListItem[]> {
  const plannedTrips = trips.filter(({ status }) => status === 'planned');
  const overviews = await readOverviews(cache, plannedTrips, today);
  const blockerCounts = new Map(overviews.map(({ trip, checklist }) => [trip.id, checklist.blockers.length]));
  return trips.map((trip) => ({ id: trip.id, trip, blockerCount: blockerCounts.get(trip.id) ?? 0 }));
}

export const listTripCards = defineQuery(
  'listTripCards',
  OVERVIEW_COLLECTIONS,
  async (cache, { today, ...params }: TripListParams & { today: CalendarDate }) =>
    addBlockerCounts(cache, await listTrips.run(cache, params), today),
);

/** Trips planned on or before `today` that cannot leave, oldest first. */
export const listBlockedTrips = defineQuery(
  'listBlockedTrips',
  OVERVIEW_COLLECTIONS,
  async (cache, { today, limit }: PageParams & { today: CalendarDate }) => {
    const dueTrips = await cache.listRecords(
      'trips',
      sql`WHERE status = 'planned' AND planned_date <= ${today} ORDER BY planned_date, number`,
    );
    const items = await addBlockerCounts(cache, dueTrips, today);
    return items.filter(({ blockerCount }) => blockerCount > 0).slice(0, limit);
  },
);

export const countOpenTrips = defineQuery('countOpenTrips', ['trips'], async (cache) => {
  const rows = await cache.selectRows<{ status: TripStatus; trip_count: number }>(
    sql`SELECT status, COUNT(*) AS trip_count FROM trips
      WHERE status IN ('planned', 'started', 'delivered') GROUP BY status`,
  );
  const counts: Partial<Record<TripStatus, number>> = {};
  for (const row of rows) counts[row.status] = row.trip_count;
  return counts;
});

export const listRecentPersonTrips = defineQuery(
  'listRecentPersonTrips',
  ['trips'],
  (cache, { column, id }: { column: 'aggregate_id' | 'driver_id'; id: string }) =>
    cache.listRecords(
      'trips',
      sql`WHERE ${new Sql(column)} = ${id} ORDER BY planned_date DESC, number DESC LIMIT ${RECENT_TRIP_COUNT}`,
    ),
);

/** The distance of the latest trip over this leg, or `null` when the company never drove it. */
export const findDrivenLegKm = defineQuery(
  'findDrivenLegKm',
  ['trips'],
  async (cache, { fromPlace, toPlace }: { fromPlace: string; toPlace: string }) => {
    const [row] = await cache.selectRows<{ leg_km: number }>(
      sql`SELECT leg_km FROM driven_legs WHERE leg_key = ${getLegKey(fromPlace, toPlace)}
        ORDER BY planned_date DESC LIMIT 1`,
    );
    return row?.leg_km ?? null;
  },
);

export const listAssignableLoads = defineQuery(
  'listAssignableLoads',
  ['loads'],
  (cache, { search, limit }: PageParams & { search: string }) =>
    // The unary plus keeps SQLite on the status index, which excludes history.
    cache.listRecords(
      'loads',
      sql`WHERE status IN ${ASSIGNABLE_LOAD_STATUSES} AND +trip_id IS NULL AND ${matchSearch(search)}
        ORDER BY +number DESC LIMIT ${limit}`,
    ),
);

/** The tax documents of a trip and its loads that the authority has authorized and not cancelled. */
export const listTripTaxDocuments = defineQuery(
  'listTripTaxDocuments',
  ['taxDocuments', 'loads'],
  (cache, tripId: string) =>
    cache.listRecords(
      'taxDocuments',
      sql`WHERE +status IN ('authorized', 'closed')
      AND (trip_id = ${tripId} OR load_id IN (SELECT id FROM loads WHERE trip_id = ${tripId}))`,
    ),
);
