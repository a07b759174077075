import { buildInvoiceKey } from '../../../../dev/seed/recordBuilders';
import { formatAccessKey } from '../core';
import { findInvoiceKeyDefect, mergeInvoiceKeys, parseInvoiceKeys } from './invoiceKeys';

const FIRST_KEY = buildInvoiceKey(1);
const SECOND_KEY = buildInvoiceKey(2);
const SHORT_KEY = buildInvoiceKey(3).slice(1);

test.each([
  ['line breaks', `${FIRST_KEY}\r\n\r\n${SECOND_KEY}\n`],
  ['commas and quotes', `"${FIRST_KEY}", "${SECOND_KEY}"`],
  ['semicolons', `${FIRST_KEY};${SECOND_KEY};`],
  ['spaces', `${FIRST_KEY} ${SECOND_KEY}`],
  ['no separator', FIRST_KEY + SECOND_KEY],
  ['groups of four on two lines', `${formatAccessKey(FIRST_KEY)}\n${formatAccessKey(SECOND_KEY)}`],
  ['groups of four on one line', `${formatAccessKey(FIRST_KEY)} ${formatAccessKey(SECOND_KEY)}`],
  ['a line break inside a key', `${FIRST_KEY.slice(0, 24)}\n${FIRST_KEY.slice(24)}\n${SECOND_KEY}`],
  ['labels and XML ids', `Chave de acesso: ${formatAccessKey(FIRST_KEY)}\nNFe${SECOND_KEY}`],
  ['a QR code address', `https://nfe.test/qrcode?p=${FIRST_KEY}|2|1\n${SECOND_KEY}`],
])('parses two keys with %s', (_format, text) => {
  expect(parseInvoiceKeys(text)).toEqual([FIRST_KEY, SECOND_KEY]);
});

test.each([
  ['plain', `${SHORT_KEY} ${FIRST_KEY}`],
  ['grouped', `${formatAccessKey(SHORT_KEY)} ${formatAccessKey(FIRST_KEY)}`],
])('a %s key of 43 digits is kept and does not shift the next key', (_format, text) => {
  expect(parseInvoiceKeys(text)).toEqual([SHORT_KEY, FIRST_KEY]);
});

test('a grouped key of 45 digits is not cut down to 44', () => {
  expect(parseInvoiceKeys(formatAccessKey(`${FIRST_KEY}7`))).toEqual([`${FIRST_KEY}7`]);
});

test('blank text holds no key', () => {
  expect(parseInvoiceKeys(' \n ,; ')).toEqual([]);
});

test('parses 2,000 grouped keys on one line', () => {
  const keys = Array.from({ length: 2_000 }, (_, index) => buildInvoiceKey(index));
  expect(parseInvoiceKeys(keys.map(formatAccessKey).join(' '))).toEqual(keys);
});

test('merging skips repeated keys', () => {
  expect(mergeInvoiceKeys([FIRST_KEY], `${SECOND_KEY}\n${FIRST_KEY}\n${SECOND_KEY}`)).toEqual([
    FIRST_KEY,
    SECOND_KEY,
  ]);
});

test.each([
  [FIRST_KEY, null],
  [SHORT_KEY, 'wrongLength'],
  [`X${SHORT_KEY}`, 'wrongCharacters'],
  [FIRST_KEY.slice(0, -1) + ((Number(FIRST_KEY.at(-1)) + 1) % 10), 'wrongCheckDigit'],
])('the defect of %s is %p', (key, expected) => {
  expect(findInvoiceKeyDefect(key)).toBe(expected);
});
