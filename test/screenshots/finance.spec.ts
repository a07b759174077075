import { captureScreens } from './captureScreens';

captureScreens('finance lists and entries', 'manager', async ({ app, demo, texts, capture }) => {
  const { common, finance } = texts;
  const { entries } = demo.examples;
  await capture('finance-receivables', '/finance');
  await app.press(finance.filters.paid, 'tab');
  await capture('finance-paid');
  await app.press(new RegExp(`^${finance.summary.paid.receivable}`));
  await capture('finance-paid-period');
  await app.press(common.actions.close);
  await capture('finance-payables', '/finance?kind=payable&filter=open');

  await capture('entry-payable', `/finance/${entries.payable.id}`);
  await capture('entry-detail', `/finance/${entries.partial.id}`);
  await app.press(finance.payment.title);
  await capture('entry-payment');
  await app.press(common.actions.close);
  await app.press(common.actions.more);
  await capture('entry-actions');
  await app.press(finance.writeOff.title);
  await capture('entry-write-off');
  await app.press(common.actions.close);
  await app.press(finance.notes.add);
  await capture('entry-note');
  await app.press(common.actions.close);
  await capture('entry-detail-end');

  await app.open('/finance/new?kind=payable');
  await app.fill(finance.fields.amount, '1000');
  await app.fill(finance.fields.instalments, '3');
  await capture('entry-form');
});

captureScreens('finance links and history', 'manager', async ({ app, demo, texts, capture }) => {
  const { common, finance } = texts;
  const { financeEntries } = demo.records;
  const paidEntry = financeEntries.findLast(({ status, source }) => status === 'paid' && source === 'load');
  await capture('finance-cancelled', '/finance?filter=cancelled');
  await capture('entry-paid', `/finance/${paidEntry.id}`);
  await app.press(new RegExp(`^${finance.history.reverse} `));
  await capture('entry-reversal');
  await app.press(common.actions.close);
  await capture('entry-edit-automatic', `/finance/${paidEntry.id}/edit`);

  await app.open(`/finance/${demo.examples.entries.partial.id}`);
  await app.press(finance.payment.title);
  await app.fill(finance.fields.amount, '999999');
  await app.press(finance.payment.markPaid);
  await app.expectText(finance.overpayment.title);
  await capture('entry-overpayment');
});

captureScreens('finance load billing', 'manager', async ({ app, texts: { finance }, capture }) => {
  await app.open('/finance/new');
  await app.press(new RegExp(`^${finance.fields.load}`));
  await app.page.getByRole('button', { name: /L-\d+/ }).first().click();
  await app.press(finance.form.save);
  await app
    .findText(finance.loadPurposes.label)
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await capture('entry-form-load');
  await app.press(new RegExp(`^${finance.loadPurposes.label}`));
  await capture('entry-load-purpose');
});

captureScreens('finance collection', 'manager', async ({ app, demo, texts, capture }) => {
  const { common, finance } = texts;
  await capture('collection', '/finance/collection');
  await capture('collection-debtor', `/finance/collection/${demo.examples.entries.partial.customerId}`);
  await app.press(finance.reminder.action);
  await capture('collection-reminder');
  await app.press(common.actions.close);
  await app.press(finance.payment.title);
  await capture('finance-transfer');
});

captureScreens('finance settlement', 'manager', async ({ app, demo, texts, capture }) => {
  const { finance } = texts;
  const settledTrip = demo.records.trips.findLast((trip) => trip.settlement);
  await capture('settlement-receipt', `/finance/settlement/${settledTrip.id}`);
  await app.open(`/trips/${settledTrip.id}`);
  await app.findText(finance.trip.margin).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await capture('trip-result');

  await app.open(`/finance/settlement/${demo.examples.trips.unsettled.id}`);
  await app.press(finance.settlement.addDeduction);
  await app.fill(finance.settlement.deduction.replace('{{number}}', '1'), 'Diesel');
  await app.fill(finance.fields.amount, '300');
  await app.press(finance.settlement.withhold, 'switch');
  await capture('settlement-form');
});

captureScreens('finance empty', 'emptyCompany', async ({ capture }) => {
  await capture('finance-empty', '/finance');
  await capture('collection-empty', '/finance/collection');
});
