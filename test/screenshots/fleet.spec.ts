import { captureScreens } from './captureScreens';

captureScreens('fleet', 'fleet', async ({ app, demo, texts, capture }) => {
  const { fleet, common } = texts;
  const vehicleId = demo.examples.vehicle.id;
  await capture('fleet-list', '/fleet');
  await capture('fleet-archived', '/fleet?filter=archived');
  await capture('vehicle-form', '/vehicles/new');
  await capture('vehicle-detail', `/vehicles/${vehicleId}`);
  await app.press(fleet.odometer.update);
  await capture('odometer-sheet');
  await app.press(common.actions.close);
  await app.press(fleet.plan.add);
  await capture('plan-sheet');
  await app.press(common.actions.close);
  await app.findText(fleet.service.history).evaluate((element) => element.scrollIntoView({ block: 'end' }));
  await capture('vehicle-plans');
  await app.findText(fleet.detail.totalCost).scrollIntoViewIfNeeded();
  await capture('vehicle-history');

  await app.press(fleet.service.refuel);
  await app.fill(fleet.fields.odometer, String(demo.examples.vehicle.odometerKm + 780));
  await app.fill(fleet.fields.litres, '310');
  await app.fill(fleet.fields.cost, '1949,90');
  await capture('service-form');
  await app.page.context().setOffline(true);
  await app.press(fleet.service.save);
  await capture('service-list', `/fleet/services?vehicleId=${vehicleId}`);
  await app.press(new RegExp(fleet.serviceTypes.refuelling));
  await capture('service-detail');
});

captureScreens('fleet dispatcher', 'dispatcher', ({ demo, capture }) =>
  capture('vehicle-read-only', `/vehicles/${demo.examples.vehicle.id}`),
);

captureScreens('fleet empty', 'emptyCompany', ({ capture }) => capture('fleet-empty', '/fleet'));
