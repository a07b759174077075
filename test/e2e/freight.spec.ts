import { buildInvoiceKey } from '../support/testCompany';
import { expect, test } from './support/AppDriver';
import { createCompany } from './support/onboarding';

test('a new user creates a company and takes one freight from quote to paid', async ({ app, page }) => {
  await test.step('create an account and a company', () => createCompany(app));

  await test.step('quote for a new customer', async () => {
    await app.press(/^Make your first quote/);
    await app.press('Customer');
    await app.press('New customer');
    await app.fill('Name', 'Móveis Aurora');
    await app.fill('Tax ID', '12.345.678/0001-95');
    await app.fill('City', 'Campinas, SP');
    await app.press('Save customer');
    await app.expectText('Customer saved');
    const fields = {
      Origin: 'Campinas, SP',
      Destination: 'Curitiba, PR',
      Distance: '500',
      Weight: '20,000',
      'Cargo value': '100,000',
      Tolls: '120',
      'Rate per km': '4',
      'Rate per tonne': '30',
      'Ad valorem': '0.3',
      Fees: '50',
    };
    for (const [label, text] of Object.entries(fields)) await app.fill(label, text);
    await app.press('Send quote');
    await app.press('Accept');
    await app.expectText('Accept Q-0001?');
    await app.press('Accept');
  });

  await test.step('complete and check the load', async () => {
    await app.press('Open load');
    await app.press('Complete load');
    await app.fill('Volumes', '10');
    await app.fill('Invoice keys', buildInvoiceKey(123));
    await app.press('Save load');
    await app.press('Send to check');
    await app.press('Check now');
    await app.press('Type the key');
    await app.fill('Invoice key', buildInvoiceKey(123));
    await page.keyboard.press('Enter');
    await app.expectText('Invoices · 1 of 1');
    await app.press('Close');
    await app.fill('Volumes counted', '10');
    await app.press('Save OK');
    await app.expectText(/^Synced$/);
    await app.press('Back');
  });

  await test.step('issue the tax document', async () => {
    await app.press('Issue CT-e');
    await app.expectText('CT-e 1 authorized');
  });

  await test.step('run the trip on a new vehicle', async () => {
    await app.press('Assign to trip');
    await app.press('New trip');
    await app.press('Vehicle');
    await app.press('New vehicle');
    await app.fill('Plate', 'RKT4B27');
    await app.fill('Odometer', '50,000');
    await app.fill('Model', 'Volvo VM 290');
    await app.press('Save vehicle');
    await expect(page.getByRole('dialog')).toBeHidden();
    await app.fill('Distance', '500');
    await app.press('Save trip');
    await app.press('Start trip');
    await app.expectText('Start T-0001?');
    await app.press('Start trip');
    await app.press('Deliver');
    await app.press('Confirm delivery');
    await app.press('Close trip');
    await app.expectText('Close T-0001');
    await app.press('Close trip');
    await expect(page.getByRole('dialog')).toBeHidden();
    await app.press('Back');
  });

  await test.step('receive the payment in two parts', async () => {
    await app.press('Open receivable');
    await app.press('Record payment');
    await app.fill('Amount', '1,000');
    await app.press('Save partial payment');
    await expect(page.getByRole('dialog')).toBeHidden();
    await app.press('Record payment');
    await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('2,070.00');
    await app.press('Mark paid');
    await app.expectText(/^Received on/);
  });
});
