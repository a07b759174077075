import { buildRecord, buildStop } from '../../../../dev/seed/recordBuilders';
import type { Load } from '../loads/schemas';
import { type DepartureContext, getCombinedCapacityKg, getDepartureChecklist } from './checklist';
import type { Trip } from './schemas';

const vehicle = buildRecord('vehicles', 'company', { capacityKg: 10_000, odometerKm: 60_100 });

const buildTrip = (fields: Partial<Trip>) =>
  buildRecord('trips', 'company', { vehicleId: vehicle.id, ...fields });
const buildLoad = (fields: Partial<Load>) =>
  buildRecord('loads', 'company', { number: 42, status: 'checked', ...fields });

function getChecklist(tripFields: Partial<Trip>, context: Partial<DepartureContext> = {}) {
  return getDepartureChecklist({
    trip: buildTrip(tripFields),
    company: { requireCiot: false },
    loads: [],
    vehicles: [vehicle],
    plans: [],
    startedTrips: [],
    today: '2027-01-11',
    ...context,
  });
}

test('an own vehicle with two stops needs no driver, load or CIOT', () => {
  expect(getChecklist({})).toEqual({ blockers: [], advisories: [], passedChecks: [{ kind: 'routeSet' }] });
});

test.each([
  ['vehicleMissing', { vehicleId: null }, {}],
  ['stopsMissing', { stops: [buildStop('Campinas', 0)] }, {}],
  ['ciotMissing', { aggregateId: 'aggregate' }, {}],
  ['ciotMissing', {}, { company: { requireCiot: true } }],
  ['loadUnchecked', {}, { loads: [buildLoad({ status: 'awaitingCheck' })] }],
  ['loadDiscrepancy', {}, { loads: [buildLoad({ status: 'discrepancy' })] }],
  ['vehicleBusy', {}, { startedTrips: [buildTrip({})] }],
  [
    'vehicleBusy',
    { trailerIds: ['trailer'] },
    { startedTrips: [buildTrip({ vehicleId: 'other', trailerIds: ['trailer'] })] },
  ],
  [
    'driverBusy',
    { driverId: 'driver' },
    { startedTrips: [buildTrip({ vehicleId: 'other', driverId: 'driver' })] },
  ],
])('%s blocks the departure (case %#)', (kind, tripFields, context) => {
  expect(getChecklist(tripFields, context).blockers).toMatchObject([{ kind }]);
});

test('two trips without a driver do not share one', () => {
  expect(getChecklist({}, { startedTrips: [buildTrip({ vehicleId: 'other' })] }).blockers).toEqual([]);
});

test('an accepted discrepancy does not block', () => {
  const load = buildLoad({
    status: 'discrepancy',
    check: { result: 'discrepancy', acceptance: { reason: 'Agreed' } },
  });
  expect(getChecklist({}, { loads: [load] }).blockers).toEqual([]);
});

test('missing documents, overweight, due maintenance and unreviewed legs only advise', () => {
  const load = buildLoad({ weightKg: 10_250.5 });
  const stop = { ...buildStop('Curitiba', 500), needsReview: true };
  const plans = [buildRecord('maintenancePlans', 'company', { vehicleId: vehicle.id })];

  const { blockers, advisories } = getChecklist(
    { stops: [buildStop('Campinas', 0), stop] },
    { loads: [load], plans },
  );

  expect(blockers).toEqual([]);
  expect(advisories).toEqual([
    { kind: 'taxDocumentMissing', loadId: load.id, reference: 'L-0042' },
    { kind: 'manifestMissing' },
    { kind: 'overweight', excessKg: 250.5 },
    { kind: 'maintenanceDue', vehicleId: vehicle.id, reference: 'RKT4B27' },
    { kind: 'legsUnreviewed', stopId: stop.id, count: 1 },
  ]);
});

test.each([
  [
    [
      ['tractor', 40_000],
      ['trailer', 27_000],
    ],
    27_000,
  ],
  [
    [
      ['truck', 14_000],
      ['trailer', 10_000],
    ],
    24_000,
  ],
  [
    [
      ['truck', 14_000],
      ['trailer', null],
    ],
    null,
  ],
  [[], null],
])('the capacity of %j is %s', (units, expectedKg) => {
  expect(getCombinedCapacityKg(units.map(([kind, capacityKg]) => ({ ...vehicle, kind, capacityKg })))).toBe(
    expectedKg,
  );
});
