import { serializeCsv, serializeCsvRows } from '.';

test('a file starts with a byte order mark', () => {
  expect(serializeCsv([['Móveis']], 'en')).toBe('\ufeffMóveis');
});

test.each([
  ['en', 'Aurora,1234.5,\r\nVale,-0.07,3'],
  ['pt-BR', 'Aurora;1234,5;\r\nVale;-0,07;3'],
] as const)(
  '%s uses the separators that Excel expects, and keeps a negative number numeric',
  (locale, expected) => {
    expect(
      serializeCsvRows(
        [
          ['Aurora', 1234.5, null],
          ['Vale', -0.07, 3],
        ],
        locale,
      ),
    ).toBe(expected);
  },
);

test.each(['=1+1', '+55 11', '-2+3', '@SUM(A1)', '\t=1', ' =1', '=1\n+2'])('%j stays text', (text) => {
  expect(serializeCsvRows([[text]], 'en')).toBe(`"'${text}"`);
});

test('a delimiter or quote in a cell is quoted', () => {
  expect(serializeCsvRows([['A; "B"']], 'pt-BR')).toBe('"A; ""B"""');
});
