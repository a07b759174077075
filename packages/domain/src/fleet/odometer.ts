import type { CalendarDate } from '../core';
import type { Vehicle } from './schemas';

const RETAINED_READING_COUNT = 30;

type Odometer = Pick<Vehicle, 'odometerKm' | 'odometerReadings'>;

/** The odometer fields after a reading. A reading that is not above the current one changes nothing. */
export function advanceOdometer(vehicle: Odometer, odometerKm: number, date: CalendarDate): Odometer {
  if (odometerKm <= vehicle.odometerKm) {
    return { odometerKm: vehicle.odometerKm, odometerReadings: vehicle.odometerReadings };
  }
  const earlierReadings = vehicle.odometerReadings.filter((reading) => reading.date < date);
  return {
    odometerKm,
    odometerReadings: [...earlierReadings, { date, odometerKm }].slice(-RETAINED_READING_COUNT),
  };
}
