import * as z from 'zod';

import { countSchema, idSchema, LIMITS, requiredNoteSchema } from '../core';
import type { Role } from '../team/schemas';
import { ciotCodeSchema } from './ciot';
import { tripFieldsSchema } from './saveTrip';

const loadIdsSchema = z.array(idSchema).max(LIMITS.loadsPerTrip, 'common.tooManyLoads');

export const tripRequestSchema = z.object({ tripId: idSchema });
export const manualCiotInputSchema = z.object({ ciotCode: ciotCodeSchema });
export const tripDeliveryInputSchema = z.object({ refusedLoadIds: loadIdsSchema });
export const tripClosingInputSchema = z.object({ endOdometerKm: countSchema });
export const tripCancellationInputSchema = z.object({
  reason: requiredNoteSchema,
  wasAdvancePaid: z.boolean('trips.advanceAnswerRequired'),
});
export const discrepancyAcceptanceInputSchema = z.object({ reason: requiredNoteSchema });

/** The request of the `runTripCommand` callable. */
export const tripCommandSchema = z.discriminatedUnion('action', [
  tripRequestSchema.extend({ action: z.literal('edit'), changes: tripFieldsSchema.partial() }),
  tripRequestSchema.extend({ action: z.literal('addLoads'), loadIds: loadIdsSchema }),
  tripRequestSchema.extend({ action: z.literal('removeLoad'), loadId: idSchema }),
  tripRequestSchema.extend({ action: z.literal('recordCiot'), ...manualCiotInputSchema.shape }),
  tripRequestSchema.extend({ action: z.literal('start') }),
  tripRequestSchema.extend({ action: z.literal('deliver'), ...tripDeliveryInputSchema.shape }),
  tripRequestSchema.extend({ action: z.literal('close'), ...tripClosingInputSchema.shape }),
  tripRequestSchema.extend({ action: z.literal(['cancel', 'abort']), ...tripCancellationInputSchema.shape }),
  discrepancyAcceptanceInputSchema.extend({
    action: z.literal('acceptDiscrepancy'),
    loadId: idSchema,
    conferenceId: idSchema,
  }),
]);
export type TripCommand = z.infer<typeof tripCommandSchema>;

const MANAGER_ACTIONS: TripCommand['action'][] = ['abort', 'acceptDiscrepancy'];

export function canRunTripCommand(role: Role, action: TripCommand['action']): boolean {
  return role === 'manager' || (role === 'dispatcher' && !MANAGER_ACTIONS.includes(action));
}
