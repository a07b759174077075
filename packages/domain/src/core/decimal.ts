import Big from 'big.js';

import type { Locale } from './text';

const NUMBER_FORMATS = {
  en: { pattern: /^(?:[1-9]\d{0,2}(?:,\d{3})+|\d*)(?:\.\d*)?$/, group: ',', decimal: '.' },
  'pt-BR': { pattern: /^(?:[1-9]\d{0,2}(?:\.\d{3})+|\d*)(?:,\d*)?$/, group: '.', decimal: ',' },
} as const;

/**
 * Parses a typed number in either language's format. `locale` decides only text that is valid in both,
 * such as `20.000`. Returns `null` for text that is not a number.
 */
export function parseDecimal(text: string, locale: Locale): number | null {
  const match = /^(-?)(?:R\$)?(-?)([\d.,]*\d[\d.,]*)$/i.exec(removeNumberSpacing(text));
  if (!match) return null;
  const [, outerSign, innerSign, digits = ''] = match;
  if (outerSign && innerSign) return null;

  const format = [NUMBER_FORMATS[locale], ...Object.values(NUMBER_FORMATS)].find(({ pattern }) =>
    pattern.test(digits),
  );
  if (!format) return null;
  const magnitude = Number(digits.split(format.group).join('').replace(format.decimal, '.'));
  if (!Number.isFinite(magnitude)) return null;
  return (outerSign || innerSign) && magnitude !== 0 ? -magnitude : magnitude;
}

/** Removes spaces around the currency symbol and between thousands, but keeps `12 5` invalid. */
function removeNumberSpacing(text: string): string {
  return text
    .trim()
    .replace(/([$-])\s+/g, '$1')
    .replace(/(\d)\s(?=\d{3}(?!\d))/g, '$1');
}

/** Rounds an amount in cents half up to an integer. */
export function roundCents(cents: Big): number {
  return cents.round(0, Big.roundHalfUp).toNumber();
}

export function convertReaisToCents(reais: number | string): number {
  return roundCents(new Big(reais).times(100));
}

export function sumNumbers(values: readonly number[]): number {
  return values.reduce((sum, value) => sum.plus(value), new Big(0)).toNumber();
}
