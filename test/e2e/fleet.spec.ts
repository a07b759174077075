import { TestCompany } from '../support/testCompany';
import { expect, test } from './support/AppDriver';

test('a vehicle goes from new to due, serviced, and voided back to due', async ({ app }) => {
  const company = await TestCompany.create();
  await app.signIn(await company.addUser('fleet'));
  await app.press('Fleet', 'tab');
  await app.press('Add vehicle');
  await app.fill('Plate', 'abc-1234');
  await app.fill('Odometer', '60,100');
  await app.fill('Model', 'Scania P 320');
  await app.press('Save vehicle');

  await app.press('Add plan');
  await app.fill('Distance interval', '10,000');
  await app.fill('Last done at', '50,000');
  await app.press('Save plan');
  await app.expectText('Oil change is due');

  await app.press('Log service');
  await app.fill('Cost', '1,450');
  await app.press('Save service');
  await app.expectText('in 10,000 km');

  await app.press(/Oil change.*1,450\.00/);
  await app.press('More actions');
  await app.press('Void service');
  await app.expectText('Void this service?');
  await app.press('Void service');
  await app.expectText('Service voided');
  await app.press('Back');
  await app.expectText('Oil change is due');
  expect(await company.list('financeEntries')).toMatchObject([{ amountCents: 145_000, status: 'cancelled' }]);
});

test('an unfinished service survives a restart until it is discarded', async ({ app, page }) => {
  const company = await TestCompany.create();
  const vehicle = await company.add('vehicles');
  const supplierField = page.getByRole('textbox', { name: 'Supplier' });
  await app.signIn(company.manager);
  await app.open(`/vehicles/${vehicle.id}`);
  await app.press('Refuel');
  await supplierField.fill('Posto Rota Sul');
  // The preview saves its databases shortly after a write.
  await page.waitForTimeout(1_500);

  await page.goto('/');
  await page.getByTestId('tab-bar').waitFor();
  await app.open(`/vehicles/${vehicle.id}`);
  await app.press('Refuel');
  await expect(supplierField).toHaveValue('Posto Rota Sul');

  await app.press('Back');
  await app.press('Discard');
  await app.press('Refuel');
  await expect(supplierField).toHaveValue('');
});
