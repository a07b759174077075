import { DomainError, type ErrorCode } from '../core';
import { isLiveTaxDocument } from '../fiscal/schemas';
import type { Load } from '../loads/schemas';
import type { RecordTransaction } from '../records';
import type { Trip, TripStatus } from './schemas';

const STATUS_ERROR_CODES: Record<TripStatus, ErrorCode> = {
  planned: 'trips.notStarted',
  started: 'trips.alreadyStarted',
  delivered: 'trips.alreadyDelivered',
  closed: 'trips.alreadyClosed',
  cancelled: 'trips.alreadyCancelled',
};

/** Throws the error that names the trip's actual status unless it is one of `statuses`. */
export function assertTripStatus(trip: Trip, ...statuses: TripStatus[]): void {
  if (!statuses.includes(trip.status)) throw new DomainError(STATUS_ERROR_CODES[trip.status]);
}

export function assertNoLiveManifest(trip: Trip): void {
  if (isLiveTaxDocument(trip.manifest)) throw new DomainError('trips.liveManifest');
}

export function assertTripEditable(trip: Trip): void {
  assertTripStatus(trip, 'planned');
  assertNoLiveManifest(trip);
}

/** The vehicle and its trailers. */
export function listTripVehicleIds(trip: Pick<Trip, 'vehicleId' | 'trailerIds'>): string[] {
  return trip.vehicleId ? [trip.vehicleId, ...trip.trailerIds] : trip.trailerIds;
}

export function getTripLoads(transaction: RecordTransaction, trip: Trip): Promise<Load[]> {
  return Promise.all(trip.loadIds.map((loadId) => transaction.get('loads', loadId)));
}

/** The value of `load.trip`, for roles that cannot read trips. */
export function summarizeTrip({ id, number, vehiclePlate, status }: Trip): NonNullable<Load['trip']> {
  return { id, number, plate: vehiclePlate, status };
}

/** Writes `trip`'s current summary, and `status` when it is given, to each of its loads. */
export async function updateTripLoads(
  transaction: RecordTransaction,
  trip: Trip,
  status?: Load['status'],
): Promise<void> {
  const changes = { trip: summarizeTrip(trip), ...(status && { status }) };
  await Promise.all(trip.loadIds.map((loadId) => transaction.update('loads', loadId, changes)));
}
