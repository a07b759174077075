import type { Page } from '@playwright/test';

import { adminFirestore } from '../../dev/admin';
import { buildStop } from '../../dev/seed/recordBuilders';
import { setGatewayReply } from '../fakes/gatewayReplies';
import { TestCompany } from '../support/testCompany';
import { expect, test } from './support/AppDriver';

/** Drags the stop at `place` onto the earlier one at `targetPlace`, and drops it once that one has made room. */
async function dragStopUp(page: Page, place: string, targetPlace: string): Promise<void> {
  const targetHandle = page.getByLabel(`Reorder ${targetPlace}`);
  await page.getByLabel(`Reorder ${place}`).hover();
  const { x, y, width, height } = await targetHandle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 4, { steps: 20 });
  await expect.poll(async () => (await targetHandle.boundingBox()).y).toBeGreaterThan(y + height / 2);
  await page.mouse.up();
}

test('a dispatcher builds a three-stop, two-load trip with an aggregate, drags a stop and closes it', async ({
  app,
  page,
}) => {
  const company = await TestCompany.create();
  const vehicle = await company.add('vehicles', { owned: false });
  await company.add('aggregates', { vehicleId: vehicle.id });
  await company.add('loads', { number: 1, status: 'checked' });
  await company.add('loads', { number: 2, status: 'checked' });
  await app.signIn(await company.addUser('dispatcher'));

  await app.press('Trips', 'tab');
  await app.press('New trip');
  await app.press('Aggregate');
  await app.press(/Paulo Teixeira/);
  await app.fill('Agreed freight', '5000');
  await app.fill('Advance', '2000');
  await app.press('Use my position');
  await app.fill('To', 'Curitiba, PR');
  await app.fill('Distance', '480');
  await app.press('Save trip');
  await app.expectText('1 thing before it can leave');

  await app.press('Add stop');
  await app.fill('Place', 'Registro, SP');
  await app.fill('Distance', '286');
  await app.press('Save stop');
  await app.expectText('Stop saved');
  // The list measures a new row after it appears, and cannot drag the row before that.
  await expect(app.findText('Stop saved')).toBeHidden();
  await dragStopUp(page, 'Registro, SP', 'Curitiba, PR');
  await app.expectText('2 legs to review');
  await app.press('Review: 2 legs to review');
  await app.press('Save stop');
  await app.press('Review: 1 leg to review');
  await app.fill('Distance', '252');
  await app.press('Save stop');
  await app.expectText(/Route · 538\skm/);

  await app.press('Add load');
  await app.press(/L-0001/);
  await app.press(/L-0002/);
  await app.press('Add 2 loads');
  await app.expectText('2 loads cleared');

  await setGatewayReply(adminFirestore, company.id, 'ciot', 'loseReply');
  await app.press('Request CIOT');
  await app.expectText('The payment institution did not answer.');
  await setGatewayReply(adminFirestore, company.id, 'ciot', 'grant');
  await app.press('Retry');
  await app.expectText('CIOT is recorded');
  await app.press('Start trip');
  await app.expectText('Start T-0001?');
  await app.press('Start trip');
  await app.press('Deliver');
  await app.press('Confirm delivery');
  await app.press('Close trip');
  await app.expectText('Close T-0001');
  await app.press('Close trip');
  await app.expectText('The aggregate is still to be paid');

  expect(await company.list('trips')).toMatchObject([
    {
      status: 'closed',
      endOdometerKm: 50_538,
      stops: [
        { place: 'Campinas, SP' },
        { place: 'Registro, SP', legKm: 286 },
        { place: 'Curitiba, PR', legKm: 252 },
      ],
    },
  ]);
  expect(await company.list('loads')).toMatchObject([{ status: 'delivered' }, { status: 'delivered' }]);
  expect(await company.list('financeEntries')).toMatchObject([{ source: 'advance', paidCents: 200_000 }]);
});

test('a stop held at the bottom of a long route scrolls it, and is dropped last', async ({ app, page }) => {
  const company = await TestCompany.create();
  const stops = Array.from({ length: 24 }, (_, index) => buildStop(`Stop ${index + 1}`, index && 10));
  const trip = await company.add('trips', { stops });
  await app.signIn(company.manager);
  await app.open(`/trips/${trip.id}`);
  await app.press('See all 24 stops');
  const getHandle = (place: string) => page.getByLabel(`Reorder ${place}`, { exact: true });
  // The list cannot drag a row until it has measured it.
  await page.waitForTimeout(1_000);

  await getHandle('Stop 2').hover();
  const { x, y, width, height } = await getHandle('Stop 2').boundingBox();
  await page.mouse.down();
  // A first movement above the touch slop would scroll instead.
  await page.mouse.move(x + width / 2, y + height, { steps: 10 });
  await page.mouse.move(x + width / 2, page.viewportSize().height - 30, { steps: 30 });
  await expect(getHandle('Stop 24')).toBeInViewport({ ratio: 1 });
  await expect
    .poll(
      async () => (await getHandle('Stop 2').boundingBox()).y - (await getHandle('Stop 24').boundingBox()).y,
    )
    .toBeGreaterThan(40);
  await page.mouse.up();

  await expect.poll(async () => (await company.read('trips', trip.id)).stops.at(-1).place).toBe('Stop 2');
});
