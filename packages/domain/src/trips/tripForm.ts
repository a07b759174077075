import * as z from 'zod';

import { idSchema, quantitySchema, shortTextSchema } from '../core';
import { saveStop, stopInputSchema } from './route';
import { advanceWithinFreightCheck, tripFieldsSchema, type TripInput } from './saveTrip';
import { MAX_TRAILER_COUNT, type Stop } from './schemas';

/** The trip form. `origin`, `destination` and `distanceKm` give a new trip its first two stops. */
export const tripFormSchema = tripFieldsSchema
  .extend({
    /** One entry per picker. */
    trailerIds: z.array(idSchema.nullable()).length(MAX_TRAILER_COUNT),
    origin: stopInputSchema.pick({ latitude: true, longitude: true }).extend({ place: shortTextSchema }),
    destination: shortTextSchema,
    distanceKm: quantitySchema.nullable(),
  })
  .check(advanceWithinFreightCheck)
  .refine(({ origin, destination }) => origin.place !== '' || destination === '', {
    path: ['origin', 'place'],
    error: 'common.required',
  })
  .refine(({ destination, distanceKm }) => destination !== '' || distanceKm === null, {
    path: ['destination'],
    error: 'common.required',
  });
export type TripFormValues = z.infer<typeof tripFormSchema>;

export function toTripInput({ origin, destination, distanceKm, ...fields }: TripFormValues): TripInput {
  return { ...fields, trailerIds: fields.trailerIds.filter((trailerId) => trailerId !== null) };
}

/** The ids are fixed, so that a retry of the creation sends the same stops. A leg without km is marked. */
export function buildInitialStops({ origin, destination, distanceKm }: TripFormValues): Stop[] {
  if (origin.place === '') return [];
  const stops = saveStop([], 'origin', { ...origin, legKm: 0 });
  if (destination === '') return stops;
  const leg = { legKm: distanceKm ?? 0, needsReview: distanceKm === null };
  return [...stops, { id: 'destination', place: destination, latitude: null, longitude: null, ...leg }];
}
