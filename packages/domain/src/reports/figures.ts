import { addCalendarDays, type CalendarDate } from '../core';
import type { ReportPeriod } from './periods';

export const AGING_BUCKETS = ['notDue', 'upTo30', 'upTo60', 'upTo90', 'over90'] as const;
export type AgingBucket = (typeof AGING_BUCKETS)[number];

/** The due dates that fall in `bucket` on `today`. An entry due today is not overdue. */
export function getAgingDueDates(bucket: AgingBucket, today: CalendarDate): ReportPeriod {
  const subtractDays = (dayCount: number): CalendarDate => addCalendarDays(today, -dayCount);
  switch (bucket) {
    case 'notDue':
      return { startDate: today, endDate: '9999-12-31' };
    case 'upTo30':
      return { startDate: subtractDays(30), endDate: subtractDays(1) };
    case 'upTo60':
      return { startDate: subtractDays(60), endDate: subtractDays(31) };
    case 'upTo90':
      return { startDate: subtractDays(90), endDate: subtractDays(61) };
    case 'over90':
      return { startDate: '0000-01-01', endDate: subtractDays(91) };
  }
}

export const QUOTE_OUTCOMES = ['accepted', 'rejected', 'expired', 'open'] as const;
export type QuoteOutcome = (typeof QUOTE_OUTCOMES)[number];

/** The accepted fraction of the quotes that are no longer open, or `null` when there is none. */
export function calculateWinRate(outcomes: { outcome: QuoteOutcome; quoteCount: number }[]): number | null {
  let acceptedCount = 0;
  let decidedCount = 0;
  for (const { outcome, quoteCount } of outcomes) {
    if (outcome === 'accepted') acceptedCount += quoteCount;
    if (outcome !== 'open') decidedCount += quoteCount;
  }
  return decidedCount > 0 ? acceptedCount / decidedCount : null;
}

/** Rounded to a cent, or `null` without any distance. */
export function calculateCentsPerKm(costCents: number, distanceKm: number): number | null {
  return distanceKm > 0 ? Math.round(costCents / distanceKm) : null;
}

const TREND_DAY_COUNT = 7;

/** The mean of the seven daily values that end at `index`, or of as many as there are. */
export function calculateTrailingMean(dailyValues: number[], index: number): number {
  const values = dailyValues.slice(Math.max(0, index + 1 - TREND_DAY_COUNT), index + 1);
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}
