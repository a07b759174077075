import fc from 'fast-check';

import { MemoryStore } from '../../../../test/support/memoryStore';
import { DEFAULT_TIME_ZONE, DomainError, getBusinessDate } from '../core';
import { cancelEntry } from './cancellation';
import { isOverdue, sumAmountCents } from './entries';
import {
  allocateTransfer,
  createPaymentInputSchema,
  recordPayment,
  reversePayment,
  writeOffEntry,
} from './payments';

function setUpEntry(overrides = {}) {
  const store = new MemoryStore();
  const { id: entryId } = store.add('financeEntries', { amountCents: 100_000, ...overrides });
  const payment = { entryId, paymentDate: '2027-01-08', note: '' };
  return {
    store,
    readEntry: () => store.read('financeEntries', entryId),
    pay: (paymentId: string, amountCents: number, allowsOverpayment = false) =>
      store.runTransaction((transaction) =>
        recordPayment(transaction, { ...payment, paymentId, amountCents, allowsOverpayment }),
      ),
    reverse: (paymentId: string) =>
      store.runTransaction((transaction) => reversePayment(transaction, paymentId)),
    writeOff: (balanceCents: number) =>
      store.runTransaction((transaction) =>
        writeOffEntry(transaction, { entryId, balanceCents, reason: 'Damage' }),
      ),
    cancel: () => store.runTransaction((transaction) => cancelEntry(transaction, entryId)),
  };
}

test.each([
  ['23:00 on the due date', '2027-01-12T02:00:00Z', false],
  ['midnight after the due date', '2027-01-12T03:00:00Z', true],
])('at %s in São Paulo (%s), isOverdue is %s', (_, instant, expected) => {
  const entry = setUpEntry({ dueDate: '2027-01-11' }).readEntry();
  expect(isOverdue(entry, getBusinessDate(instant, DEFAULT_TIME_ZONE))).toBe(expected);
});

test('any sequence of payments, reversals and retries leaves paidCents equal to the net of its payments', async () => {
  // Steps draw from few ids, so most sequences repeat a payment or a reversal.
  const stepArbitrary = fc.record({ action: fc.constantFrom('pay', 'reverse'), index: fc.nat(5) });
  const amountsArbitrary = fc.array(fc.integer({ min: 1, max: 70_000 }), { minLength: 6, maxLength: 6 });

  const property = fc.asyncProperty(
    amountsArbitrary,
    fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
    async (amounts, steps) => {
      const { store, pay, reverse, readEntry } = setUpEntry();
      const netCentsByIndex = new Map<number, number>();
      for (const { action, index } of steps) {
        if (action === 'pay') {
          await pay(`payment-${index}`, amounts[index], true);
          if (!netCentsByIndex.has(index)) netCentsByIndex.set(index, amounts[index]);
        } else if (netCentsByIndex.has(index)) {
          await reverse(`payment-${index}`);
          netCentsByIndex.set(index, 0);
        }
        const paidCents = [...netCentsByIndex.values()].reduce((sum, cents) => sum + cents, 0);
        const status = paidCents === 0 ? 'open' : paidCents < 100_000 ? 'partial' : 'paid';
        expect(readEntry()).toMatchObject({ paidCents, status });
        expect(sumAmountCents(store.list('payments'))).toBe(paidCents);
      }
    },
  );
  await fc.assert(property, { seed: 6, numRuns: 200 });
});

test('a payment above the balance needs a confirmation', async () => {
  await expect(setUpEntry().pay('payment', 100_001)).rejects.toEqual(
    new DomainError('finance.exceedsBalance', { balanceCents: 100_000, amountCents: 100_001 }),
  );
});

test('the retry of a full payment is not taken for an overpayment', async () => {
  const { pay, readEntry } = setUpEntry();
  await pay('payment', 100_000);
  await pay('payment', 100_000);
  expect(readEntry().paidCents).toBe(100_000);
});

test('a payment id that returns with another amount is a conflict', async () => {
  const { pay } = setUpEntry();
  await pay('payment', 40_000);
  await expect(pay('payment', 50_000)).rejects.toMatchObject({ code: 'common.conflict' });
});

test('a payment date after today is refused', () => {
  const input = { amountCents: 1, paymentDate: '2027-01-12', note: '' };
  expect(createPaymentInputSchema('2027-01-11').safeParse(input).error.issues).toMatchObject([
    { message: 'finance.futurePaymentDate' },
  ]);
});

test('a cancelled entry takes no payment', async () => {
  const { pay, cancel } = setUpEntry();
  await cancel();
  await expect(pay('payment', 100)).rejects.toMatchObject({ code: 'finance.entryCancelled' });
});

test('a reversal cannot be reversed', async () => {
  const { pay, reverse } = setUpEntry();
  await pay('payment', 100);
  await reverse('payment');
  await expect(reverse('payment-reversal')).rejects.toMatchObject({ code: 'finance.reversalIsFinal' });
});

test('an entry with net payments cannot be cancelled', async () => {
  const { pay, cancel } = setUpEntry();
  await pay('payment', 100);
  await expect(cancel()).rejects.toMatchObject({ code: 'finance.hasPayments' });
});

test('a write-off lowers the amount to what was paid, once', async () => {
  const { pay, writeOff, readEntry } = setUpEntry();
  await pay('payment', 40_000);
  await writeOff(60_000);
  await writeOff(60_000);
  expect(readEntry()).toMatchObject({ status: 'paid', amountCents: 40_000, writtenOffCents: 60_000 });
});

test('a write-off refuses a balance that changed after the user saw it', async () => {
  const { pay, writeOff } = setUpEntry();
  await pay('payment', 40_000);
  await expect(writeOff(100_000)).rejects.toMatchObject({ code: 'finance.balanceChanged' });
});

test.each([
  [50_000, [50_000, 0]],
  [70_000, [60_000, 10_000]],
  [170_000, [60_000, 110_000]],
])('a transfer of %d cents is allocated as %j', (amountCents, expected) => {
  const entries = [
    setUpEntry({ paidCents: 40_000, status: 'partial' }).readEntry(),
    setUpEntry().readEntry(),
  ];
  expect(allocateTransfer(entries, amountCents)).toEqual(expected);
});
