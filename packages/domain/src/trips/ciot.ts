import { DomainError, nameSchema, normalizeIdentifier } from '../core';
import type { RecordTransaction } from '../records';
import type { Company } from '../team/schemas';
import type { Trip } from './schemas';
import { assertNoLiveManifest, assertTripStatus } from './tripState';

/** The terms of the freight contract that a CIOT registers. A change to one of them voids the code. */
export const CIOT_TERM_FIELDS = ['vehicleId', 'aggregateId', 'agreedFreightCents'] as const;

/** 12 digits, optionally followed by a 4-character verifier. */
export const ciotCodeSchema = nameSchema
  .overwrite(normalizeIdentifier)
  .regex(/^\d{12}([A-Z\d]{4})?$/, 'trips.invalidCiot');

export function isCiotRequired(trip: Trip, company: Pick<Company, 'requireCiot'>): boolean {
  return trip.aggregateId !== null || company.requireCiot;
}

export function includesCiotTerm(changes: object): boolean {
  return CIOT_TERM_FIELDS.some((field) => field in changes);
}

/** Records a code from the institution's portal. It can correct a typed code, but not one from the gateway. */
export async function recordManualCiot(
  transaction: RecordTransaction,
  tripId: string,
  ciotCode: string,
): Promise<void> {
  const trip = await transaction.get('trips', tripId);
  if (trip.ciotCode === ciotCode) return;
  assertTripStatus(trip, 'planned', 'started');
  if (trip.ciotSource === 'gateway') throw new DomainError('trips.ciotAlreadyGranted');
  if (trip.ciotCode) assertNoLiveManifest(trip);
  await transaction.update('trips', tripId, { ciotCode, ciotSource: 'manual' });
}
