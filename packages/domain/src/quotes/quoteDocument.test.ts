import { buildRecord } from '../../../../dev/seed/recordBuilders';
import { renderQuoteDocument } from './quoteDocument';

const company = buildRecord('companies', 'company');

test('states the company, the price and the validity in the chosen language', () => {
  const quote = buildRecord('quotes', 'company', { validUntil: '2027-01-18' });
  const { subject, text, html } = renderQuoteDocument(quote, company, null, 'pt-BR');
  expect(subject).toBe('Cotação de frete Q-0900 · Serra Azul Cargas');
  expect(text).toContain('Válida até: 18/01/2027');
  expect(text).toContain('Total do frete: R$\u00a03.070,00');
  expect(html.markup).toContain('11.222.333/0001-81');
});

test('leaves out a price line of zero', () => {
  const quote = buildRecord('quotes', 'company', { tollsCents: 0 });
  expect(renderQuoteDocument(quote, company, null, 'en').text).not.toContain('Tolls');
});

test('markup in a name stays text', () => {
  const quote = buildRecord('quotes', 'company', { customerName: '<b>A & B</b>' });
  expect(renderQuoteDocument(quote, company, null, 'en').html.markup).toContain(
    '&lt;b&gt;A &amp; B&lt;/b&gt;',
  );
});

test.each([
  ['normal', 10.4, true],
  ['simplesRegular', 10.4, true],
  ['simples', 10.4, false],
  ['normal', null, false],
] as const)(
  'under %s with a CBS of %s, saying that IBS and CBS are added is %s',
  (taxRegime, cbsPct, isStated) => {
    const settings = buildRecord('fiscalSettings', 'company', { taxRegime, cbsPct });
    const { text, html } = renderQuoteDocument(buildRecord('quotes', 'company'), company, settings, 'en');
    expect([text, html.markup].map((content) => content.includes('IBS and CBS'))).toEqual([
      isStated,
      isStated,
    ]);
  },
);
