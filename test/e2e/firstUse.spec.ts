import { TestCompany } from '../support/testCompany';
import { expect, test } from './support/AppDriver';
import { createCompany } from './support/onboarding';

test("first use: an empty company's Home shows zeros and leads to the first quote", async ({ app, page }) => {
  await createCompany(app);
  await expect(page.getByRole('button', { name: /: 0$/ })).toHaveCount(4);
  await expect(page.getByText(/^R\$\s0\.00$/)).toHaveCount(4);

  await app.press(/Set your rates/);
  await app.fill('Rate per km', '4');
  await app.press('Save');
  await app.press(/Add a customer/);
  await app.fill('Name', 'Grãos do Vale');
  await app.fill('Tax ID', '12.345.678/0001-95');
  await app.fill('City', 'Uberaba, MG');
  await app.press('Save customer');
  await app.expectText('Open balance');
  await app.press('Back');
  await app.press(/Make your first quote/);
  await app.press('Customer');
  await app.press(/Grãos do Vale/);
  await app.fill('Origin', 'Uberaba, MG');
  await app.fill('Destination', 'Santos, SP');
  await app.fill('Distance', '1000');
  await app.fill('Weight', '500');
  await app.press('Save draft');
  await app.expectText('Quote Q-0001');
  await app.expectText(/^R\$\s4,000\.00$/);
  await app.press('Back');

  await expect(page.getByRole('button', { name: 'Open quotes: 1' })).toBeVisible();
  await expect(page.getByText('Get ready for your first freight')).toBeHidden();
});

test('first use: a repeat quote takes at most 6 taps from Home', async ({ app }) => {
  const company = await TestCompany.create();
  const customer = await company.add('customers');
  await company.add('quotes', { customerId: customer.id, status: 'sent' });
  await app.signIn(company.manager);

  const tapCount = await app.countTaps(async () => {
    await app.press('Quotes', 'tab');
    await app.press(/Q-0900/);
    await app.press('More actions');
    await app.press(/Duplicate$/);
    await app.press('Send quote');
    await app.expectText('Quote Q-0001');
  });

  expect(tapCount).toBeLessThanOrEqual(6);
  expect(await company.list('quotes')).toMatchObject([{ status: 'sent' }, { status: 'sent' }]);
});

test('first use: a full payment takes at most 4 taps from Home', async ({ app }) => {
  const company = await TestCompany.create();
  const entry = await company.add('financeEntries');
  await app.signIn(company.manager);

  const tapCount = await app.countTaps(async () => {
    await app.press(/^Receivables due or overdue/);
    await app.press(/^Móveis Aurora/);
    await app.press('Record payment');
    await app.press('Mark paid');
    await app.expectText(/^Received on/);
  });

  expect(tapCount).toBeLessThanOrEqual(4);
  expect(await company.read('financeEntries', entry.id)).toMatchObject({ status: 'paid' });
});
