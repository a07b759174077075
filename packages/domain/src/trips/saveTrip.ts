import * as z from 'zod';

import { DomainError } from '../core';
import { getChangedFields, parseOrThrow, type RecordTransaction } from '../records';
import { includesCiotTerm } from './ciot';
import { EMPTY_TRIP } from './newTrip';
import { type Stop, type Trip, tripSchema } from './schemas';
import { assertTripEditable, updateTripLoads } from './tripState';

export const tripFieldsSchema = tripSchema.pick({
  plannedDate: true,
  vehicleId: true,
  trailerIds: true,
  driverId: true,
  aggregateId: true,
  agreedFreightCents: true,
  advanceCents: true,
  crossedStates: true,
});

export type TripInput = z.infer<typeof tripFieldsSchema>;

export const advanceWithinFreightCheck = z.refine<Pick<TripInput, 'advanceCents' | 'agreedFreightCents'>>(
  ({ advanceCents, agreedFreightCents }) => advanceCents <= agreedFreightCents,
  { path: ['advanceCents'], error: 'trips.advanceAboveFreight' },
);

const tripInputSchema = tripFieldsSchema.check(advanceWithinFreightCheck);

type TripDisplayNames = Pick<Trip, 'vehiclePlate' | 'driverName' | 'aggregateName'>;

/** Reads every record that `input` refers to, which also proves that each belongs to the company. */
export async function getTripDisplayNames(
  transaction: RecordTransaction,
  { vehicleId, trailerIds, driverId, aggregateId }: TripInput,
): Promise<TripDisplayNames> {
  const [vehicle, driver, aggregate, trailers] = await Promise.all([
    vehicleId ? transaction.get('vehicles', vehicleId) : null,
    driverId ? transaction.get('drivers', driverId) : null,
    aggregateId ? transaction.get('aggregates', aggregateId) : null,
    Promise.all(trailerIds.map((trailerId) => transaction.get('vehicles', trailerId))),
  ]);
  if (vehicle?.kind === 'trailer') throw new DomainError('trips.trailerAsVehicle', { plate: vehicle.plate });
  const motorVehicle = trailers.find(({ kind }) => kind !== 'trailer');
  if (motorVehicle) throw new DomainError('trips.vehicleAsTrailer', { plate: motorVehicle.plate });
  return {
    vehiclePlate: vehicle?.plate ?? '',
    driverName: driver?.name ?? '',
    aggregateName: aggregate?.name ?? '',
  };
}

/** Freight and advance are owed only to an aggregate. */
function normalizeTripInput(input: TripInput): TripInput {
  return parseOrThrow(tripInputSchema, {
    ...input,
    trailerIds: [...new Set(input.trailerIds)],
    ...(!input.aggregateId && { agreedFreightCents: 0, advanceCents: 0 }),
  });
}

export async function createTrip(
  transaction: RecordTransaction,
  id: string,
  input: TripInput,
  stops: Stop[],
): Promise<void> {
  const fields = { ...normalizeTripInput(input), stops };
  if (await transaction.isReplay('trips', id, fields)) return;
  const [displayNames, number] = await Promise.all([
    getTripDisplayNames(transaction, fields),
    transaction.allocateNumber('trips'),
  ]);
  await transaction.create('trips', id, { ...EMPTY_TRIP, ...fields, ...displayNames, number });
}

/** When `includesCiotTerm(changes)`, this writes server-only fields and must run in a callable. */
export async function updateTrip(
  transaction: RecordTransaction,
  tripId: string,
  changes: Partial<TripInput>,
): Promise<void> {
  const trip = await transaction.get('trips', tripId);
  assertTripEditable(trip);
  const input = normalizeTripInput({ ...trip, ...changes });
  const effectiveChanges = getChangedFields(trip, input);
  const { vehiclePlate, ...personNames } = await getTripDisplayNames(transaction, input);
  const hasNewVehicle = 'vehicleId' in effectiveChanges;

  const updatedTrip = await transaction.update('trips', tripId, {
    ...effectiveChanges,
    ...personNames,
    ...(hasNewVehicle && { vehiclePlate }),
    ...(includesCiotTerm(effectiveChanges) && { ciotCode: null, ciotSource: null }),
  });
  if (hasNewVehicle) await updateTripLoads(transaction, updatedTrip);
}
