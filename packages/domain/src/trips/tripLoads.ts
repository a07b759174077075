import { DomainError, formatReference } from '../core';
import type { Load, LoadStatus } from '../loads/schemas';
import type { RecordTransaction } from '../records';
import { assertTripEditable, summarizeTrip } from './tripState';

export const ASSIGNABLE_LOAD_STATUSES: LoadStatus[] = ['ready', 'awaitingCheck', 'checked', 'discrepancy'];

function assertAssignable({ id, number, status, trip }: Load): void {
  const params = { loadId: id, reference: formatReference('loads', number) };
  if (trip) {
    const tripReference = formatReference('trips', trip.number);
    throw new DomainError('trips.loadOnAnotherTrip', { ...params, tripReference });
  }
  if (status === 'draft') throw new DomainError('trips.loadIsDraft', params);
  if (!ASSIGNABLE_LOAD_STATUSES.includes(status)) throw new DomainError('trips.loadUnavailable', params);
}

/** Adds all of `loadIds` or none. A load that is already on the trip is skipped. */
export async function addTripLoads(
  transaction: RecordTransaction,
  tripId: string,
  loadIds: string[],
): Promise<void> {
  const trip = await transaction.get('trips', tripId);
  const newLoadIds = [...new Set(loadIds)].filter((loadId) => !trip.loadIds.includes(loadId));
  if (newLoadIds.length === 0) return;
  assertTripEditable(trip);
  await transaction.update('trips', tripId, { loadIds: [...trip.loadIds, ...newLoadIds] });

  for (const load of await Promise.all(newLoadIds.map((loadId) => transaction.get('loads', loadId)))) {
    assertAssignable(load);
    await transaction.update('loads', load.id, {
      trip: summarizeTrip(trip),
      status: load.status === 'ready' ? 'awaitingCheck' : load.status,
    });
  }
}

export async function removeTripLoad(
  transaction: RecordTransaction,
  tripId: string,
  loadId: string,
): Promise<void> {
  const trip = await transaction.get('trips', tripId);
  if (!trip.loadIds.includes(loadId)) return;
  assertTripEditable(trip);
  await transaction.update('trips', tripId, { loadIds: trip.loadIds.filter((id) => id !== loadId) });
  await transaction.update('loads', loadId, { trip: null });
}

export interface DiscrepancyAcceptance {
  loadId: string;
  /** The check that the manager reviewed. An acceptance never covers a later one. */
  conferenceId: string;
  reason: string;
}

/** Lets the load leave as it was counted. Its status and its check's result stay `discrepancy`. */
export async function acceptDiscrepancy(
  transaction: RecordTransaction,
  { loadId, conferenceId, reason }: DiscrepancyAcceptance,
): Promise<void> {
  const { check } = await transaction.get('loads', loadId);
  if (check?.conferenceId !== conferenceId || check.result !== 'discrepancy')
    throw new DomainError('trips.checkChanged');
  if (check.acceptance?.reason === reason) return;
  if (check.acceptance) throw new DomainError('common.conflict', { collection: 'loads', id: loadId });

  const acceptance = { userId: transaction.actor.userId, reason, acceptedAt: transaction.now.toISOString() };
  await transaction.update('loads', loadId, { check: { ...check, acceptance } });
}
