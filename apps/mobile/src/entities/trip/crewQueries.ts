import { formatReference, listTripVehicleIds, type Trip, type Vehicle } from '@eixo/domain';

import { listDrivers } from '@/entities/driver/queries';
import {
  type CacheDatabase,
  defineQuery,
  type LocalQuery,
  matchSearch,
  type PageParams,
  sql,
} from '@/shared/database';

import { readStartedTrips } from './queries';

type SearchParams = PageParams & { search: string };

/** `busyTripReference` names the started trip that uses the record. */
export type WithAvailability<Item> = Item & { busyTripReference: string | null };

async function addAvailability<Item extends { id: string }>(
  cache: CacheDatabase,
  items: Item[],
  listUsedIds: (trip: Trip) => (string | null)[],
): Promise<WithAvailability<Item>[]> {
  const references = new Map(
    (await readStartedTrips(cache)).flatMap((trip) =>
      listUsedIds(trip).map((id) => [id, formatReference('trips', trip.number)] as const),
    ),
  );
  return items.map((item) => ({ ...item, busyTripReference: references.get(item.id) ?? null }));
}

function defineVehicleQuery(
  name: string,
  isTrailer: boolean,
): LocalQuery<SearchParams, WithAvailability<Vehicle>[]> {
  return defineQuery(name, ['vehicles', 'trips'], async (cache, { search, limit }: SearchParams) => {
    const matches = await cache.listRecords(
      'vehicles',
      sql`WHERE archived = 0 AND ${matchSearch(search)} ORDER BY plate`,
    );
    const vehicles = matches.filter(({ kind }) => (kind === 'trailer') === isTrailer).slice(0, limit);
    return addAvailability(cache, vehicles, listTripVehicleIds);
  });
}

export const listMotorVehicleChoices = defineVehicleQuery('listMotorVehicleChoices', false);

export const listTrailerChoices = defineVehicleQuery('listTrailerChoices', true);

export const listDriverChoices = defineQuery(
  'listDriverChoices',
  ['drivers', 'trips'],
  async (cache, params: SearchParams) =>
    addAvailability(cache, await listDrivers.run(cache, params), ({ driverId }) => [driverId]),
);

export const listVehiclesById = defineQuery('listVehiclesById', ['vehicles'], (cache, ids: string[]) =>
  cache.listRecords('vehicles', sql`WHERE id IN ${ids}`),
);
