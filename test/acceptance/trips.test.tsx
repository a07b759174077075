import { formatAccessKey } from '@eixo/domain';
import { act, screen } from 'expo-router/testing-library';

import { buildStop } from '../../dev/seed/recordBuilders';
import { addAggregateTrip, addCheckedLoad, addRoutedTrip, OK_CHECK } from '../functions/tripFixtures';
import { callFunctionAs } from '../support/callFunctionAs';
import { fillField, pressButton, renderApp } from '../support/renderApp';
import { buildInvoiceKey, getRelativeDate, TestCompany } from '../support/testCompany';
import { waitUntil } from '../support/waitUntil';

test('acceptance 5: a trip with an aggregate starts only after Request CIOT returns a code', async () => {
  const company = await TestCompany.create();
  const trip = await addAggregateTrip(company);
  await renderApp(await company.addUser('dispatcher'), `/trips/${trip.id}`);

  await pressButton('Start trip');
  await screen.findByText('This trip cannot start without a CIOT code.');
  expect((await company.read('trips', trip.id)).status).toBe('planned');

  await pressButton('Request CIOT');
  await screen.findByText('CIOT is recorded');
  await pressButton('Start trip');
  await screen.findByText('Start T-0900?');
  await pressButton('Start trip');

  await screen.findByText('On the way to Curitiba, PR');
  expect(await company.read('trips', trip.id)).toMatchObject({
    status: 'started',
    ciotCode: expect.stringMatching(/^\d{12}$/),
  });
});

test('a refusal by the server is shown with its reason, and the sheet stays open', async () => {
  const company = await TestCompany.create();
  const trip = await addRoutedTrip(company, { status: 'delivered', startOdometerKm: 50_000 });
  await renderApp(company.manager, `/trips/${trip.id}`);
  await pressButton('Close trip');
  await screen.findByDisplayValue('50,500');

  await fillField('Final odometer', '49000');
  await pressButton('Close trip');

  await screen.findByText('The final odometer cannot be below the vehicle’s current reading.');
  expect(screen.getByDisplayValue('49,000')).toBeOnTheScreen();
});

test('a final odometer with an extra digit asks first', async () => {
  const company = await TestCompany.create();
  const trip = await addRoutedTrip(company, { status: 'delivered', startOdometerKm: 50_000 });
  await renderApp(company.manager, `/trips/${trip.id}`);
  await pressButton('Close trip');

  await fillField('Final odometer', '505000');
  await pressButton('Close trip');

  await screen.findByText(/455,000\skm/);
  expect((await company.read('trips', trip.id)).status).toBe('delivered');
});

test('the 100th stop is saved, and Add stop then states the limit', async () => {
  const company = await TestCompany.create();
  const stops = Array.from({ length: 99 }, (_, index) => buildStop(`Stop ${index + 1}`, index && 10));
  const trip = await addRoutedTrip(company, { stops });
  await renderApp(company.manager, `/trips/${trip.id}`);
  await pressButton('Add stop');
  await fillField('Place', 'Santos, SP');
  await fillField('Distance', '10');
  await pressButton('Save stop');
  await screen.findByText('See all 100 stops');

  await pressButton('Add stop');

  expect(await screen.findByText('A trip takes at most 100 stops.')).toBeOnTheScreen();
});

test('Add loads refuses the 201st load without a connection', async () => {
  const company = await TestCompany.create();
  const trip = await addRoutedTrip(company, {
    loadIds: Array.from({ length: 200 }, (_, index) => `load-${index}`),
  });
  await company.add('loads');
  const { connectivity } = await renderApp(company.manager, `/trips/${trip.id}`);
  await pressButton('Add load');
  await pressButton(/L-0900/);
  act(() => connectivity.setOnline(false));

  await pressButton('Add 1 load');

  expect(await screen.findByText('A trip takes at most 200 loads.')).toBeOnTheScreen();
});

test('a manager accepts a discrepancy from the checklist', async () => {
  const company = await TestCompany.create();
  const trip = await addRoutedTrip(company);
  await addCheckedLoad(company, trip, {
    status: 'discrepancy',
    check: { ...OK_CHECK, result: 'discrepancy' },
  });
  await renderApp(company.manager, `/trips/${trip.id}`);

  await pressButton('Review: L-0900 has a discrepancy');
  await fillField('Reason', 'The customer sends the rest tomorrow');
  await pressButton('Accept discrepancy');

  expect(await screen.findByText('Ready to leave')).toBeOnTheScreen();
});

