import { listExpectedKeys } from '../conferences/comparison';
import { DomainError } from '../core';
import type { Payment } from '../finance/schemas';
import { addTrailerDistance, advanceOdometer } from '../fleet/odometer';
import type { MaintenancePlan, Vehicle } from '../fleet/schemas';
import { requiresNewCheck } from '../loads/loadRules';
import type { Load, LoadStatus } from '../loads/schemas';
import type { RecordTransaction } from '../records';
import { recordTripAdvance, revokeTripAdvance } from './advance';
import { type DepartureBlocker, getDepartureChecklist } from './checklist';
import { getRouteKm } from './route';
import { getTripDisplayNames } from './saveTrip';
import type { Trip } from './schemas';
import {
  assertNoLiveManifest,
  assertTripStatus,
  getTripLoads,
  listTripVehicleIds,
  updateTripLoads,
} from './tripState';

// A transition into the trip's current status is a retry. It succeeds without effect when its values
// match the stored ones, and is refused otherwise.

export function toDepartureError({ kind, ...params }: DepartureBlocker): DomainError {
  return new DomainError(`trips.${kind}`, params);
}

/** The parts of a `DepartureContext` that only a query can find. */
export interface DepartureQueryResults {
  startedTrips: Trip[];
  plans: MaintenancePlan[];
}

export async function startTrip(
  transaction: RecordTransaction,
  trip: Trip,
  queryResults: DepartureQueryResults,
): Promise<void> {
  if (trip.status === 'started') return;
  assertTripStatus(trip, 'planned');
  const [company, loads, vehicles, displayNames, today] = await Promise.all([
    transaction.get('companies', trip.companyId),
    getTripLoads(transaction, trip),
    Promise.all(listTripVehicleIds(trip).map((vehicleId) => transaction.get('vehicles', vehicleId))),
    getTripDisplayNames(transaction, trip),
    transaction.getToday(),
  ]);
  const [blocker] = getDepartureChecklist({
    trip,
    company,
    loads,
    vehicles,
    today,
    ...queryResults,
  }).blockers;
  if (blocker) throw toDepartureError(blocker);

  const startedTrip = await transaction.update('trips', trip.id, {
    ...displayNames,
    status: 'started',
    startedAt: transaction.now.toISOString(),
    startedDate: today,
    startOdometerKm: vehicles[0]?.odometerKm ?? null,
  });
  await updateTripLoads(transaction, startedTrip, 'inTransit');
  await recordTripAdvance(transaction, startedTrip);
}

/** A refused load leaves the trip as `ready`, and needs a new check before its next one. */
export async function deliverTrip(
  transaction: RecordTransaction,
  trip: Trip,
  refusedLoadIds: string[],
): Promise<void> {
  const returnedLoadIds = trip.loadIds.filter((loadId) => refusedLoadIds.includes(loadId));
  if (trip.status === 'delivered' && returnedLoadIds.length === 0) return;
  assertTripStatus(trip, 'started');
  if (refusedLoadIds.some((loadId) => !trip.loadIds.includes(loadId)))
    throw new DomainError('trips.loadNotOnTrip');

  const deliveredTrip = await transaction.update('trips', trip.id, {
    status: 'delivered',
    deliveredAt: transaction.now.toISOString(),
    deliveredDate: await transaction.getToday(),
    loadIds: trip.loadIds.filter((loadId) => !refusedLoadIds.includes(loadId)),
  });
  await updateTripLoads(transaction, deliveredTrip, 'delivered');
  await Promise.all(
    returnedLoadIds.map((loadId) =>
      transaction.update('loads', loadId, { status: 'ready', trip: null, check: null }),
    ),
  );
}

/** The reading at Start plus the legs, but never below the vehicle's current reading. */
export function estimateEndOdometerKm(trip: Trip, vehicle: Vehicle): number {
  const startKm = trip.startOdometerKm ?? vehicle.odometerKm;
  return Math.max(vehicle.odometerKm, Math.round(startKm + getRouteKm(trip.stops)));
}

export async function closeTrip(
  transaction: RecordTransaction,
  trip: Trip,
  endOdometerKm: number,
): Promise<void> {
  if (trip.status === 'closed' && trip.endOdometerKm === endOdometerKm) return;
  if (trip.status === 'started') throw new DomainError('trips.notDelivered');
  assertTripStatus(trip, 'delivered');
  if (!trip.vehicleId) throw new DomainError('trips.vehicleMissing');
  const vehicle = await transaction.get('vehicles', trip.vehicleId);
  if (endOdometerKm < vehicle.odometerKm)
    throw new DomainError('trips.odometerBelowCurrent', { odometerKm: vehicle.odometerKm });

  const today = await transaction.getToday();
  await transaction.update('vehicles', vehicle.id, advanceOdometer(vehicle, endOdometerKm, today));
  // The vehicle's reading at a late Close can include later trips, so trailers take the route's distance.
  await addTrailerDistance(transaction, trip.trailerIds, getRouteKm(trip.stops), today);
  const closedTrip = await transaction.update('trips', trip.id, {
    status: 'closed',
    closedAt: transaction.now.toISOString(),
    endOdometerKm,
  });
  await updateTripLoads(transaction, closedTrip);
}

export interface TripCancellation {
  reason: string;
  wasAdvancePaid: boolean;
}

/** A load that returns from an aborted trip takes the status that its check gives it. */
function getFreedLoadStatus({ status, check }: Load): LoadStatus {
  if (status !== 'inTransit') return status;
  if (!check) return 'ready';
  return check.result === 'ok' ? 'checked' : 'discrepancy';
}

/** Invoice keys stay editable in transit, so a load that returns with other keys loses its check. */
async function freeLoad(transaction: RecordTransaction, load: Load): Promise<void> {
  const freedLoad = await transaction.update('loads', load.id, {
    trip: null,
    status: getFreedLoadStatus(load),
  });
  if (load.status !== 'inTransit' || !load.check) return;

  const conference = await transaction.find('conferences', load.check.conferenceId);
  if (conference && requiresNewCheck(freedLoad, { invoiceKeys: listExpectedKeys(conference) })) {
    await transaction.update('loads', load.id, { status: 'awaitingCheck', check: null });
  }
}

/**
 * `expectedStatus` is `planned` for Cancel and `started` for abort. `advancePayments` are all payments of the
 * trip's advance entry.
 */
export async function cancelTrip(
  transaction: RecordTransaction,
  trip: Trip,
  expectedStatus: 'planned' | 'started',
  { reason, wasAdvancePaid }: TripCancellation,
  advancePayments: readonly Payment[],
): Promise<void> {
  const matchesAdvance = trip.advanceCents === 0 || wasAdvancePaid === (trip.advanceEntryId !== null);
  if (trip.status === 'cancelled' && trip.cancellationReason === reason && matchesAdvance) return;
  assertTripStatus(trip, expectedStatus);
  // The manifest of a trip that has left is closed after the abort, as after a delivery.
  if (trip.status === 'planned') assertNoLiveManifest(trip);

  const loads = await getTripLoads(transaction, trip);
  await Promise.all(loads.map((load) => freeLoad(transaction, load)));
  await transaction.update('trips', trip.id, {
    status: 'cancelled',
    cancellationReason: reason,
    loadIds: [],
  });

  if (!wasAdvancePaid) await revokeTripAdvance(transaction, trip, advancePayments);
  else if (trip.status === 'planned') await recordTripAdvance(transaction, trip);
}
