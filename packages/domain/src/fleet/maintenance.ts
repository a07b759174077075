import { type CalendarDate, countDaysBetween } from '../core';
import type { MaintenancePlan } from './schemas';

const DUE_SOON_PROGRESS = 0.9;

export type PlanStatus = 'ok' | 'dueSoon' | 'due';

/** The elapsed fraction of the interval that ends first: 1 or more when the plan is due. */
export function getPlanProgress(plan: MaintenancePlan, odometerKm: number, today: CalendarDate): number {
  const distanceProgress = plan.everyKm ? (odometerKm - plan.lastKm) / plan.everyKm : 0;
  const timeProgress = plan.everyDays ? countDaysBetween(plan.lastDate, today) / plan.everyDays : 0;
  return Math.max(0, distanceProgress, timeProgress);
}

export function getPlanStatus(plan: MaintenancePlan, odometerKm: number, today: CalendarDate): PlanStatus {
  const progress = getPlanProgress(plan, odometerKm, today);
  if (progress >= 1) return 'due';
  return progress >= DUE_SOON_PROGRESS ? 'dueSoon' : 'ok';
}
