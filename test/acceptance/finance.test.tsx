import { screen, waitFor } from 'expo-router/testing-library';

import { fillField, pressButton, renderApp } from '../support/renderApp';
import { getRelativeDate, TestCompany } from '../support/testCompany';

async function addUnsettledTrip() {
  const company = await TestCompany.create();
  const aggregate = await company.add('aggregates');
  const trip = await company.add('trips', {
    status: 'closed',
    aggregateId: aggregate.id,
    aggregateName: aggregate.name,
    agreedFreightCents: 500_000,
    advanceCents: 200_000,
  });
  return { company, trip };
}

async function openSettlement() {
  const { company, trip } = await addUnsettledTrip();
  return { company, ...(await renderApp(company.manager, `/finance/settlement/${trip.id}`)) };
}

async function addDeduction(description: string, amount: string) {
  await pressButton('Add deduction');
  await fillField('Deduction 1', description);
  await fillField('Amount', amount);
}

test('acceptance 8: a payment of 400 leaves a late receivable partial and overdue, and 600 more pays it', async () => {
  const company = await TestCompany.create();
  const entry = await company.add('financeEntries', { amountCents: 100_000, dueDate: getRelativeDate(-1) });
  await renderApp(company.manager, `/finance/${entry.id}`);

  await pressButton('Record payment');
  await fillField('Amount', '400');
  await pressButton('Save partial payment');
  await screen.findByText('Payment of R$ 400.00 recorded');
  expect(await screen.findByText('Partial')).toBeOnTheScreen();
  expect(screen.getByText('Overdue')).toBeOnTheScreen();

  await pressButton('Record payment');
  await fillField('Amount', '600');
  await pressButton('Mark paid');
  await screen.findByText('Payment of R$ 600.00 recorded');
  expect(await screen.findByText('Paid')).toBeOnTheScreen();
  expect(screen.queryByText('Overdue')).toBeNull();
  expect(await company.read('financeEntries', entry.id)).toMatchObject({
    status: 'paid',
    paidCents: 100_000,
  });
});

test('acceptance 9: freight 5,000 less advance 2,000 and deductions 300 creates a payable of 2,700', async () => {
  const { company } = await openSettlement();
  await addDeduction('Diesel', '300');

  await pressButton('Pay aggregate');

  await screen.findByText('Payable of R$ 2,700.00 created');
  expect(await company.list('financeEntries')).toMatchObject([
    { kind: 'payable', status: 'open', amountCents: 270_000, partyName: 'Paulo Teixeira' },
  ]);
});

test('a negative balance blocks the aggregate’s payment', async () => {
  const { company } = await openSettlement();
  await addDeduction('Damage', '3,000.01');

  await pressButton('Pay aggregate');

  await screen.findByText(/exceed the freight/);
  expect(await company.list('financeEntries')).toEqual([]);
});

test('the settlement warns of the live payables that were entered by hand for its aggregate', async () => {
  const { company, trip } = await addUnsettledTrip();
  const { aggregateId } = trip;
  for (const fields of [
    { aggregateId, category: 'other', amountCents: 30_000 },
    { category: 'aggregate', amountCents: 5_000 },
    { category: 'tolls' },
    { aggregateId, source: 'advance' },
    { aggregateId, status: 'cancelled' },
    { aggregateId, tripId: null },
  ])
    await company.add('financeEntries', { kind: 'payable', tripId: trip.id, ...fields });

  await renderApp(company.manager, `/finance/settlement/${trip.id}`);

  expect(await screen.findByText(/^R\$\s350\.00 was also entered by hand/)).toBeOnTheScreen();
});

test('the entry form warns of a trip’s payable once its party is an aggregate', async () => {
  const warning = /^The trip creates the payables for its advance and balance/;
  const { company, trip } = await addUnsettledTrip();
  await renderApp(company.manager, `/finance/new?kind=payable&tripId=${trip.id}`);
  await screen.findByText(/T-0900/);
  expect(screen.queryByText(warning)).toBeNull();

  await pressButton('Aggregate', 'tab');

  expect(await screen.findByText(warning)).toBeOnTheScreen();
});

test('the receipt itemizes deductions and withholdings, with users’ text escaped', async () => {
  const { documents } = await openSettlement();
  await addDeduction('<i>Diesel</i>', '300');
  await pressButton('Withhold INSS, SEST and SENAT', 'switch');
  await pressButton('Pay aggregate');

  await pressButton('Share receipt');

  await waitFor(() => expect(documents.sharedFiles).toMatchObject([{ fileName: 'settlement-T-0900.pdf' }]));
  expect(documents.sharedFiles[0].content).toMatch(
    /&lt;i&gt;Diesel&lt;\/i&gt;.*-R\$\s300\.00.*INSS, SEST, SENAT.*-R\$\s135\.00.*R\$\s2,565\.00/s,
  );
});

test('paying more than the balance asks first', async () => {
  const company = await TestCompany.create();
  const entry = await company.add('financeEntries');
  await renderApp(company.manager, `/finance/${entry.id}`);
  await pressButton('Record payment');
  await fillField('Amount', '1,050');
  await pressButton('Mark paid');
  await screen.findByText('The open balance is R$ 1,000.00. This payment is R$ 50.00 above it.');
  expect(await company.list('payments')).toEqual([]);

  await pressButton('Record anyway');

  expect(await screen.findByText('Paid above the amount')).toBeOnTheScreen();
});

test('a reminder goes to the share sheet with the Pix code for the overdue total', async () => {
  const company = await TestCompany.create({ pixKey: { kind: 'cnpj', value: '11222333000181' } });
  for (const dayOffset of [-9, -2, 5])
    await company.add('financeEntries', { dueDate: getRelativeDate(dayOffset) });
  const { documents } = await renderApp(company.manager, '/finance/collection');
  await pressButton(/2 entries · not reminded/);
  await pressButton('Remind');

  await pressButton('Share');

  await waitFor(() => expect(documents.sharedTexts).toHaveLength(1));
  expect(documents.sharedTexts[0]).toMatch(/Total: R\$\s2,000\.00.*000201.*54072000\.00/s);
});

test('a receivable entered as a load’s freight takes its customer and charge, and bills it', async () => {
  const company = await TestCompany.create();
  const { id: customerId } = await company.add('customers');
  const load = await company.add('loads', { customerId });
  await company.add('loadCharges', { id: load.id, amountCents: 307_000 });
  await renderApp(company.manager, '/finance/new');
  await pressButton(/^Load/);
  await pressButton(/L-0900/);
  await screen.findByText('This load’s freight of R$ 3,070.00 is not billed yet.');
  await pressButton(/^What it bills/);
  await pressButton(/The load’s freight/);

  await pressButton('Save entry');

  await screen.findByText('Entry saved');
  const entries = await company.list('financeEntries');
  expect(entries).toMatchObject([{ source: 'load', customerId, amountCents: 307_000 }]);
  expect((await company.read('loadCharges', load.id)).receivableId).toBe(entries[0].id);
});
