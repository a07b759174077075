import { formatTaxId, isValidTaxId, normalizePlate } from './identifiers';

test.each([
  '11222333000181',
  ' 11.222.333/0001-81 ',
  '12.abc.345/01de-35',
  'AA345678000A29',
  '123.456.789-09',
])('%j is a valid tax id', (text) => {
  expect(isValidTaxId(text)).toBe(true);
});

test.each([
  '12ABC34501DE36',
  '00000000000000',
  '12345678000190',
  '12345678900',
  '11111111111',
  '1122233300018',
  '',
])('%j is not a valid tax id', (text) => {
  expect(isValidTaxId(text)).toBe(false);
});

test.each([
  ['12ABC34501DE35', '12.ABC.345/01DE-35'],
  ['12345678909', '123.456.789-09'],
])('%s is formatted as %s', (taxId, expected) => {
  expect(formatTaxId(taxId)).toBe(expected);
});

test.each([
  ['ABC1234', 'ABC1C34'],
  ['abc-1034', 'ABC1A34'],
  ['ABC 1934', 'ABC1J34'],
  ['abc1d23', 'ABC1D23'],
  ['ABC12D3', null],
  ['AB12345', null],
])('the plate %j normalizes to %j', (text, expected) => {
  expect(normalizePlate(text)).toBe(expected);
});
