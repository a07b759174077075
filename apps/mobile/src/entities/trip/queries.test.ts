import type { Trip } from '@eixo/domain';

import { buildRecord, buildStop } from '../../../../../dev/seed/recordBuilders';
import { createTestCache } from '../../../../../test/support/testCache';
import { listMotorVehicleChoices, listTrailerChoices } from './crewQueries';
import { findDrivenLegKm, listAssignableLoads, listBlockedTrips, listTrips } from './queries';

const PAGE = { search: '', limit: 30 };
const buildTrip = (fields: Partial<Trip>) => buildRecord('trips', 'company', fields);

test.each([
  ['planned', [2, 1]],
  [undefined, [3, 1, 2]],
])('the %s list has the order %j', async (status, expectedNumbers) => {
  const cache = await createTestCache({
    trips: [
      buildTrip({ number: 1, plannedDate: '2027-01-12' }),
      buildTrip({ number: 2, plannedDate: '2027-01-11' }),
      buildTrip({ number: 3, plannedDate: '2027-01-13', status: 'started' }),
    ],
  });
  expect((await listTrips.run(cache, { ...PAGE, status })).map(({ number }) => number)).toEqual(
    expectedNumbers,
  );
});

test('blocked trips exclude those that are ready or planned for later', async () => {
  const blockedTrip = buildTrip({ plannedDate: '2027-01-11', aggregateId: 'aggregate' });
  const cache = await createTestCache({
    companies: [buildRecord('companies', 'company')],
    trips: [
      blockedTrip,
      buildTrip({ plannedDate: '2027-01-11', vehicleId: 'vehicle' }),
      buildTrip({ plannedDate: '2027-01-12' }),
    ],
  });
  expect(await listBlockedTrips.run(cache, { today: '2027-01-11', limit: 5 })).toMatchObject([
    { trip: blockedTrip, blockerCount: 2 },
  ]);
});

test('a leg suggests the latest driven distance, in either direction', async () => {
  const buildLegTrip = (status, plannedDate, legKm) =>
    buildTrip({
      status,
      plannedDate,
      stops: [buildStop('São Paulo, SP', 0), buildStop('Santos, SP', legKm)],
    });
  const cache = await createTestCache({
    trips: [
      buildLegTrip('closed', '2027-01-01', 80),
      buildLegTrip('closed', '2027-01-05', 72),
      buildLegTrip('planned', '2027-01-09', 99),
    ],
  });
  expect(await findDrivenLegKm.run(cache, { fromPlace: 'santos sp', toPlace: 'Sao Paulo, SP' })).toBe(72);
});

test('drafts and loads on a trip cannot be assigned', async () => {
  const freeLoad = buildRecord('loads', 'company');
  const cache = await createTestCache({
    loads: [
      freeLoad,
      buildRecord('loads', 'company', { status: 'draft' }),
      buildRecord('loads', 'company', { status: 'checked', trip: { id: 'trip', status: 'planned' } }),
    ],
  });
  expect(await listAssignableLoads.run(cache, PAGE)).toEqual([freeLoad]);
});

test('the pickers separate trailers and name the started trip that uses a vehicle', async () => {
  const truck = buildRecord('vehicles', 'company');
  const trailer = buildRecord('vehicles', 'company', { kind: 'trailer', plate: 'ABC1D23' });
  const cache = await createTestCache({
    vehicles: [truck, trailer],
    trips: [
      buildTrip({ number: 7, status: 'started', trailerIds: [trailer.id] }),
      buildTrip({ vehicleId: truck.id }),
    ],
  });
  expect(await listMotorVehicleChoices.run(cache, PAGE)).toEqual([{ ...truck, busyTripReference: null }]);
  expect(await listTrailerChoices.run(cache, PAGE)).toEqual([{ ...trailer, busyTripReference: 'T-0007' }]);
});
