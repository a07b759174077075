import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A `YYYY-MM-DD` string. Such strings compare correctly with `<` and `>`. */
export type CalendarDate = string;

export const DEFAULT_TIME_ZONE = 'America/Sao_Paulo';

const wallClockFormats = new Map<string, Intl.DateTimeFormat>();

function getWallClockFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    wallClockFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
  wallClockFormats.set(timeZone, format);
  return format;
}

/** The date and `HH:mm` time in `timeZone`. Avoids `formatToParts`, which Hermes implements only in part. */
export function getWallClock(instant: Date | string, timeZone: string): { date: CalendarDate; time: string } {
  const text = getWallClockFormat(timeZone).format(new Date(instant));
  const [day, month, year, hour, minute] = text.split(/\D+/);
  return { date: `${year}-${month}-${day}`, time: `${hour === '24' ? '00' : hour}:${minute}` };
}

export function getBusinessDate(instant: Date | string, timeZone: string): CalendarDate {
  return getWallClock(instant, timeZone).date;
}

/** Midnight of `date` in the device's time zone, for date-fns and date pickers. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function toCalendarDate(localDate: Date): CalendarDate {
  return lightFormat(localDate, 'yyyy-MM-dd');
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonths(parseCalendarDate(date), monthCount));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  // A date-only ISO string parses as midnight UTC, so every day has the same length.
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}
