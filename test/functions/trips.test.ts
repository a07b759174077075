import { randomUUID } from 'node:crypto';

import type { Trip, User } from '@eixo/domain';

import { callFunctionAs } from '../support/callFunctionAs';
import { getRelativeDate, TestCompany } from '../support/testCompany';
import { addAggregateTrip, addCheckedLoad, addRoutedTrip, OK_CHECK, runCommand } from './tripFixtures';

const CIOT = { ciotCode: '123456789012', ciotSource: 'manual' } as const;
const CANCELLATION = { reason: 'Breakdown', wasAdvancePaid: false };

let company: TestCompany;
let dispatcher: User;

beforeAll(async () => {
  company = await TestCompany.create();
  dispatcher = await company.addUser('dispatcher');
});

async function listTripEntries(trip: Trip) {
  return (await company.list('financeEntries')).filter(({ tripId }) => tripId === trip.id);
}

describe('illegal transitions', () => {
  const REQUESTS = {
    start: {},
    deliver: { refusedLoadIds: [] },
    close: { endOdometerKm: 60_000 },
    cancel: CANCELLATION,
    abort: CANCELLATION,
  };

  // Start on a started trip and Deliver on a delivered one are retries, which other tests cover.
  test.each([
    ['planned', 'deliver', 'notStarted'],
    ['planned', 'close', 'notStarted'],
    ['planned', 'abort', 'notStarted'],
    ['started', 'close', 'notDelivered'],
    ['started', 'cancel', 'alreadyStarted'],
    ...['start', 'cancel', 'abort'].map((action) => ['delivered', action, 'alreadyDelivered']),
    ...Object.keys(REQUESTS).map((action) => ['closed', action, 'alreadyClosed']),
    ...Object.keys(REQUESTS).map((action) => ['cancelled', action, 'alreadyCancelled']),
  ])('a %s trip refuses %s with %s', async (status, action, errorName) => {
    const trip = await company.add('trips', { status });
    await expect(runCommand(company.manager, trip, action, REQUESTS[action])).rejects.toMatchObject({
      code: `trips.${errorName}`,
    });
    expect(await company.read('trips', trip.id)).toMatchObject(trip);
  });
});

describe('access', () => {
  test.each(['checker', 'fleet'])('a %s cannot run a command', async (role) => {
    const trip = await addRoutedTrip(company);
    await expect(runCommand(await company.addUser(role), trip, 'start')).rejects.toMatchObject({
      code: 'common.permissionDenied',
    });
  });

  test.each([
    ['abort', CANCELLATION],
    ['acceptDiscrepancy', { loadId: 'load', conferenceId: 'conference', reason: 'Agreed' }],
  ])('a dispatcher cannot %s', async (action, fields) => {
    const trip = await company.add('trips', { status: 'started' });
    await expect(runCommand(dispatcher, trip, action, fields)).rejects.toMatchObject({
      code: 'common.permissionDenied',
    });
  });

  test('another company can neither start the trip nor take its loads', async () => {
    const otherCompany = await TestCompany.create();
    const loadIds = [(await company.add('loads')).id];
    const notFound = { code: 'common.notFound' };
    await expect(
      runCommand(otherCompany.manager, await addRoutedTrip(company), 'start'),
    ).rejects.toMatchObject(notFound);
    await expect(
      runCommand(otherCompany.manager, await otherCompany.add('trips'), 'addLoads', { loadIds }),
    ).rejects.toMatchObject(notFound);
  });

  test('an edit cannot set a server-only field', async () => {
    const trip = await addRoutedTrip(company);
    await runCommand(dispatcher, trip, 'edit', { changes: { status: 'closed', ...CIOT } });
    expect(await company.read('trips', trip.id)).toMatchObject({ status: 'planned', ciotCode: null });
  });
});

