import { screen } from 'expo-router/testing-library';

import { adminFirestore } from '../../dev/admin';
import { addRoutedTrip, runCommand } from '../functions/tripFixtures';
import { renderApp } from '../support/renderApp';
import { TestCompany } from '../support/testCompany';

/** Stores a trip with the malformed items that the rules cannot deny. */
async function addMalformedTrip(company: TestCompany) {
  const trip = await addRoutedTrip(company, { trailerIds: ['missing'] });
  const [firstStop, lastStop] = trip.stops;
  const stops = [null, firstStop, 7, { ...lastStop, place: {} }, { ...lastStop, legKm: NaN }, lastStop];
  await adminFirestore.doc(`trips/${trip.id}`).update({ stops });
  return trip;
}

test('a trip with malformed stops syncs, and shows its other stops', async () => {
  const company = await TestCompany.create();
  const trip = await addMalformedTrip(company);

  await renderApp(company.manager, `/trips/${trip.id}`);

  expect(await screen.findByText('Route · 500 km')).toBeOnTheScreen();
});

test('a trip with malformed stops can be cancelled', async () => {
  const company = await TestCompany.create();
  const trip = await addMalformedTrip(company);

  await runCommand(company.manager, trip, 'cancel', { reason: 'Duplicate', wasAdvancePaid: false });

  expect((await company.read('trips', trip.id)).status).toBe('cancelled');
});
