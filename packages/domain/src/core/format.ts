import { type CalendarDate, getWallClock } from './dates';
import type { Locale } from './text';

export interface Formatter {
  /** `R$ 3,070.00` */
  formatMoney(cents: number): string;
  /** `3,070.00` */
  formatAmount(cents: number): string;
  formatNumber(value: number, maximumFractionDigits?: number, minimumFractionDigits?: number): string;
  /** `1,094 km` */
  formatDistance(km: number): string;
  /** `850 kg` below one tonne, otherwise `18.4 t` */
  formatWeight(kg: number): string;
  /** `11 Jan 2027` */
  formatDate(date: CalendarDate): string;
  /** `11 Jan` */
  formatDayAndMonth(date: CalendarDate): string;
  /** `Monday 11 January` */
  formatLongDate(date: CalendarDate): string;
  /** `Jan` */
  formatMonth(date: CalendarDate): string;
  /** `11 Jan 2027, 14:30`, in the formatter's time zone */
  formatDateTime(instant: string): string;
}

const DATE_OPTIONS = {
  en: { date: { day: 'numeric', month: 'short', year: 'numeric' }, day: { day: 'numeric', month: 'short' } },
  'pt-BR': {
    date: { day: '2-digit', month: '2-digit', year: 'numeric' },
    day: { day: '2-digit', month: '2-digit' },
  },
} as const;

export function createFormatter(locale: Locale, timeZone: string): Formatter {
  const intlLocale = locale === 'en' ? 'en-GB' : locale;
  const numberFormats = new Map<string, Intl.NumberFormat>();

  function formatNumber(value: number, maximumFractionDigits = 3, minimumFractionDigits = 0): string {
    const key = `${minimumFractionDigits}-${maximumFractionDigits}`;
    const format =
      numberFormats.get(key) ??
      new Intl.NumberFormat(intlLocale, { minimumFractionDigits, maximumFractionDigits });
    numberFormats.set(key, format);
    return format.format(value);
  }

  function createDateFormat(options: Intl.DateTimeFormatOptions): (date: CalendarDate) => string {
    const format = new Intl.DateTimeFormat(intlLocale, { ...options, timeZone: 'UTC' });
    return (date) => format.format(new Date(`${date}T12:00:00Z`));
  }

  const formatAmount = (cents: number): string => formatNumber(cents / 100, 2, 2);
  const formatDate = createDateFormat(DATE_OPTIONS[locale].date);

  return {
    formatNumber,
    formatAmount,
    formatMoney: (cents) => `${cents < 0 ? '-' : ''}R$\u00a0${formatAmount(Math.abs(cents))}`,
    formatDistance: (km) => `${formatNumber(km, 1)}\u00a0km`,
    formatWeight: (kg) =>
      kg < 1000 ? `${formatNumber(kg)}\u00a0kg` : `${formatNumber(kg / 1000, 2)}\u00a0t`,
    formatDate,
    formatDayAndMonth: createDateFormat(DATE_OPTIONS[locale].day),
    formatLongDate: createDateFormat({ weekday: 'long', day: 'numeric', month: 'long' }),
    formatMonth: createDateFormat({ month: 'short' }),
    formatDateTime: (instant) => {
      const { date, time } = getWallClock(instant, timeZone);
      return `${formatDate(date)}, ${time}`;
    },
  };
}
