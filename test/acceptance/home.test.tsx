import { act, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { CACHED_COLLECTIONS } from '@/shared/database';

import { recordedQueries } from '../support/indexCheck';
import { fillField, pressButton, renderApp } from '../support/renderApp';
import { buildInvoiceKey, getRelativeDate, TestCompany } from '../support/testCompany';
import { createTestPhone } from '../support/testPhone';
import { waitUntil } from '../support/waitUntil';

test("a tile's count follows a colleague's change", async () => {
  const company = await TestCompany.create();
  await renderApp(company.manager);
  await screen.findByRole('button', { name: 'Open quotes: 0' });

  await company.add('quotes');

  expect(await screen.findByRole('button', { name: 'Open quotes: 1' })).toBeOnTheScreen();
});

test('the counts roll over when the app returns to the foreground on the next day', async () => {
  const company = await TestCompany.create();
  await company.add('quotes', { validUntil: getRelativeDate() });
  const phone = createTestPhone();
  await renderApp(company.manager, undefined, phone);
  await screen.findByRole('button', { name: 'Open quotes: 1' });

  phone.clock.now = () => new Date(Date.now() + 86_400_000);
  act(() =>
    AppState.addEventListener.mock.calls.forEach(
      ([event, listener]) => event === 'change' && listener('active'),
    ),
  );

  expect(await screen.findByRole('button', { name: 'Open quotes: 0' })).toBeOnTheScreen();
});

test('the search finds a load by its invoice key while offline', async () => {
  const company = await TestCompany.create();
  await company.add('loads', { number: 42, invoiceKeys: [buildInvoiceKey(77)] });
  const { connectivity } = await renderApp(company.manager);
  connectivity.setOnline(false);

  await pressButton('Search');
  await screen.findByText('Find anything, even offline');
  await fillField('Search', buildInvoiceKey(77));

  expect(await screen.findByText(/L-0042/)).toBeOnTheScreen();
});

test('a changed record renders only its own row of a list', async () => {
  const renderText = jest.spyOn(jest.requireActual('@/shared/ui/Text'), 'Text');
  const company = await TestCompany.create();
  await company.add('quotes', { number: 1, origin: 'Santos, SP' });
  const quote = await company.add('quotes', { number: 2 });
  await renderApp(company.manager);
  await pressButton('Quotes', 'tab');
  await screen.findByText('Santos, SP');
  renderText.mockClear();

  await company.add('quotes', { ...quote, origin: 'Betim, MG' });
  await screen.findByText('Betim, MG');

  expect(renderText.mock.calls.map(([{ children }]) => children)).not.toContain('Santos, SP');
});

test('switching tabs sends no query', async () => {
  const company = await TestCompany.create();
  await renderApp(company.manager);
  const quote = await company.add('quotes');
  await screen.findByRole('button', { name: 'Open quotes: 1' });
  // Each collection's changes are first paged through, with a limit, and then listened for, without one.
  await waitUntil(() => recordedQueries.filter((query) => !query.limit).length >= CACHED_COLLECTIONS.length);
  await waitUntil(() => screen.queryByText(/^Loading history/) === null);
  const queryCount = recordedQueries.length;

  for (const tab of ['Trips', 'Conference', 'Finance', 'Fleet', 'Quotes']) await pressButton(tab, 'tab');
  await screen.findByText(quote.origin);

  expect(recordedQueries).toHaveLength(queryCount);
});
