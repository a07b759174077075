import { buildRecord, getRelativeDate } from '../../../../../dev/seed/recordBuilders';
import { createTestCache } from '../../../../../test/support/testCache';
import { type FleetFilter, listDuePlans, listFleet } from './queries';

const today = getRelativeDate();

function createFleetCache() {
  const vehicles = [
    { id: 'noPlan', plate: 'AAA1111' },
    { id: 'ok', plate: 'BBB1111', odometerKm: 51_000 },
    { id: 'dueSoon', plate: 'CCC1111', odometerKm: 59_500 },
    { id: 'due', plate: 'DDD1111', odometerKm: 60_000 },
    { id: 'archived', plate: 'EEE1111', odometerKm: 90_000, archived: true },
  ];
  const plans = [
    ...vehicles.slice(1).map(({ id }) => ({ id: `${id}-oil`, vehicleId: id })),
    { id: 'due-tyres', vehicleId: 'due', everyKm: 40_000 },
  ];
  return createTestCache({
    vehicles: vehicles.map((fields) => buildRecord('vehicles', 'company', fields)),
    maintenancePlans: plans.map((fields) => buildRecord('maintenancePlans', 'company', fields)),
  });
}

test.each<[FleetFilter, string, string[]]>([
  ['all', '', ['due', 'dueSoon', 'ok', 'noPlan']],
  ['due', '', ['due']],
  ['archived', '', ['archived']],
  ['all', 'bbb-1b11', ['ok']],
])('the %s filter with the search %j lists %j', async (filter, search, expectedIds) => {
  const items = await listFleet.run(await createFleetCache(), { filter, search, today, limit: 30 });
  expect(items.map(({ id }) => id)).toEqual(expectedIds);
});

test('due plans leave out archived vehicles and plans that are not due', async () => {
  expect(await listDuePlans.run(await createFleetCache(), { today })).toMatchObject([
    { plan: { id: 'due-oil' }, vehicle: { id: 'due' } },
  ]);
});