describe('loads', () => {
  test('a ready load awaits its check, and a checked one keeps it', async () => {
    const trip = await addRoutedTrip(company);
    const readyLoad = await company.add('loads');
    const checkedLoad = await addCheckedLoad(company, trip);
    await runCommand(dispatcher, trip, 'addLoads', { loadIds: [readyLoad.id, checkedLoad.id] });

    const summary = { id: trip.id, number: 900, plate: 'RKT4B27', status: 'planned' };
    expect(await company.read('loads', readyLoad.id)).toMatchObject({
      status: 'awaitingCheck',
      trip: summary,
    });
    expect(await company.read('loads', checkedLoad.id)).toMatchObject({ status: 'checked', trip: summary });
    expect((await company.read('trips', trip.id)).loadIds).toEqual([checkedLoad.id, readyLoad.id]);
  });

  test('a removed load keeps its check', async () => {
    const trip = await addRoutedTrip(company);
    const load = await addCheckedLoad(company, trip);
    await runCommand(dispatcher, trip, 'removeLoad', { loadId: load.id });
    expect(await company.read('loads', load.id)).toMatchObject({
      status: 'checked',
      check: OK_CHECK,
      trip: null,
    });
  });

  test('one draft among the loads adds none of them', async () => {
    const trip = await addRoutedTrip(company);
    const loads = [await company.add('loads'), await company.add('loads', { status: 'draft' })];
    await expect(
      runCommand(dispatcher, trip, 'addLoads', { loadIds: loads.map(({ id }) => id) }),
    ).rejects.toMatchObject({ code: 'trips.loadIsDraft' });
    expect(await company.read('loads', loads[0].id)).toMatchObject({ status: 'ready', trip: null });
  });

  test('the 201st load is refused', async () => {
    const trip = await addRoutedTrip(company, { loadIds: Array.from({ length: 200 }, () => randomUUID()) });
    await expect(addCheckedLoad(company, trip)).rejects.toMatchObject({ code: 'common.tooManyLoads' });
  });

  test('a live manifest blocks a new load and Cancel', async () => {
    const trip = await addRoutedTrip(company, { manifest: { id: 'manifest', status: 'authorized' } });
    await expect(addCheckedLoad(company, trip)).rejects.toMatchObject({ code: 'trips.liveManifest' });
    await expect(runCommand(dispatcher, trip, 'cancel', CANCELLATION)).rejects.toMatchObject({
      code: 'trips.liveManifest',
    });
  });

  test('of two dispatchers who race for one load, one gets it', async () => {
    const dispatchers = [dispatcher, await company.addUser('dispatcher')];
    const trips = [await addRoutedTrip(company), await addRoutedTrip(company)];
    const load = await company.add('loads');

    const outcomes = await Promise.allSettled(
      trips.map((trip, index) => runCommand(dispatchers[index], trip, 'addLoads', { loadIds: [load.id] })),
    );

    const winnerIndex = outcomes.findIndex(({ status }) => status === 'fulfilled');
    expect(outcomes[1 - winnerIndex].reason).toMatchObject({ code: 'trips.loadOnAnotherTrip' });
    expect((await company.read('loads', load.id)).trip.id).toBe(trips[winnerIndex].id);
    expect((await company.read('trips', trips[1 - winnerIndex].id)).loadIds).toEqual([]);
  });
});

describe('Start', () => {
  test('it puts the loads in transit and pays the advance once, also when repeated', async () => {
    const trip = await addAggregateTrip(company, CIOT);
    const load = await addCheckedLoad(company, trip);
    await runCommand(dispatcher, trip, 'start');
    await runCommand(dispatcher, trip, 'start');

    const entries = await listTripEntries(trip);
    expect(entries).toMatchObject([
      { kind: 'payable', source: 'advance', amountCents: 200_000, paidCents: 200_000, status: 'paid' },
    ]);
    expect(await company.read('trips', trip.id)).toMatchObject({
      status: 'started',
      startedDate: getRelativeDate(),
      startOdometerKm: 50_000,
      advanceEntryId: entries[0].id,
    });
    expect(await company.read('loads', load.id)).toMatchObject({
      status: 'inTransit',
      trip: { status: 'started' },
    });
  });

  test('it needs a CIOT with an aggregate', async () => {
    await expect(runCommand(dispatcher, await addAggregateTrip(company), 'start')).rejects.toMatchObject({
      code: 'trips.ciotMissing',
    });
  });

  test.each([
    ['trips.driverBusy', async () => ({ driverId: (await company.add('drivers')).id })],
    [
      'trips.vehicleBusy',
      async () => ({ trailerIds: [(await company.add('vehicles', { kind: 'trailer' })).id] }),
    ],
  ])('it refuses with %s and names the other trip', async (code, buildSharedFields) => {
    const sharedFields = await buildSharedFields();
    await addRoutedTrip(company, { ...sharedFields, number: 7, status: 'started' });
    await expect(
      runCommand(dispatcher, await addRoutedTrip(company, sharedFields), 'start'),
    ).rejects.toMatchObject({
      code,
      params: { reference: 'T-0007' },
    });
  });

  test('of two trips that start together on one vehicle, one leaves', async () => {
    const firstTrip = await addRoutedTrip(company);
    const secondTrip = await company.add('trips', { vehicleId: firstTrip.vehicleId });
    const outcomes = await Promise.allSettled(
      [firstTrip, secondTrip].map((trip) => runCommand(dispatcher, trip, 'start')),
    );
    expect(outcomes.map(({ reason }) => reason?.code).sort()).toEqual(['trips.vehicleBusy', undefined]);
  });

  test('a discrepancy blocks it until a manager accepts the check that they reviewed', async () => {
    const trip = await addRoutedTrip(company);
    const load = await addCheckedLoad(company, trip, {
      status: 'discrepancy',
      check: { ...OK_CHECK, result: 'discrepancy' },
    });
    const acceptCheck = (conferenceId: string) =>
      runCommand(company.manager, trip, 'acceptDiscrepancy', {
        loadId: load.id,
        conferenceId,
        reason: 'Agreed',
      });
    await expect(acceptCheck('earlier')).rejects.toMatchObject({ code: 'trips.checkChanged' });
    await expect(runCommand(dispatcher, trip, 'start')).rejects.toMatchObject({
      code: 'trips.loadDiscrepancy',
    });

    await acceptCheck('conference');
    await acceptCheck('conference');
    await runCommand(dispatcher, trip, 'start');

    expect(await company.read('loads', load.id)).toMatchObject({
      status: 'inTransit',
      check: { acceptance: { userId: company.manager.id, reason: 'Agreed' } },
    });
  });
});

