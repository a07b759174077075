import fc from 'fast-check';

import { MemoryStore } from '../../../../test/support/memoryStore';
import { LIMITS } from '../core';
import { sumAmountCents } from './entries';
import {
  createManualEntries,
  type EntryInput,
  entryInputSchema,
  MAX_INSTALMENT_COUNT,
  splitIntoInstalments,
  toEntryInput,
  updateEntry,
} from './saveEntry';

const INPUT: EntryInput = {
  kind: 'payable',
  partyKind: 'other',
  partyName: 'Pneus Bandeirantes',
  customerId: null,
  aggregateId: null,
  description: 'Tyres',
  category: 'maintenance',
  amountCents: 100_000,
  dueDate: '2027-01-31',
  instalmentCount: 3,
  loadId: null,
  loadPurpose: null,
  tripId: null,
  vehicleId: null,
};

function editEntry(store: MemoryStore, openedEntry, changes: Partial<EntryInput>): Promise<void> {
  return store.runTransaction((transaction) =>
    updateEntry(transaction, openedEntry, { ...toEntryInput(openedEntry), ...changes }),
  );
}

test('instalments add up exactly and differ by at most one cent', () => {
  const property = fc.property(
    fc.integer({ min: MAX_INSTALMENT_COUNT, max: LIMITS.amountCents }),
    fc.integer({ min: 1, max: MAX_INSTALMENT_COUNT }),
    (amountCents, instalmentCount) => {
      const instalments = splitIntoInstalments({ ...INPUT, amountCents, instalmentCount });
      expect(sumAmountCents(instalments)).toBe(amountCents);
      expect(instalments[0].amountCents - instalments.at(-1).amountCents).toBeLessThanOrEqual(1);
    },
  );
  fc.assert(property, { seed: 6 });
});

test('a repeated save creates each monthly instalment once', async () => {
  const store = new MemoryStore();
  await store.runTransaction((transaction) => createManualEntries(transaction, 'entry', INPUT));
  await store.runTransaction((transaction) => createManualEntries(transaction, 'entry', INPUT));
  expect(store.list('financeEntries')).toMatchObject([
    { description: '1/3 Tyres', amountCents: 33_334, dueDate: '2027-01-31' },
    { description: '2/3 Tyres', amountCents: 33_333, dueDate: '2027-02-28' },
    { description: '3/3 Tyres', amountCents: 33_333, dueDate: '2027-03-31' },
  ]);
});

test('an entry takes its party’s name and its link’s reference from the records', async () => {
  const store = new MemoryStore();
  const links = { customerId: store.add('customers').id, loadId: store.add('loads', { number: 42 }).id };
  await store.runTransaction((transaction) =>
    createManualEntries(transaction, 'entry', { ...INPUT, ...links, partyKind: 'customer' }),
  );
  expect(store.read('financeEntries', 'entry')).toMatchObject({
    partyName: 'Móveis Aurora',
    reference: 'L-0042',
  });
});

test.each([
  [{ partyKind: 'customer', amountCents: null }, ['amountCents', 'customerId']],
  [{ partyName: ' ' }, ['partyName']],
  [{ amountCents: 2 }, ['instalmentCount']],
  [{ amountCents: 0 }, ['amountCents']],
  [{ amountCents: LIMITS.amountCents + 1 }, ['amountCents']],
  [{ instalmentCount: MAX_INSTALMENT_COUNT + 1 }, ['instalmentCount']],
  [{ description: 'a'.repeat(LIMITS.nameLength + 1) }, ['description']],
  [{ kind: 'receivable', loadId: 'load' }, ['loadPurpose']],
])('the input %j has errors at %j', (changes, expected) => {
  const { issues } = entryInputSchema.safeParse({ ...INPUT, ...changes }).error;
  expect(issues.map(({ path }) => path[0])).toEqual(expected);
});

test('an input at every limit is saved', async () => {
  const store = new MemoryStore();
  const input = entryInputSchema.parse({
    ...INPUT,
    amountCents: LIMITS.amountCents,
    instalmentCount: MAX_INSTALMENT_COUNT,
    description: 'a'.repeat(LIMITS.nameLength),
  });
  await store.runTransaction((transaction) => createManualEntries(transaction, 'entry', input));
  expect(sumAmountCents(store.list('financeEntries'))).toBe(LIMITS.amountCents);
});

test('lowering the amount to what was paid closes the entry', async () => {
  const store = new MemoryStore();
  const entry = store.add('financeEntries', { paidCents: 40_000, status: 'partial' });
  await editEntry(store, entry, { amountCents: 40_000 });
  expect(store.read('financeEntries', entry.id).status).toBe('paid');
});

test('the amount cannot go below a payment made after the form opened', async () => {
  const store = new MemoryStore();
  const openedEntry = store.add('financeEntries');
  store.add('financeEntries', { ...openedEntry, paidCents: 40_000, status: 'partial' });
  await expect(editEntry(store, openedEntry, { amountCents: 30_000 })).rejects.toMatchObject({
    code: 'finance.amountBelowPaid',
  });
});

test('an edit of an automatic entry keeps its amount', async () => {
  const store = new MemoryStore();
  const entry = store.add('financeEntries', { source: 'load' });
  await editEntry(store, entry, { amountCents: 1, dueDate: '2030-01-01' });
  expect(store.read('financeEntries', entry.id)).toMatchObject({
    amountCents: 100_000,
    dueDate: '2030-01-01',
  });
});