test('"Use my position" explains a denial, and fills the start once it is allowed', async () => {
  const company = await TestCompany.create();
  const trip = await addRoutedTrip(company, { stops: [] });
  const { location } = await renderApp(company.manager, `/trips/${trip.id}`);
  await pressButton('Add stop');
  location.result = 'denied';
  await pressButton('Use my position');
  await screen.findByText('Eixo may not use your location. Type the place.');

  location.result = 'position';
  await pressButton('Use my position');
  await screen.findByDisplayValue('Campinas, SP');
  await pressButton('Save stop');

  await screen.findByText('Stop saved');
  expect((await company.read('trips', trip.id)).stops).toMatchObject([
    { place: 'Campinas, SP', latitude: -22.9056, longitude: -47.0608 },
  ]);
});

test('a new trip for a load takes its route and suggests the distance driven before', async () => {
  const company = await TestCompany.create();
  await addRoutedTrip(company, { status: 'closed' });
  const load = await company.add('loads');
  await renderApp(await company.addUser('dispatcher'), `/trips/new?loadId=${load.id}`);

  await pressButton('Vehicle');
  await pressButton(/RKT4B27/);
  await pressButton('Use');
  await pressButton('Save trip');

  await screen.findByText('L-0900 is not checked');
  expect(screen.getByText('Vehicle and stops are set')).toBeOnTheScreen();
  expect(screen.getByText(/^Route · 500\skm$/)).toBeOnTheScreen();
});

test('the trip sheet states the route, keys and CIOT, with names escaped and no price', async () => {
  const company = await TestCompany.create();
  const trip = await addAggregateTrip(company, { ciotCode: '123456789012', ciotSource: 'manual' });
  await addCheckedLoad(company, trip, { customerName: 'Silva & <Filhos>' });
  const { documents } = await renderApp(company.manager, `/trips/${trip.id}`);

  await pressButton('More actions');
  await pressButton('Share trip sheet');

  const { fileName, content } = await waitUntil(() => documents.sharedFiles[0]);
  expect(fileName).toBe('T-0900.pdf');
  for (const text of [
    '2. Curitiba, PR',
    formatAccessKey(buildInvoiceKey(123)),
    '123456789012',
    'CIOT entered by hand',
    'Silva &amp; &lt;Filhos&gt;',
  ])
    expect(content).toContain(text);
  expect(content).not.toContain('R$');
});

test("near the INSS ceiling, a settlement needs the year's figure and withholds only the remainder", async () => {
  const company = await TestCompany.create();
  const trip = await addAggregateTrip(company, { status: 'closed' });
  const earlierTrip = await addAggregateTrip(company, {
    number: 1,
    status: 'closed',
    aggregateId: trip.aggregateId,
  });
  // 880.00 of INSS on 40,000.00.
  await callFunctionAs(company.manager, 'payAggregate', {
    tripId: earlierTrip.id,
    settlementId: earlierTrip.id,
    agreedFreightCents: 4_000_000,
    advanceCents: 0,
    deductions: [],
    withholdingCents: 108_000,
    dueDate: getRelativeDate(),
  });
  await renderApp(company.manager, `/finance/settlement/${trip.id}`);
  await pressButton('Withhold INSS, SEST and SENAT', 'switch');
  await screen.findByText(/Already withheld in the month: R\$\s880\.00/);
  await pressButton('Pay aggregate');
  await screen.findByText('Fill this in.');

  await fillField(`INSS ceiling for ${getRelativeDate().slice(0, 4)}`, '8,500');
  await screen.findByText(/^INSS 55\.00, SEST 15\.00 and SENAT 10\.00/);
  await pressButton('Pay aggregate');

  await screen.findByText('Payable of R$ 2,920.00 created');
});

test('switching the withholding off drops the empty INSS ceiling', async () => {
  const company = await TestCompany.create();
  const trip = await addAggregateTrip(company, { status: 'closed', agreedFreightCents: 5_000_000 });
  await renderApp(company.manager, `/finance/settlement/${trip.id}`);
  await pressButton('Withhold INSS, SEST and SENAT', 'switch');
  await screen.findByText(/may reach the INSS ceiling/);

  await pressButton('Withhold INSS, SEST and SENAT', 'switch');
  await pressButton('Pay aggregate');

  await screen.findByText('Payable of R$ 48,000.00 created');
});