describe('Deliver and Close', () => {
  test('a refused load returns to ready, and the others are delivered, also when repeated', async () => {
    const trip = await addRoutedTrip(company);
    const [acceptedLoad, refusedLoad] = [
      await addCheckedLoad(company, trip),
      await addCheckedLoad(company, trip),
    ];
    await runCommand(dispatcher, trip, 'start');
    await runCommand(dispatcher, trip, 'deliver', { refusedLoadIds: [refusedLoad.id] });
    await runCommand(dispatcher, trip, 'deliver', { refusedLoadIds: [refusedLoad.id] });

    expect(await company.read('trips', trip.id)).toMatchObject({
      status: 'delivered',
      loadIds: [acceptedLoad.id],
    });
    expect(await company.read('loads', acceptedLoad.id)).toMatchObject({
      status: 'delivered',
      trip: { status: 'delivered' },
    });
    expect(await company.read('loads', refusedLoad.id)).toMatchObject({
      status: 'ready',
      trip: null,
      check: null,
    });
  });

  test('a second Deliver cannot refuse a delivered load', async () => {
    const trip = await company.add('trips', { status: 'delivered', loadIds: ['load'] });
    await expect(runCommand(dispatcher, trip, 'deliver', { refusedLoadIds: ['load'] })).rejects.toMatchObject(
      { code: 'trips.alreadyDelivered' },
    );
  });

  test.each([
    ['deliver', { refusedLoadIds: [] }],
    ['abort', CANCELLATION],
  ])('%s closes the manifest', async (action, fields) => {
    const trip = await addRoutedTrip(company);
    await addCheckedLoad(company, trip, { customerId: (await company.add('customers')).id });
    await callFunctionAs(dispatcher, 'issueTaxDocument', {
      kind: 'manifest',
      subjectId: trip.id,
      documentId: randomUUID(),
    });
    await runCommand(dispatcher, trip, 'start');
    await runCommand(company.manager, trip, action, fields);
    expect((await company.read('trips', trip.id)).manifest.status).toBe('closed');
  });

  test('Close advances the odometer, also when repeated', async () => {
    const load = await company.add('loads', { status: 'delivered' });
    const trip = await addRoutedTrip(company, { status: 'delivered', loadIds: [load.id] });
    await runCommand(dispatcher, trip, 'close', { endOdometerKm: 50_512 });
    await runCommand(dispatcher, trip, 'close', { endOdometerKm: 50_512 });

    expect(await company.read('trips', trip.id)).toMatchObject({ status: 'closed', endOdometerKm: 50_512 });
    expect((await company.read('loads', load.id)).trip.status).toBe('closed');
    expect(await company.read('vehicles', trip.vehicleId)).toMatchObject({
      odometerKm: 50_512,
      odometerReadings: [{ date: getRelativeDate(), odometerKm: 50_512 }],
    });
  });

  test('Close refuses a reading below the current one', async () => {
    const trip = await addRoutedTrip(company, { status: 'delivered' });
    await expect(runCommand(dispatcher, trip, 'close', { endOdometerKm: 49_999 })).rejects.toMatchObject({
      code: 'trips.odometerBelowCurrent',
    });
  });
});

describe('Cancel and abort', () => {
  test.each([
    ['cancel', false, []],
    ['cancel', true, [{ status: 'paid', paidCents: 200_000 }]],
    ['abort', false, [{ status: 'cancelled', paidCents: 0 }]],
    ['abort', true, [{ status: 'paid', paidCents: 200_000 }]],
  ])(
    '%s with wasAdvancePaid=%s frees the load and leaves the entries %j',
    async (action, wasAdvancePaid, expectedEntries) => {
      const trip = await addAggregateTrip(company, CIOT);
      const load = await addCheckedLoad(company, trip);
      if (action === 'abort') await runCommand(dispatcher, trip, 'start');
      await runCommand(company.manager, trip, action, { ...CANCELLATION, wasAdvancePaid });
      await runCommand(company.manager, trip, action, { ...CANCELLATION, wasAdvancePaid });

      expect(await company.read('trips', trip.id)).toMatchObject({
        status: 'cancelled',
        cancellationReason: 'Breakdown',
        loadIds: [],
      });
      expect(await company.read('loads', load.id)).toMatchObject({ status: 'checked', trip: null });
      expect(await listTripEntries(trip)).toMatchObject(expectedEntries);
    },
  );
});
