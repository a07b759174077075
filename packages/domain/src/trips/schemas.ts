import * as z from 'zod';

import {
  calendarDateSchema,
  centsSchema,
  countSchema,
  idSchema,
  instantSchema,
  LIMITS,
  nameSchema,
  noteSchema,
  normalizeIdentifier,
  pixKeySchema,
  quantitySchema,
  recordSchema,
  shortTextSchema,
  taxIdSchema,
} from '../core';
import { taxDocumentStatusSchema } from '../fiscal/schemas';

export const TRIP_STATUSES = ['planned', 'started', 'delivered', 'closed', 'cancelled'] as const;
export type TripStatus = (typeof TRIP_STATUSES)[number];

export const MAX_TRAILER_COUNT = 3;

/** The limit of the manifest's schema. */
const MAX_CROSSED_STATE_COUNT = 25;

export const stopSchema = z.object({
  id: idSchema,
  place: nameSchema,
  latitude: z.number().nullable(),
  longitude: z.number().nullable(),
  /** Distance from the previous stop; 0 for the first. */
  legKm: quantitySchema,
  /** The previous stop changed after `legKm` was entered. */
  needsReview: z.boolean(),
});
export type Stop = z.infer<typeof stopSchema>;

const deductionSchema = z.object({
  kind: z.enum(['withholding', 'other']),
  description: nameSchema,
  amountCents: centsSchema,
});
export type Deduction = z.infer<typeof deductionSchema>;

export const tripSchema = recordSchema.extend({
  number: countSchema,
  plannedDate: calendarDateSchema,
  vehicleId: idSchema.nullable(),
  vehiclePlate: shortTextSchema,
  trailerIds: z.array(idSchema).max(MAX_TRAILER_COUNT, 'trips.tooManyTrailers'),
  driverId: idSchema.nullable(),
  driverName: shortTextSchema,
  aggregateId: idSchema.nullable(),
  aggregateName: shortTextSchema,
  agreedFreightCents: centsSchema,
  advanceCents: centsSchema,
  stops: z.array(stopSchema).max(LIMITS.stopsPerTrip, 'common.tooManyStops'),
  /** States between the first and the last, in order, for the manifest. */
  crossedStates: z.array(z.string().length(2)).max(MAX_CROSSED_STATE_COUNT, 'trips.tooManyStates'),

  // Only the server writes the remaining fields.
  status: z.enum(TRIP_STATUSES),
  loadIds: z.array(idSchema).max(LIMITS.loadsPerTrip, 'common.tooManyLoads'),
  ciotCode: shortTextSchema.nullable(),
  ciotSource: z.enum(['gateway', 'manual']).nullable(),
  /** The latest manifest. */
  manifest: z.object({ id: idSchema, status: taxDocumentStatusSchema }).nullable(),
  startedAt: instantSchema.nullable(),
  startedDate: calendarDateSchema.nullable(),
  deliveredAt: instantSchema.nullable(),
  deliveredDate: calendarDateSchema.nullable(),
  closedAt: instantSchema.nullable(),
  cancellationReason: noteSchema,
  startOdometerKm: countSchema.nullable(),
  endOdometerKm: countSchema.nullable(),
  advanceEntryId: idSchema.nullable(),
  settledAt: instantSchema.nullable(),
  settlement: z
    .object({
      id: idSchema,
      deductions: z.array(deductionSchema),
      balanceCents: centsSchema,
      balanceEntryId: idSchema.nullable(),
      withholdingEntryId: idSchema.nullable(),
      /** The balance's due date when it was settled. Older settlements lack it. */
      dueDate: calendarDateSchema.optional(),
      /** Present when the withholding was calculated with an INSS ceiling. */
      inssCeilingCents: centsSchema.optional(),
    })
    .nullable(),
});
export type Trip = z.infer<typeof tripSchema>;

export const rntrcSchema = shortTextSchema
  .overwrite((text) => normalizeIdentifier(text).replace(/^0(?=\d{8}$)/, ''))
  .regex(/^(\d{8})?$/, 'common.invalidRntrc');

export const aggregateSchema = recordSchema.extend({
  name: nameSchema,
  taxId: taxIdSchema,
  rntrc: rntrcSchema,
  phone: shortTextSchema,
  vehicleId: idSchema.nullable(),
  archived: z.boolean(),
});
export type Aggregate = z.infer<typeof aggregateSchema>;

/** Only managers read it. Its `id` is the aggregate's `id`. */
export const aggregateBankAccountSchema = recordSchema.extend({
  bankInfo: shortTextSchema,
  pixKey: pixKeySchema.nullable(),
});
export type AggregateBankAccount = z.infer<typeof aggregateBankAccountSchema>;

export const driverSchema = recordSchema.extend({
  name: nameSchema,
  taxId: taxIdSchema,
  phone: shortTextSchema,
  archived: z.boolean(),
});
export type Driver = z.infer<typeof driverSchema>;
