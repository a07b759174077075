import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import * as z from 'zod';

import {
  addCalendarDays,
  addCalendarMonths,
  type CalendarDate,
  calendarDateSchema,
  parseCalendarDate,
  toCalendarDate,
} from '../core';

const MAX_PERIOD_MONTH_COUNT = 60;

/** Both dates are inclusive. */
export const reportPeriodSchema = z
  .object({ startDate: calendarDateSchema, endDate: calendarDateSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: 'reports.endBeforeStart',
  })
  .refine(({ startDate, endDate }) => endDate < addCalendarMonths(startDate, MAX_PERIOD_MONTH_COUNT), {
    path: ['endDate'],
    error: 'reports.periodTooLong',
    when: ({ issues }) => issues.length === 0,
  });
export type ReportPeriod = z.infer<typeof reportPeriodSchema>;

/** `dueDate` counts entries; `paymentDate` counts payments and reversals. */
export const REPORT_BASES = ['dueDate', 'paymentDate'] as const;
export type ReportBasis = (typeof REPORT_BASES)[number];

export const PERIOD_PRESETS = ['month', 'halfYear', 'year'] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

const PRESET_MONTH_COUNTS: Record<PeriodPreset, number> = { month: 1, halfYear: 6, year: 12 };

function getLastDayOfMonth(firstDay: CalendarDate): CalendarDate {
  return addCalendarDays(addCalendarMonths(firstDay, 1), -1);
}

/** Whole calendar months, of which the current one is the last. */
export function getPresetPeriod(preset: PeriodPreset, today: CalendarDate): ReportPeriod {
  const firstDay = `${today.slice(0, 7)}-01`;
  return {
    startDate: addCalendarMonths(firstDay, 1 - PRESET_MONTH_COUNTS[preset]),
    endDate: getLastDayOfMonth(firstDay),
  };
}

function toInterval({ startDate, endDate }: ReportPeriod): { start: Date; end: Date } {
  return { start: parseCalendarDate(startDate), end: parseCalendarDate(endDate) };
}

/** The part of each calendar month that lies in `period`. */
export function splitPeriodByMonth(period: ReportPeriod): ReportPeriod[] {
  return eachMonthOfInterval(toInterval(period))
    .map(toCalendarDate)
    .map((firstDay) => {
      const lastDay = getLastDayOfMonth(firstDay);
      return {
        startDate: firstDay < period.startDate ? period.startDate : firstDay,
        endDate: lastDay > period.endDate ? period.endDate : lastDay,
      };
    });
}

/** The dates of `period` up to and including `today`. */
export function listElapsedDates({ startDate, endDate }: ReportPeriod, today: CalendarDate): CalendarDate[] {
  if (startDate > today) return [];
  return eachDayOfInterval(toInterval({ startDate, endDate: endDate < today ? endDate : today })).map(
    toCalendarDate,
  );
}
