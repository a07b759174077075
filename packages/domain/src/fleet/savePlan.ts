import type * as z from 'zod';

import type { CalendarDate } from '../core';
import { getChangedFields, type RecordTransaction } from '../records';
import { type MaintenancePlan, maintenancePlanSchema, SERVICE_TYPES } from './schemas';

export const PLAN_TYPES = SERVICE_TYPES.filter((type) => type !== 'refuelling');

export const planInputSchema = maintenancePlanSchema
  .pick({ type: true, everyKm: true, everyDays: true, lastKm: true, lastDate: true })
  .refine((plan) => plan.everyKm !== null || plan.everyDays !== null, {
    path: ['everyKm'],
    error: 'fleet.intervalRequired',
  });
export type PlanInput = z.infer<typeof planInputSchema>;

/** The form's schema for a vehicle that reads `odometerKm`. */
export function createPlanInputSchema(odometerKm: number, today: CalendarDate): typeof planInputSchema {
  return planInputSchema
    .refine(({ lastKm }) => lastKm <= odometerKm, { path: ['lastKm'], error: 'fleet.lastKmAboveOdometer' })
    .refine(({ lastDate }) => lastDate <= today, { path: ['lastDate'], error: 'fleet.futureDate' });
}

export async function createMaintenancePlan(
  transaction: RecordTransaction,
  id: string,
  vehicleId: string,
  input: PlanInput,
): Promise<void> {
  await transaction.get('vehicles', vehicleId);
  await transaction.createOnce('maintenancePlans', id, { ...input, vehicleId });
}

/** Writes only what differs from `openedPlan`, so that a service logged meanwhile keeps its reset. */
export async function updateMaintenancePlan(
  transaction: RecordTransaction,
  openedPlan: MaintenancePlan,
  input: PlanInput,
): Promise<void> {
  await transaction.update('maintenancePlans', openedPlan.id, getChangedFields(openedPlan, input));
}
