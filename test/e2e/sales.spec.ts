import { buildInvoiceKey, TestCompany } from '../support/testCompany';
import { expect, test } from './support/AppDriver';

test('a quote is e-mailed and accepted, and its load is completed, billed and cancelled', async ({ app }) => {
  const company = await TestCompany.create();
  const customer = await company.add('customers', { email: 'compras@aurora.test' });
  await app.signIn(company.manager);

  await app.open(`/quotes/new?customerId=${customer.id}`);
  await app.fill('Origin', 'Campinas, SP');
  await app.fill('Destination', 'Curitiba, PR');
  await app.fill('Distance', '500');
  await app.fill('Weight', '20,000');
  await app.fill('Rate per km', '4');
  await app.expectText(/Below the ANTT minimum of R\$\s3,547.86/);
  await app.press('Save as company rates', 'switch');
  await app.press('Save draft');
  await app.press('E-mail');
  await app.press('Send e-mail');
  await app.expectText('Waiting for the answer');
  await app.press('Accept');
  await app.expectText('Accept Q-0001?');
  await app.press('Accept');
  await app.press('Open load');

  await app.press('Complete load');
  await app.fill('Volumes', '10');
  await app.press(/Sender, recipient and NCM/);
  await app.press('Same as customer');
  await app.press('Save load');
  await app.press('Send to check');
  await app.expectText('Waiting for the dock check');
  await app.press('Bill now');
  await app.expectText('Bill L-0001 now?');
  await app.press('Bill now');
  await app.expectText('Receivable created');
  await app.press('More actions');
  await app.press('Cancel load');
  await app.expectText('Cancel L-0001?');
  await app.press('Cancel load');
  await app.expectText('This load was cancelled');

  expect(await company.list('loads')).toMatchObject([
    { volumeCount: 10, recipient: { taxId: customer.taxId } },
  ]);
  expect(await company.list('financeEntries')).toMatchObject([{ amountCents: 200_000, status: 'cancelled' }]);
  expect(await company.list('companyRates')).toMatchObject([{ ratePerKm: 4 }]);
});

test('a load takes 2,000 pasted keys and refuses one more', async ({ app, page }) => {
  const company = await TestCompany.create();
  const keys = Array.from({ length: 2_000 }, (_, index) => buildInvoiceKey(index + 1));
  await app.signIn(company.manager);
  await app.open('/loads/new');

  await page.evaluate((text) => navigator.clipboard.writeText(text), keys.join('\n'));
  await page.getByRole('textbox', { name: 'Invoice keys' }).press('ControlOrMeta+V');
  await app.expectText('Invoices · 2,000');
  await app.fill('Invoice keys', buildInvoiceKey(2_001));
  await app.expectText('A load takes at most 2,000 invoice keys.');
  await app.fill('Invoice keys', '');
  await app.press('Save load');
  await app.expectText('Load L-0001');

  await app.press(/See all 2,000/);
  await app.fill('Search', buildInvoiceKey(1_999));
  await app.expectText('Invoice 1999');
});
