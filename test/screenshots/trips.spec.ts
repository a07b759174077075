import { buildStop, getRelativeDate } from '../../dev/seed/recordBuilders';
import { TestCompany } from '../support/testCompany';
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
  // Scrolling changes no DOM, so `capture` does not wait for it.
  await app.page.waitForTimeout(700);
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

captureScreens('trips with long names and large amounts', 'signedOut', async ({ app, texts, capture }) => {
  const { common, finance, trips } = texts;
  const name = 'Maria Aparecida Gonçalves de Albuquerque Nascimento Transportes';
  const place = 'Vila Bela da Santíssima Trindade, MT';
  const company = await TestCompany.create();
  const vehicle = await company.add('vehicles');
  const aggregate = await company.add('aggregates', { name });
  const fields = {
    vehicleId: vehicle.id,
    vehiclePlate: vehicle.plate,
    aggregateId: aggregate.id,
    aggregateName: name,
    agreedFreightCents: 98_765_432_100,
    advanceCents: 12_345_678_900,
    stops: Array.from({ length: 24 }, (_, index) =>
      buildStop(index % 3 === 2 ? place : 'Cáceres, MT', index && 1_234.5),
    ),
  };
  const plannedTrip = await company.add('trips', { ...fields, number: 1 });
  const closedTrip = await company.add('trips', { ...fields, number: 2, status: 'closed' });
  await app.signIn(company.manager);

  await capture('large-trip-list', '/trips');
  await capture('large-trip', `/trips/${plannedTrip.id}`);
  await app.findText(trips.route.start).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await capture('trip-long-route');
  await app.press(trips.route.showAll.replace('{{total}}', '24'));
  await capture('trip-all-stops');
  await app.press(common.actions.close);
  await app.press(trips.loads.add);
  await capture('trip-add-loads-empty');
  await app.press(common.actions.close);
  await capture('large-aggregate', `/aggregates/${aggregate.id}`);

  await capture('large-settlement-form', `/finance/settlement/${closedTrip.id}`);
  await app.press(finance.settlement.withhold, 'switch');
  await app.fill(trips.withholding.ceiling.replace('{{year}}', getRelativeDate().slice(0, 4)), '9000');
  await app.findText(finance.settlement.withheld).evaluate((element) => element.scrollIntoView());
  await capture('settlement-inss-ceiling');
  await app.press(finance.settlement.confirm);
  await app.expectText(finance.settlement.openHeadline);
  await capture('large-settlement-receipt');
});
