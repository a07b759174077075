import fc from 'fast-check';

import { convertReaisToCents, parseDecimal, sumNumbers } from './decimal';
import { createFormatter } from './format';

describe.each(['en', 'pt-BR'])('parseDecimal in %s', (locale) => {
  test.each([
    ['1.234,56', 1234.56],
    ['1,234.56', 1234.56],
    ['R$ 1.234,56', 1234.56],
    ['R$\u00a01.234,56 ', 1234.56],
    ['1 234,56', 1234.56],
    ['12,5', 12.5],
    ['0.3', 0.3],
    ['0,300', 0.3],
    ['0.300', 0.3],
    [',5', 0.5],
    ['1.000.000', 1_000_000],
    ['1,000,000', 1_000_000],
    ['-R$ 5,00', -5],
  ])('reads %j as %d', (text, expected) => {
    expect(parseDecimal(text, locale)).toBe(expected);
  });

  test.each(['', ' ', 'abc', '12abc', '1e3', '1,2,3', '1.23.4', '12 5', '.', '--5', 'R$'])(
    'refuses %j',
    (text) => {
      expect(parseDecimal(text, locale)).toBeNull();
    },
  );

  test('reads back every formatted amount', () => {
    const { formatMoney } = createFormatter(locale, 'UTC');
    const readsBack = (cents) => convertReaisToCents(parseDecimal(formatMoney(cents), locale)) === cents;
    fc.assert(fc.property(fc.integer({ min: 0, max: 100_000_000_000 }), readsBack), { seed: 1 });
  });
});

test.each([
  ['20.000', 'pt-BR', 20_000],
  ['20.000', 'en', 20],
  ['20,000', 'pt-BR', 20],
  ['20,000', 'en', 20_000],
])('the ambiguous %j follows the locale %s', (text, locale, expected) => {
  expect(parseDecimal(text, locale)).toBe(expected);
});

test('convertReaisToCents rounds half up in decimal', () => {
  expect(convertReaisToCents(1.005)).toBe(101);
});

test('sumNumbers has no binary rounding error', () => {
  expect(sumNumbers([0.1, 0.2])).toBe(0.3);
});
