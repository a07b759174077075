import { type Address, removeAccents } from '../core';

/** `text` on one line of printable Latin-1, which is all that the CT-e and MDF-e schemas accept. */
export function toFiscalText(text: string, maxLength = 60): string {
  return text
    .normalize('NFC')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/[\u2018\u2019]/g, "'")
    .replace(/[\u201c\u201d]/g, '"')
    .replace(/[^ -\u00ff]/g, removeAccents)
    .replace(/[^!-~\u00a1-\u00ff]+/g, ' ')
    .trim()
    .slice(0, maxLength)
    .trim();
}

/** The schemas require two characters of a name, street, district or city. */
export function isFiscalName(text: string): boolean {
  return toFiscalText(text).length >= 2;
}

/** The street number and the postcode are optional. */
export function isFiscalAddress({ street, district, cityName, cityCode, state }: Address): boolean {
  return [street, district, cityName].every(isFiscalName) && /^\d{7}$/.test(cityCode) && state !== '';
}
