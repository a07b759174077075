import { buildInvoiceKey } from '../../../../dev/seed/recordBuilders';
import { MemoryStore } from '../../../../test/support/memoryStore';
import { applyPayment, reversePayment } from '../finance';
import { recordTripAdvance } from './advance';
import { cancelTrip, closeTrip } from './transitions';

const CHECKED_KEYS = [buildInvoiceKey(1), buildInvoiceKey(2)];

/** A started trip with a paid advance of 2,000.00, and one load whose check expected `CHECKED_KEYS`. */
async function setUpStartedTrip(invoiceKeys = CHECKED_KEYS) {
  const store = new MemoryStore();
  store.add('companies', { id: 'company' });
  const {
    id: conferenceId,
    checkedAt,
    result,
    volumesCounted,
  } = store.add('conferences', {
    scannedKeys: CHECKED_KEYS.slice(0, 1),
    unscannedKeys: CHECKED_KEYS.slice(1),
  });
  const check = { conferenceId, checkedAt, result, volumesCounted, acceptance: null };
  store.add('loads', { id: 'load', status: 'inTransit', invoiceKeys, check });
  const trip = store.add('trips', {
    id: 'trip',
    status: 'started',
    loadIds: ['load'],
    aggregateName: 'Paulo Teixeira',
    advanceCents: 200_000,
  });
  await store.runTransaction((transaction) => recordTripAdvance(transaction, trip));
  const extraPayment = {
    paymentId: 'extra',
    entryId: 'trip-advance',
    amountCents: 100,
    paymentDate: '2027-01-11',
  };
  return {
    store,
    payExtra: () => store.runTransaction((transaction) => applyPayment(transaction, extraPayment)),
    abort: (wasAdvancePaid: boolean) =>
      store.runTransaction((transaction) =>
        cancelTrip(
          transaction,
          store.read('trips', 'trip'),
          'started',
          { reason: 'Breakdown', wasAdvancePaid },
          store.list('payments'),
        ),
      ),
  };
}

test.each([true, false])(
  'an abort with wasAdvancePaid=%s refuses a retry with the other answer',
  async (wasAdvancePaid) => {
    const { abort } = await setUpStartedTrip();
    await abort(wasAdvancePaid);
    await expect(abort(!wasAdvancePaid)).rejects.toMatchObject({ code: 'trips.alreadyCancelled' });
  },
);

test('an abort does not reverse an advance that has two payments', async () => {
  const { abort, payExtra } = await setUpStartedTrip();
  await payExtra();
  await expect(abort(false)).rejects.toMatchObject({ code: 'trips.advanceHasPayments' });
});

test('an abort reverses an advance whose second payment was reversed', async () => {
  const { store, abort, payExtra } = await setUpStartedTrip();
  await payExtra();
  await store.runTransaction((transaction) => reversePayment(transaction, 'extra'));
  await abort(false);
  expect(store.read('financeEntries', 'trip-advance')).toMatchObject({ status: 'cancelled', paidCents: 0 });
});

test('a load returns from an aborted trip with its check', async () => {
  const { store, abort } = await setUpStartedTrip([...CHECKED_KEYS].reverse());
  await abort(true);
  expect(store.read('loads', 'load')).toMatchObject({ status: 'checked', check: { result: 'ok' } });
});

test('a load whose keys changed in transit returns from an aborted trip without its check', async () => {
  const { store, abort } = await setUpStartedTrip([...CHECKED_KEYS, buildInvoiceKey(3)]);
  await abort(true);
  expect(store.read('loads', 'load')).toMatchObject({ status: 'awaitingCheck', check: null });
});

test("Close adds the route's 500 km to a trailer once, also when repeated", async () => {
  const store = new MemoryStore();
  store.add('companies', { id: 'company' });
  store.add('vehicles', { id: 'trailer', kind: 'trailer', odometerKm: 12_000 });
  store.add('trips', {
    id: 'trip',
    status: 'delivered',
    vehicleId: store.add('vehicles').id,
    trailerIds: ['trailer'],
  });
  const close = () =>
    store.runTransaction((transaction) => closeTrip(transaction, store.read('trips', 'trip'), 51_000));
  await close();
  await close();
  expect(store.read('vehicles', 'trailer').odometerKm).toBe(12_500);
});
