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
