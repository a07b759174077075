import { formatAccessKey } from '@eixo/domain';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { fillField, pressButton, renderApp } from '../support/renderApp';
import { buildInvoiceKey, getRelativeDate, TestCompany } from '../support/testCompany';
import { waitUntil } from '../support/waitUntil';

async function createCompanyWithQuote(overrides = {}) {
  const company = await TestCompany.create();
  const customer = await company.add('customers');
  const quote = await company.add('quotes', { customerId: customer.id, ...overrides });
  return { company, customer, quote };
}

afterEach(() => jest.restoreAllMocks());

test('acceptance 1: the freight of the reference quote is 3,070.00', async () => {
  const company = await TestCompany.create();
  await renderApp(company.manager, '/quotes/new');
  await pressButton('Customer');
  await pressButton('New customer');
  await fillField('Name', 'Móveis Aurora');
  await fillField('Tax ID', '12.345.678/0001-95');
  await fillField('City', 'Campinas, SP');
  await pressButton('Save customer');
  await screen.findByLabelText('Customer: Móveis Aurora');

  await fillField('Origin', 'Campinas, SP');
  await fillField('Destination', 'Curitiba, PR');
  await fillField('Distance', '500');
  await fillField('Rate per km', '4.00');
  await fillField('Weight', '20,000');
  await fillField('Rate per tonne', '30');
  await fillField('Tolls', '120');
  await fillField('Cargo value', '100,000');
  await fillField('Ad valorem', '0.3');
  await fillField('Fees', '50');

  expect(screen.getByText('R$ 3,070.00')).toBeOnTheScreen();
  await pressButton('Send quote');
  await screen.findByText('Waiting for the answer');
  expect(await company.list('quotes')).toMatchObject([{ status: 'sent', totalCents: 307_000 }]);
});

test('acceptance 2: accepting a sent quote creates a draft load with its customer and weight', async () => {
  const { company, customer, quote } = await createCompanyWithQuote({ status: 'sent' });
  await renderApp(company.manager, `/quotes/${quote.id}`);

  await pressButton('Accept');
  await screen.findByText('Accept Q-0900?');
  await pressButton('Accept');

  expect(await screen.findByText('Accepted')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /L-0001 · Móveis Aurora/ })).toHaveTextContent(
    /20\st.*Draft/,
  );
  expect(await company.list('loads')).toMatchObject([
    { status: 'draft', customerId: customer.id, weightKg: 20_000 },
  ]);
});

test('a quote is repeated in four taps from Home', async () => {
  const { company } = await createCompanyWithQuote({ status: 'rejected', validUntil: getRelativeDate(-30) });
  await renderApp(company.manager);

  await pressButton('Quotes', 'tab');
  await pressButton(/Q-0900/);
  await pressButton('Duplicate');
  await pressButton('Send quote');

  await screen.findByText('Quote Q-0001');
  expect(await company.list('quotes')).toContainEqual(
    expect.objectContaining({
      number: 1,
      status: 'sent',
      totalCents: 307_000,
      validUntil: getRelativeDate(7),
    }),
  );
});

test('the list shows a lapsed quote as expired and has the server store that', async () => {
  const { company, quote } = await createCompanyWithQuote({ validUntil: getRelativeDate(-1) });
  await renderApp(company.manager, '/quotes');

  expect(await screen.findByRole('button', { name: /Q-0900/ })).toHaveTextContent(/Expired/);
  await waitUntil(async () => (await company.read('quotes', quote.id)).status === 'expired');
});

test('a quote is shared as a PDF while offline', async () => {
  const { company, quote } = await createCompanyWithQuote();
  const { connectivity, documents } = await renderApp(company.manager, `/quotes/${quote.id}`);
  act(() => connectivity.setOnline(false));

  await pressButton('Share PDF');

  await waitFor(() =>
    expect(documents.sharedFiles).toMatchObject([
      { fileName: 'Q-0900.pdf', content: expect.stringContaining('3,070.00') },
    ]),
  );
});

test('a keystroke in the quote form renders only its field and the totals', async () => {
  const renderText = jest.spyOn(jest.requireActual('@/shared/ui/Text'), 'Text');
  const countRenders = (text: string) =>
    renderText.mock.calls.filter(([props]) => props.children === text).length;
  await renderApp((await TestCompany.create()).manager, '/quotes/new');
  await fillField('Distance', '50');
  renderText.mockClear();

  fireEvent.changeText(screen.getByLabelText('Distance'), '500');

  const renderedTexts = ['Distance', 'Total freight', 'Tolls and fees'];
  const untouchedTexts = [
    'New quote',
    'Customer',
    'Origin',
    'Weight',
    'Rate per km',
    'Valid until',
    'Send quote',
  ];
  expect(renderedTexts.map(countRenders)).toEqual([1, 1, 1]);
  expect(untouchedTexts.filter((text) => countRenders(text) > 0)).toEqual([]);
});

test('the load form marks a short key and a key on another load, and saves both', async () => {
  const company = await TestCompany.create();
  const usedKey = buildInvoiceKey(1);
  const shortKey = buildInvoiceKey(2).slice(1);
  await company.add('loads', { invoiceKeys: [usedKey] });
  const { documents } = await renderApp(company.manager, '/loads/new');
  documents.clipboardText = `${formatAccessKey(usedKey)}\n${shortKey}`;

  await pressButton('Paste');

  expect(await screen.findByText('43 digits instead of 44')).toBeOnTheScreen();
  expect(await screen.findByText('Invoice 1 · Also on L-0900')).toBeOnTheScreen();
  await pressButton('Save load');
  await screen.findByText('Load L-0001');
  expect(await company.list('loads')).toContainEqual(
    expect.objectContaining({ status: 'draft', invoiceKeys: [usedKey, shortKey] }),
  );
});
