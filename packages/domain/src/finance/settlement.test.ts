import { MemoryStore } from '../../../../test/support/memoryStore';
import { cancelEntry, cancelTripSettlement } from './cancellation';
import { applyPayment } from './entries';
import { reversePayment } from './payments';
import {
  payAggregateRequestSchema,
  createPaidAdvance,
  type PayAggregateRequest,
  settleAggregateTrip,
} from './settlement';

/** A closed trip with a freight of 5,000.00 and a paid advance of 2,000.00. */
async function setUpTrip(overrides = {}) {
  const store = new MemoryStore();
  store.add('companies', { id: 'company' });
  const trip = store.add('trips', {
    status: 'closed',
    aggregateId: 'aggregate',
    aggregateName: 'Paulo Teixeira',
    agreedFreightCents: 500_000,
    advanceCents: 200_000,
    advanceEntryId: 'advance',
    ...overrides,
  });
  await store.runTransaction((transaction) =>
    createPaidAdvance(transaction, trip, {
      entryId: 'advance',
      amountCents: 200_000,
      paymentDate: '2027-01-04',
    }),
  );
  const request: PayAggregateRequest = {
    tripId: trip.id,
    settlementId: 'first',
    agreedFreightCents: 500_000,
    advanceCents: 200_000,
    deductions: [],
    withholdingCents: 0,
    dueDate: '2027-01-11',
  };
  return {
    store,
    request,
    readTrip: () => store.read('trips', trip.id),
    settle: (changes: Partial<PayAggregateRequest> = {}) =>
      store.runTransaction((transaction) =>
        settleAggregateTrip(
          transaction,
          { ...request, ...changes },
          store.list('payments').filter(({ entryId }) => entryId === 'advance'),
        ),
      ),
    cancel: (entryId: string) => store.runTransaction((transaction) => cancelEntry(transaction, entryId)),
    listLiveAmounts: () =>
      store
        .list('financeEntries')
        .filter(({ status }) => status !== 'cancelled')
        .map(({ source, amountCents }) => `${source} ${amountCents}`),
  };
}

test('withheld tax leaves the balance and is due on the 20th of the next month', async () => {
  const { store, settle } = await setUpTrip();
  await settle({ withholdingCents: 13_500 });
  expect(store.list('financeEntries').slice(1)).toMatchObject([
    { source: 'settlement', amountCents: 286_500, partyName: 'Paulo Teixeira' },
    { source: 'withholding', amountCents: 13_500, category: 'taxes', dueDate: '2027-02-20' },
  ]);
});

test('a settlement keeps its due date and INSS ceiling', async () => {
  const { settle, readTrip } = await setUpTrip();
  await settle({ withholdingCents: 6_500, inssCeilingCents: 900_000 });
  expect(readTrip().settlement).toMatchObject({ dueDate: '2027-01-11', inssCeilingCents: 900_000 });
});

test.each([
  [30, undefined],
  [31, 'finance.tooManyDeductions'],
])('a request with %i deductions has the error %s', async (length, expectedCode) => {
  const { request } = await setUpTrip();
  const deductions = Array.from({ length }, () => ({ description: 'Diesel', amountCents: 1 }));
  expect(payAggregateRequestSchema.safeParse({ ...request, deductions }).error?.issues[0].message).toBe(
    expectedCode,
  );
});

test('a zero balance settles the trip without a payable', async () => {
  const { settle, readTrip } = await setUpTrip();
  await settle({ deductions: [{ description: 'Damage', amountCents: 300_000 }] });
  expect(readTrip().settlement).toMatchObject({ balanceCents: 0, balanceEntryId: null });
});

test('a balance of minus one cent is blocked', async () => {
  const { settle } = await setUpTrip();
  await expect(
    settle({ deductions: [{ description: 'Damage', amountCents: 300_001 }] }),
  ).rejects.toMatchObject({
    code: 'finance.negativeBalance',
  });
});

test.each([{ status: 'delivered' }, { aggregateId: null }])(
  'a trip with %j cannot be settled',
  async (overrides) => {
    const { settle } = await setUpTrip(overrides);
    await expect(settle()).rejects.toMatchObject({ code: 'finance.tripNotSettleable' });
  },
);

test('a retry creates no second payable', async () => {
  const { settle, listLiveAmounts } = await setUpTrip();
  await settle();
  await settle();
  expect(listLiveAmounts()).toEqual(['advance 200000', 'settlement 300000']);
});

test.each([{ withholdingCents: 1 }, { dueDate: '2027-02-01' }])(
  'a retry with %j is a conflict',
  async (changes) => {
    const { settle } = await setUpTrip();
    await settle();
    await expect(settle(changes)).rejects.toMatchObject({ code: 'common.conflict' });
  },
);

test('a corrected advance of zero leaves only the balance', async () => {
  const { settle, listLiveAmounts } = await setUpTrip();
  await settle({ advanceCents: 0 });
  expect(listLiveAmounts()).toEqual(['settlement 500000']);
});

test.each(['first-balance', 'first-withholding'])(
  'after cancelling %s, a new settlement holds one balance and one withholding',
  async (entryId) => {
    const { settle, cancel, listLiveAmounts } = await setUpTrip();
    await settle({ withholdingCents: 13_500 });
    await cancel(entryId);
    await settle({ settlementId: 'second', withholdingCents: 10_000 });
    expect(listLiveAmounts()).toEqual(['advance 200000', 'settlement 290000', 'withholding 10000']);
  },
);

test('the balance cannot be cancelled once its withholding is paid', async () => {
  const { store, settle, cancel } = await setUpTrip();
  await settle({ withholdingCents: 13_500 });
  const payment = {
    paymentId: 'tax',
    entryId: 'first-withholding',
    amountCents: 13_500,
    paymentDate: '2027-01-11',
  };
  await store.runTransaction((transaction) => applyPayment(transaction, payment));
  await expect(cancel('first-balance')).rejects.toMatchObject({ code: 'finance.settlementHasPayments' });
});

test('a late retry of a cancelled settlement does not bring it back', async () => {
  const { settle, cancel } = await setUpTrip();
  await settle();
  await cancel('first-balance');
  await expect(settle()).rejects.toMatchObject({ code: 'common.conflict' });
});

test('a late retry of a cancellation leaves a newer settlement alone', async () => {
  const { store, settle, cancel, readTrip } = await setUpTrip();
  await settle();
  await cancel('first-balance');
  await settle({ settlementId: 'second' });
  await store.runTransaction((transaction) =>
    cancelTripSettlement(transaction, { tripId: readTrip().id, settlementId: 'first' }),
  );
  expect(readTrip().settlement.id).toBe('second');
});

test('cancelling an advance takes it off the trip', async () => {
  const { store, cancel, readTrip } = await setUpTrip();
  await store.runTransaction((transaction) => reversePayment(transaction, 'advance-payment'));
  await cancel('advance');
  expect(readTrip()).toMatchObject({ advanceEntryId: null, advanceCents: 0 });
});

test('an advance that a settlement deducts cannot be cancelled', async () => {
  const { store, settle, cancel } = await setUpTrip();
  await settle();
  await store.runTransaction((transaction) => reversePayment(transaction, 'advance-payment'));
  await expect(cancel('advance')).rejects.toMatchObject({ code: 'finance.advanceIsSettled' });
});
