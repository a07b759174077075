import { addCalendarDays, type CalendarDate, countDaysBetween } from '../core';
import { calculateKmPerDay, type Odometer } from './odometer';
import type { MaintenancePlan, ServiceRecord } from './schemas';

const DUE_SOON_PROGRESS = 0.9;
const MAX_FORECAST_DAYS = 3650;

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

export interface PlanState {
  plan: MaintenancePlan;
  status: PlanStatus;
  progress: number;
  /** What is left of the interval with the most progress. Negative once it has passed. */
  remaining: { unit: 'km' | 'days'; amount: number };
}

function getRemainingInterval(
  plan: MaintenancePlan,
  odometerKm: number,
  today: CalendarDate,
): PlanState['remaining'] {
  const remainingKm = plan.lastKm + (plan.everyKm ?? 0) - odometerKm;
  const remainingDays = (plan.everyDays ?? 0) - countDaysBetween(plan.lastDate, today);
  const isDistanceFirst =
    plan.everyKm && (!plan.everyDays || remainingKm / plan.everyKm <= remainingDays / plan.everyDays);
  return isDistanceFirst ? { unit: 'km', amount: remainingKm } : { unit: 'days', amount: remainingDays };
}

/** The state of each of a vehicle's `plans`, most urgent first. */
export function listPlanStates(
  plans: MaintenancePlan[],
  odometerKm: number,
  today: CalendarDate,
): PlanState[] {
  return plans
    .map((plan) => ({
      plan,
      status: getPlanStatus(plan, odometerKm, today),
      progress: getPlanProgress(plan, odometerKm, today),
      remaining: getRemainingInterval(plan, odometerKm, today),
    }))
    .sort((first, second) => second.progress - first.progress);
}

export interface PlanForecast {
  date: CalendarDate;
  /** `date` comes from recent mileage, not from the plan's interval in days. */
  isEstimate: boolean;
}

function estimateDateAtReading(
  vehicle: Odometer,
  odometerKm: number,
  today: CalendarDate,
): CalendarDate | null {
  const kmPerDay = calculateKmPerDay(vehicle, today);
  const lastReading = vehicle.odometerReadings.at(-1);
  if (!kmPerDay || !lastReading) return null;
  const dayCount = Math.ceil((odometerKm - vehicle.odometerKm) / kmPerDay);
  if (dayCount > MAX_FORECAST_DAYS) return null;
  const date = addCalendarDays(lastReading.date, dayCount);
  return date > today ? date : today;
}

/** When the plan becomes due. `null` when it is due, or depends on a mileage that is not known. */
export function forecastPlan(
  plan: MaintenancePlan,
  vehicle: Odometer,
  today: CalendarDate,
): PlanForecast | null {
  if (getPlanStatus(plan, vehicle.odometerKm, today) === 'due') return null;
  const fixedDate = plan.everyDays ? addCalendarDays(plan.lastDate, plan.everyDays) : null;
  const estimatedDate = plan.everyKm
    ? estimateDateAtReading(vehicle, plan.lastKm + plan.everyKm, today)
    : null;
  if (estimatedDate && (!fixedDate || estimatedDate < fixedDate))
    return { date: estimatedDate, isEstimate: true };
  return fixedDate ? { date: fixedDate, isEstimate: false } : null;
}

export type PlanBaseline = Pick<MaintenancePlan, 'lastKm' | 'lastDate'>;

/** A plan's baseline after a service of its type. A back-dated service never rewinds it. */
export function advancePlanBaseline(
  { lastKm, lastDate }: PlanBaseline,
  { odometerKm, date }: Pick<ServiceRecord, 'odometerKm' | 'date'>,
): PlanBaseline {
  return { lastKm: Math.max(lastKm, odometerKm), lastDate: date > lastDate ? date : lastDate };
}
