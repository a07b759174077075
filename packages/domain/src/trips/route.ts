import type * as z from 'zod';

import { DomainError, normalizeSearchText, sumNumbers } from '../core';
import type { RecordTransaction } from '../records';
import { type Stop, stopSchema } from './schemas';
import { assertTripEditable } from './tripState';

export const MINIMUM_STOP_COUNT = 2;

export const stopInputSchema = stopSchema.omit({ id: true, needsReview: true });
export type StopInput = z.infer<typeof stopInputSchema>;

export function getRouteKm(stops: Stop[]): number {
  return sumNumbers(stops.map((stop) => stop.legKm));
}

/** Identifies the leg between two places in either direction, ignoring case, accents and punctuation. */
export function getLegKey(fromPlace: string, toPlace: string): string {
  return [fromPlace, toPlace]
    .map((place) => normalizeSearchText(place).replace(/ /g, ''))
    .sort()
    .join('|');
}

/** Zeroes the first leg, and marks each leg that starts at another place than it did in `previousStops`. */
function markChangedLegs(previousStops: Stop[], stops: Stop[]): Stop[] {
  const previousOrigins = new Map(
    previousStops.map(({ id }, index) => [id, previousStops[index - 1]?.place]),
  );
  return stops.map((stop, index) => {
    if (index === 0) return { ...stop, legKm: 0, needsReview: false };
    const hasNewOrigin =
      previousOrigins.has(stop.id) && previousOrigins.get(stop.id) !== stops[index - 1]?.place;
    return hasNewOrigin ? { ...stop, needsReview: true } : stop;
  });
}

/** Replaces the stop with `stopId`, or appends it. Saving a stop confirms its leg. */
export function saveStop(stops: Stop[], stopId: string, input: StopInput): Stop[] {
  const savedStop = { ...input, id: stopId, needsReview: false };
  return markChangedLegs(
    stops,
    stops.some(({ id }) => id === stopId)
      ? stops.map((stop) => (stop.id === stopId ? savedStop : stop))
      : [...stops, savedStop],
  );
}

export function removeStop(stops: Stop[], stopId: string): Stop[] {
  return markChangedLegs(
    stops,
    stops.filter(({ id }) => id !== stopId),
  );
}

export function moveStop(stops: Stop[], stopId: string, targetIndex: number): Stop[] {
  const movedStop = stops.find(({ id }) => id === stopId);
  if (!movedStop) throw new DomainError('trips.stopRemoved');
  const otherStops = stops.filter((stop) => stop !== movedStop);
  return markChangedLegs(stops, [
    ...otherStops.slice(0, targetIndex),
    movedStop,
    ...otherStops.slice(targetIndex),
  ]);
}

/** Applies `changeStops` to the stored route, so that a colleague's change to another stop survives. */
export async function updateTripRoute(
  transaction: RecordTransaction,
  tripId: string,
  changeStops: (stops: Stop[]) => Stop[],
): Promise<void> {
  const trip = await transaction.get('trips', tripId);
  assertTripEditable(trip);
  await transaction.update('trips', tripId, { stops: changeStops(trip.stops) });
}
