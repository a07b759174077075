import { createFormatter } from './format';
import { html } from './html';
import { normalizeSearchText } from './text';

test.each([
  ['en', 'R$\u00a03,070.00'],
  ['pt-BR', 'R$\u00a03.070,00'],
])('money follows the locale %s', (locale, expected) => {
  expect(createFormatter(locale, 'UTC').formatMoney(307_000)).toBe(expected);
});

test("an instant is shown in the formatter's time zone", () => {
  expect(createFormatter('pt-BR', 'America/Sao_Paulo').formatDateTime('2027-01-12T01:30:00Z')).toBe(
    '11/01/2027, 22:30',
  );
});

test('the html tag escapes text and keeps nested markup', () => {
  expect(html`<p>${['<b>"A & B"', html`<br />`]}</p>`.markup).toBe(
    '<p>&lt;b&gt;&quot;A &amp; B&quot;<br /></p>',
  );
});

test('search text has no case, accents or punctuation', () => {
  expect(normalizeSearchText('  MÓVEIS São-João,  11.222/01 ')).toBe('moveis saojoao 1122201');
});
