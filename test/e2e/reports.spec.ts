import { addCalendarMonths } from '@eixo/domain';

import { getRelativeDate, TestCompany } from '../support/testCompany';
import { expect, test } from './support/AppDriver';

test('a tapped bar shows its month, and its figure opens the records behind it', async ({ app, page }) => {
  const company = await TestCompany.create();
  await company.add('financeEntries', { partyName: 'Papel Norte', amountCents: 150_000 });
  await company.add('financeEntries', { amountCents: 70_000, dueDate: getRelativeDate(-45) });
  await app.signIn(company.manager);
  await app.open('/reports');
  await app.expectText('R$ 2,200.00');

  // The chart's own touch layer covers the bars.
  await page.getByTestId('bar-revenueCents-5').click({ force: true });
  await app.press(/^Revenue: R\$\s1,500\.00$/);

  await app.expectText('1 record');
  await app.press(/Papel Norte/);
  await expect(page).toHaveURL(/\/finance\//);
});

test('a month with only a reversal has a bar below the axis', async ({ app, page }) => {
  const company = await TestCompany.create();
  const entry = await company.add('financeEntries');
  await company.add('payments', { entryId: entry.id, paymentDate: addCalendarMonths(getRelativeDate(), -1) });
  await company.add('payments', { entryId: entry.id, amountCents: -40_000 });
  await app.signIn(company.manager);
  await app.open('/reports');

  await app.press('By due date');
  await app.press(/^By payment date/);

  await app.expectText('-400');
  const paymentBar = await page.getByTestId('bar-revenueCents-4').boundingBox();
  const reversalBar = await page.getByTestId('bar-revenueCents-5').boundingBox();
  expect(reversalBar.y).toBeCloseTo(paymentBar.y + paymentBar.height);
  expect(reversalBar.height).toBeCloseTo(paymentBar.height);
});

test('a tapped point shows its day, and a period of one day still draws', async ({ app, page }) => {
  const company = await TestCompany.create();
  const today = getRelativeDate();
  await company.add('trips', { status: 'started', startedDate: today });
  await app.signIn(company.manager);
  await app.open('/reports');
  const chart = page.getByRole('img', { name: /^Trips per day/ });

  await chart.click({ position: { x: 100, y: 60 } });
  await expect(page.getByRole('button', { name: 'Trips started: 0' })).toBeVisible();

  await app.press('Custom', 'tab');
  await app.pickDate('From', today);
  await app.pickDate('To', today);
  await app.press('Show reports');
  await expect(chart.locator('circle')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Trips started: 1' })).toBeVisible();
});
