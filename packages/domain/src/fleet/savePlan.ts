import type * as z from 'zod';

import { type CalendarDate, DomainError } from '../core';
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

/** The form compares with the cached odometer, which a colleague may have corrected since. */
async function assertLastKmWithinOdometer(
  transaction: RecordTransaction,
  vehicleId: string,
  lastKm: number,
): Promise<void> {
  const { odometerKm } = await transaction.get('vehicles', vehicleId);
  if (lastKm > odometerKm) throw new DomainError('fleet.lastKmAboveOdometer');
}

export async function createMaintenancePlan(
  transaction: RecordTransaction,
  id: string,
  vehicleId: string,
  input: PlanInput,
): Promise<void> {
  await assertLastKmWithinOdometer(transaction, vehicleId, input.lastKm);
  await transaction.createOnce('maintenancePlans', id, { ...input, vehicleId });
}

/** Writes only what differs from `openedPlan`, so that a service logged meanwhile keeps its reset. */
export async function updateMaintenancePlan(
  transaction: RecordTransaction,
  openedPlan: MaintenancePlan,
  input: PlanInput,
): Promise<void> {
  const changes = getChangedFields(openedPlan, input);
  if (changes.lastKm !== undefined)
    await assertLastKmWithinOdometer(transaction, openedPlan.vehicleId, changes.lastKm);
  await transaction.update('maintenancePlans', openedPlan.id, changes);
}
