import { captureScreens } from './captureScreens';

captureScreens('trips', 'manager', async ({ app, demo, texts: { common, trips }, capture }) => {
  const { blocked, ready, started, delivered, unsettled } = demo.examples.trips;
  const captureSheet = async (name: string): Promise<void> => {
    await capture(name);
    await app.press(common.actions.close);
  };

  await capture('trip-list', '/trips');
  await capture('trip-blocked', `/trips/${blocked.id}`);
  await app.press(new RegExp(`^${trips.checklist.fixes.review}:`));
  await captureSheet('trip-discrepancy');
  await app.press(/^Registro, SP/);
  await capture('trip-stop-menu');
  await app.press(trips.route.editStop);
  await captureSheet('trip-stop');
  await app.press(trips.loads.add);
  await app.page.getByRole('dialog').getByRole('button', { name: /L-\d/ }).first().click();
  await captureSheet('trip-add-loads');
  await app.findText(trips.fields.advance).scrollIntoViewIfNeeded();
  await capture('trip-details');
  await app.press(`${trips.checklist.fixes.open}: ${trips.checklist.manifestMissing}`);
  await capture('trip-manifest');
  await app.press(common.actions.more);
  await app.press(trips.ciot.enter);
  await captureSheet('trip-ciot');
  await app.press(common.actions.more);
  await app.press(trips.cancel.action);
  await captureSheet('trip-cancel');

  await capture('trip-ready', `/trips/${ready.id}`);
  await app.press(trips.start.action);
  await captureSheet('trip-start');
  await capture('trip-started', `/trips/${started.id}`);
  await app.press(trips.deliver.action);
  await captureSheet('trip-deliver');
  await capture('trip-delivered', `/trips/${delivered.id}`);
  await app.press(trips.close.action);
  await captureSheet('trip-close');
  await capture('trip-closed', `/trips/${unsettled.id}`);

  await capture('trip-edit', `/trips/${blocked.id}/edit`);
  await capture('trip-form', `/trips/new?loadId=${demo.examples.loads.ready.id}`);
  await app.press(trips.fields.vehicle);
  await app.page.getByRole('dialog').getByText(started.vehiclePlate).waitFor();
  await captureSheet('trip-vehicle-picker');
  await app.press(trips.fields.crossedStates);
  await captureSheet('trip-states');

  await capture('aggregate-list', '/aggregates');
  await capture('aggregate-detail', `/aggregates/${demo.examples.aggregate.id}`);
  await capture('aggregate-form', `/aggregates/${demo.examples.aggregate.id}/edit`);
  await capture('driver-list', '/drivers');
  await capture('driver-detail', `/drivers/${demo.examples.driver.id}`);
  await capture('driver-form', '/drivers/new');
});

captureScreens('trips empty', 'emptyCompany', async ({ app, texts: { trips }, capture }) => {
  await capture('trip-list-empty', '/trips');
  await capture('aggregate-list-empty', '/aggregates');
  await app.open('/trips/new');
  await app.press(trips.save);
  await app.expectText(trips.checklist.vehicleMissing);
  await app.findText(trips.saved).waitFor({ state: 'hidden' });
  await capture('trip-empty');
  await app.press(trips.route.addStop);
  await capture('trip-first-stop');
});
