import type * as z from 'zod';

import { addCalendarDays, type CalendarDate, countDaysBetween, DomainError } from '../core';
import type { RecordTransaction } from '../records';
import { type Vehicle, vehicleSchema } from './schemas';

const RETAINED_READING_COUNT = 30;
const MILEAGE_WINDOW_DAYS = 90;
const SUSPICIOUS_INCREASE_KM = 30_000;

export type Odometer = Pick<Vehicle, 'odometerKm' | 'odometerReadings'>;

/** The odometer fields after a reading. A reading that is not above the current one changes nothing. */
export function advanceOdometer(vehicle: Odometer, odometerKm: number, date: CalendarDate): Odometer {
  if (odometerKm <= vehicle.odometerKm) {
    return { odometerKm: vehicle.odometerKm, odometerReadings: vehicle.odometerReadings };
  }
  return setOdometer(vehicle, odometerKm, date);
}

/** Drops the readings that the new one contradicts, so that dates and distances both stay ascending. */
function setOdometer(vehicle: Odometer, odometerKm: number, date: CalendarDate): Odometer {
  const earlierReadings = vehicle.odometerReadings.filter(
    (reading) => reading.date < date && reading.odometerKm <= odometerKm,
  );
  return {
    odometerKm,
    odometerReadings: [...earlierReadings, { date, odometerKm }].slice(-RETAINED_READING_COUNT),
  };
}

/** Whether `odometerKm` is so far above the current reading that it may hold an extra digit. */
export function isSuspiciousReading(vehicle: Odometer, odometerKm: number): boolean {
  return odometerKm - vehicle.odometerKm > SUSPICIOUS_INCREASE_KM;
}

/** The latest reading from before `date` that is above `odometerKm`, which makes one of the two wrong. */
export function findContradictingReading(
  { odometerReadings }: Odometer,
  odometerKm: number,
  date: CalendarDate,
): Odometer['odometerReadings'][number] | undefined {
  return odometerReadings.filter((reading) => reading.date < date && reading.odometerKm > odometerKm).at(-1);
}

/** The mean over the last 90 days' readings, or `null` when they show no movement or are out of order. */
export function calculateKmPerDay({ odometerReadings }: Odometer, today: CalendarDate): number | null {
  const startDate = addCalendarDays(today, -MILEAGE_WINDOW_DAYS);
  const first = odometerReadings.find((reading) => reading.date >= startDate);
  const last = odometerReadings.at(-1);
  if (!first || !last || last.odometerKm <= first.odometerKm || last.date <= first.date) return null;
  return (last.odometerKm - first.odometerKm) / countDaysBetween(first.date, last.date);
}

export const odometerInputSchema = vehicleSchema.pick({ odometerKm: true });
export type OdometerInput = z.infer<typeof odometerInputSchema>;

interface OdometerUpdate extends OdometerInput {
  vehicleId: string;
  date: CalendarDate;
  /** Allows a lower reading. The rules accept one only from a manager. */
  isCorrection: boolean;
  /** The vehicle's plans, which a client transaction cannot query. */
  planIds?: readonly string[];
}

export async function updateOdometer(
  transaction: RecordTransaction,
  { vehicleId, odometerKm, date, isCorrection, planIds = [] }: OdometerUpdate,
): Promise<void> {
  const vehicle = await transaction.get('vehicles', vehicleId);
  if (odometerKm < vehicle.odometerKm && !isCorrection) throw new DomainError('fleet.odometerDecrease');
  await transaction.update('vehicles', vehicleId, setOdometer(vehicle, odometerKm, date));
  if (!isCorrection) return;

  // A plan that a service reset to the mistaken reading would otherwise not come due until that reading.
  for (const plan of await Promise.all(planIds.map((id) => transaction.find('maintenancePlans', id)))) {
    if (plan && plan.lastKm > odometerKm)
      await transaction.update('maintenancePlans', plan.id, { lastKm: odometerKm });
  }
}

/** Nobody reads a trailer's odometer when its trip closes, so each of `trailerIds` advances by `distanceKm`. */
export async function addTrailerDistance(
  transaction: RecordTransaction,
  trailerIds: readonly string[],
  distanceKm: number,
  date: CalendarDate,
): Promise<void> {
  const trailers = await Promise.all(trailerIds.map((id) => transaction.get('vehicles', id)));
  for (const trailer of trailers) {
    const odometerKm = trailer.odometerKm + Math.round(distanceKm);
    await transaction.update('vehicles', trailer.id, advanceOdometer(trailer, odometerKm, date));
  }
}
