import { TestCompany } from '../support/testCompany';
import { expect, test } from './support/AppDriver';

test('the session survives a restart', async ({ app, page }) => {
  await app.signIn((await TestCompany.create()).manager);
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Finance' })).toBeVisible();
});

test('the offline banner appears without a network', async ({ app, context }) => {
  await app.signIn((await TestCompany.create()).manager);
  await context.setOffline(true);
  await app.expectText('Offline. Showing saved data.');
});
