import { formatAccessKey } from '@eixo/domain';
import { screen } from 'expo-router/testing-library';

import { addAggregateTrip, addCheckedLoad, addRoutedTrip, OK_CHECK } from '../functions/tripFixtures';
import { fillField, pressButton, renderApp } from '../support/renderApp';
import { buildInvoiceKey, TestCompany } from '../support/testCompany';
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
