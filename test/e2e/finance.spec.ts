import { getRelativeDate, TestCompany } from '../support/testCompany';
import { expect, test } from './support/AppDriver';

test('finance: a receivable is paid in four taps from Home', async ({ app }) => {
  const company = await TestCompany.create();
  await company.add('financeEntries');
  await app.signIn(company.manager);

  await app.press('Finance', 'tab');
  await app.press(/^Móveis Aurora.*Due today/);
  await app.press('Record payment');
  await app.press('Mark paid');

  await app.expectText(/^Received on/);
});

test('finance: overdue instalments are entered, reminded by e-mail and paid by one transfer', async ({
  app,
}) => {
  const company = await TestCompany.create();
  await company.add('customers', { email: 'contas@aurora.test' });
  await app.signIn(company.manager);
  await app.press('Finance', 'tab');

  await app.press('New entry');
  await app.press('Customer');
  await app.press(/Móveis Aurora/);
  await app.fill('Amount', '1000');
  await app.pickDate('Due date', getRelativeDate(-40));
  await app.fill('Monthly instalments', '3');
  await app.press('Save entry');
  await app.expectText('3 instalments saved');
  await app.press('Back');

  await app.press('Collection');
  await app.press(/Móveis Aurora.*2 entries/);
  await app.press('Remind');
  await app.press('Send e-mail');
  await app.expectText('Reminder sent by e-mail');

  await app.press('Record payment');
  await app.press('Record transfer');
  await app.expectText('This customer has no overdue receivables.');
  const entries = await company.list('financeEntries');
  expect(entries.map(({ paidCents }) => paidCents).sort()).toEqual([0, 33_333, 33_334]);
});

test('finance: a mistaken payment is reversed and its entry cancelled', async ({ app }) => {
  const company = await TestCompany.create();
  const entry = await company.add('financeEntries', { source: 'load' });
  await app.signIn(company.manager);
  await app.open(`/finance/${entry.id}`);
  await app.press('Record payment');
  await app.press('Mark paid');

  await app.press(/^Reverse R\$/);
  await app.press('Reverse payment');
  await app.expectText('Payment reversed');
  await app.press('More actions');
  await app.press('Cancel entry');
  await app.expectText('Cancel this entry?');
  await app.press('Cancel entry');

  await app.expectText('Kept for history only');
});

test('finance: a debt is noted, marked as reminded and written off', async ({ app }) => {
  const company = await TestCompany.create();
  const entry = await company.add('financeEntries', { dueDate: getRelativeDate(-90) });
  await app.signIn(company.manager);
  await app.open(`/finance/${entry.id}`);

  await app.press('Add note');
  await app.fill('Note', 'No answer by phone');
  await app.press('Save note');
  await app.expectText(/^Marina Alves ·/);
  await app.press('Remind');
  await app.press('Mark reminder sent');
  await app.expectText('Last reminder');
  await app.press('More actions');
  await app.press('Write off the balance');
  await app.fill('Reason', 'Customer closed down');
  await app.press('Write off');

  await app.expectText('Closed without payment');
});

test('finance: an undone settlement can be corrected', async ({ app }) => {
  const company = await TestCompany.create();
  const { id: aggregateId, name: aggregateName } = await company.add('aggregates');
  const trip = await company.add('trips', {
    status: 'closed',
    aggregateId,
    aggregateName,
    agreedFreightCents: 500_000,
  });
  await app.signIn(company.manager);
  await app.open(`/finance/settlement/${trip.id}`);
  await app.press('Pay aggregate');

  await app.press('More actions');
  await app.press('Undo settlement');
  await app.expectText('Undo this settlement?');
  await app.press('Undo settlement');
  await app.press('Withhold INSS, SEST and SENAT', 'switch');
  await app.fill('Agreed freight', '6000');
  await app.press('Pay aggregate');

  await app.expectText(/Payable of R\$\s5,838\.00 created/);
});
