import {
  type Aggregate,
  type AggregateBankAccount,
  type Driver,
  formatReference,
  getLegKey,
  getRouteKm,
  getWithholdingMonth,
  listTripVehicleIds,
  normalizeSearchText,
  type Trip,
} from '@eixo/domain';

import type { SqlValue } from '../SqlDatabase';
import type { TableDefinition } from '../tableDefinition';

/** The legs that the company has driven, with a distance that nobody left marked for review. */
function listDrivenLegs({ status, stops, plannedDate }: Trip): SqlValue[][] {
  if (status === 'planned' || status === 'cancelled') return [];
  return stops.flatMap(({ place, legKm, needsReview }, index) => {
    const origin = stops[index - 1];
    return origin && legKm > 0 && !needsReview ? [[getLegKey(origin.place, place), plannedDate, legKm]] : [];
  });
}

/** A delivered trip's km count for its vehicle and for each trailer. */
function listVehicleDistances(trip: Trip): SqlValue[][] {
  if (trip.deliveredDate === null) return [];
  const totalKm = getRouteKm(trip.stops);
  return listTripVehicleIds(trip).map((vehicleId) => [vehicleId, trip.deliveredDate, totalKm]);
}

export const trips: TableDefinition<Trip> = {
  columns: {
    number: (trip) => trip.number,
    status: (trip) => trip.status,
    planned_date: (trip) => trip.plannedDate,
    started_date: (trip) => trip.startedDate,
    delivered_date: (trip) => trip.deliveredDate,
    vehicle_id: (trip) => trip.vehicleId,
    driver_id: (trip) => trip.driverId,
    aggregate_id: (trip) => trip.aggregateId,
    total_km: (trip) => getRouteKm(trip.stops),
    awaits_settlement: (trip) =>
      Number(trip.status === 'closed' && trip.aggregateId !== null && !trip.settledAt),
    withholding_month: getWithholdingMonth,
    inss_ceiling_cents: (trip) => trip.settlement?.inssCeilingCents ?? null,
    settled_at: (trip) => trip.settledAt,
  },
  indexes: [
    'planned_date, number, search_text',
    'status, planned_date, number, search_text',
    'started_date, status',
    'delivered_date, total_km',
    'driver_id, planned_date',
    'aggregate_id, planned_date',
    'awaits_settlement',
    'withholding_month, aggregate_id, inss_ceiling_cents, settled_at',
  ],
  getSearchTerms: (trip) => [
    formatReference('trips', trip.number),
    trip.vehiclePlate,
    trip.driverName,
    trip.aggregateName,
    ...trip.stops.map((stop) => stop.place),
  ],
  childTables: [
    {
      name: 'driven_legs',
      columns: ['leg_key', 'planned_date', 'leg_km'],
      indexes: ['leg_key, planned_date, leg_km'],
      getRows: listDrivenLegs,
    },
    {
      name: 'vehicle_distances',
      columns: ['vehicle_id', 'delivered_date', 'total_km'],
      indexes: ['vehicle_id, delivered_date, total_km'],
      getRows: listVehicleDistances,
    },
  ],
  openFilters: [['status', ['planned', 'started', 'delivered']]],
};

const people: TableDefinition<Aggregate | Driver> = {
  columns: {
    archived: (person) => Number(person.archived),
    sort_name: (person) => normalizeSearchText(person.name),
  },
  indexes: ['archived, sort_name'],
  getSearchTerms: (person) => [person.name, person.taxId],
};

export const aggregates: TableDefinition<Aggregate> = people;

export const drivers: TableDefinition<Driver> = people;

export const aggregateBankAccounts: TableDefinition<AggregateBankAccount> = {};
