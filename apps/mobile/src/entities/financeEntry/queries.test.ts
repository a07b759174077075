import { buildRecord } from '../../../../../dev/seed/recordBuilders';
import { createTestCache } from '../../../../../test/support/testCache';
import {
  getFinanceSummary,
  getPaidTotal,
  getTripResult,
  listCollectionNotes,
  listDebtors,
  listEntries,
  listOpenPartyEntries,
} from './queries';

const TODAY = '2027-01-11';

const buildEntry = (id: string, overrides) => buildRecord('financeEntries', 'company', { id, ...overrides });

const ENTRIES = [
  buildEntry('partial', {
    dueDate: '2027-01-10',
    customerId: 'aurora',
    paidCents: 40_000,
    status: 'partial',
  }),
  buildEntry('oldest', { dueDate: '2026-12-01', customerId: 'aurora', amountCents: 5_000 }),
  buildEntry('typedName', { dueDate: '2027-01-05', partyName: 'Grãos do Vale', amountCents: 420_000 }),
  buildEntry('today', { dueDate: TODAY, amountCents: 20_000 }),
  buildEntry('later', { dueDate: '2027-01-12', amountCents: 30_000, reference: 'L-1042' }),
  buildEntry('paidInJanuary', { status: 'paid', paidCents: 100_000, lastPaymentDate: '2027-01-01' }),
  buildEntry('paidInDecember', { status: 'paid', paidCents: 100_000, lastPaymentDate: '2026-12-31' }),
  buildEntry('cancelled', { dueDate: '2027-01-01', status: 'cancelled' }),
  buildEntry('payable', { dueDate: '2027-01-01', kind: 'payable' }),
];

async function listEntryIds(filter, search = ''): Promise<string[]> {
  const cache = await createTestCache({ financeEntries: ENTRIES });
  const entries = await listEntries.run(cache, {
    kind: 'receivable',
    filter,
    search,
    today: TODAY,
    limit: 30,
  });
  return entries.map(({ id }) => id);
}

test('the summary splits the open balance by due date', async () => {
  const cache = await createTestCache({ financeEntries: ENTRIES });
  expect(await getFinanceSummary.run(cache, { kind: 'receivable', today: TODAY })).toEqual({
    overdue: { cents: 485_000, count: 3 },
    dueToday: { cents: 20_000, count: 1 },
    later: { cents: 30_000, count: 1 },
  });
});

test('the paid total covers its period only', async () => {
  const cache = await createTestCache({ financeEntries: ENTRIES });
  expect(await getPaidTotal.run(cache, { kind: 'receivable', startDate: '2027-01-01' })).toEqual({
    cents: 100_000,
    count: 1,
  });
});

test.each([
  ['open', ['oldest', 'typedName', 'partial', 'today', 'later']],
  ['due', ['oldest', 'typedName', 'partial', 'today']],
  ['overdue', ['oldest', 'typedName', 'partial']],
  ['paid', ['paidInJanuary', 'paidInDecember']],
  ['cancelled', ['cancelled']],
])('the %s filter lists %j', async (filter, expected) => {
  expect(await listEntryIds(filter)).toEqual(expected);
});

test.each([
  ['GRAOS', ['typedName']],
  ['l-1042', ['later']],
  ['4.200,00', ['typedName']],
])('the search %s finds %j', async (search, expected) => {
  expect(await listEntryIds('open', search)).toEqual(expected);
});

test('debtors are grouped by party, largest total first', async () => {
  const cache = await createTestCache({ financeEntries: ENTRIES });
  expect(await listDebtors.run(cache, { search: '', today: TODAY, limit: 30 })).toMatchObject([
    { id: 'name-graos-do-vale', cents: 420_000, count: 1 },
    { id: 'aurora', cents: 65_000, count: 2, oldestEntry: { id: 'oldest' } },
  ]);
});

test('debtors with equal totals keep their order on a longer page', async () => {
  const cache = await createTestCache({
    financeEntries: ['b', 'c', 'a'].map((id) => buildEntry(id, { customerId: id, dueDate: '2027-01-01' })),
  });
  const listIds = async (limit: number) =>
    (await listDebtors.run(cache, { search: '', today: TODAY, limit })).map(({ id }) => id);

  expect([await listIds(2), await listIds(3)]).toEqual([
    ['a', 'b'],
    ['a', 'b', 'c'],
  ]);
});

test('a party’s entries of one due date do not follow the order in which they synced', async () => {
  const cache = await createTestCache({
    financeEntries: ['b', 'c', 'a'].map((id) => buildEntry(id, { customerId: 'aurora', dueDate: TODAY })),
  });
  const entries = await listOpenPartyEntries.run(cache, { kind: 'receivable', partyKey: 'aurora' });

  expect(entries.map(({ id }) => id)).toEqual(['a', 'b', 'c']);
});

test('a debtor search keeps the party’s whole total', async () => {
  const cache = await createTestCache({ financeEntries: ENTRIES });
  expect(await listDebtors.run(cache, { search: 'moveis', today: TODAY, limit: 30 })).toMatchObject([
    { id: 'aurora', cents: 65_000 },
  ]);
});

test('an entry shows its own notes and its customer’s, but not another entry’s', async () => {
  const collectionNotes = ['partial', 'oldest', null].map((entryId) =>
    buildRecord('collectionNotes', 'company', { entryId, customerId: 'aurora', text: entryId ?? 'customer' }),
  );
  const cache = await createTestCache({ collectionNotes });
  const notes = await listCollectionNotes.run(cache, { customerId: 'aurora', entryIds: ['partial'] });
  expect(notes.map(({ text }) => text).sort()).toEqual(['customer', 'partial']);
});

describe('a trip’s result', () => {
  const buildPayable = (id: string, overrides) =>
    buildEntry(id, { kind: 'payable', tripId: 'trip', ...overrides });
  const advance = buildPayable('advance', { category: 'aggregate', amountCents: 200_000 });

  async function getResult(tripOverrides, financeEntries) {
    const cache = await createTestCache({
      trips: [
        buildRecord('trips', 'company', { id: 'trip', loadIds: ['priced', 'unpriced'], ...tripOverrides }),
      ],
      loadCharges: [
        buildRecord('loadCharges', 'company', { id: 'priced', amountCents: 700_000 }),
        buildRecord('loadCharges', 'company', { id: 'unpriced', amountCents: 0 }),
      ],
      financeEntries,
    });
    return getTripResult.run(cache, 'trip');
  }

  test('is its loads’ charges less the live payables of the trip and its loads', async () => {
    const result = await getResult({}, [
      buildPayable('fuel', { category: 'fuel', amountCents: 90_000, loadId: 'priced' }),
      buildPayable('unloading', { category: 'other', amountCents: 10_000, tripId: null, loadId: 'priced' }),
      buildPayable('cancelled', { status: 'cancelled' }),
      buildEntry('receivable', { loadId: 'priced' }),
    ]);
    expect(result).toMatchObject({ revenueCents: 700_000, resultCents: 600_000, unpricedLoadCount: 1 });
  });

  test('counts the whole agreed freight before the settlement', async () => {
    const trip = { aggregateId: 'aggregate', agreedFreightCents: 500_000, advanceEntryId: 'advance' };
    expect((await getResult(trip, [advance])).costs).toEqual([
      { category: 'aggregate', amountCents: 500_000 },
    ]);
  });

  test('counts the advance and the balance after the settlement', async () => {
    const trip = { aggregateId: 'aggregate', agreedFreightCents: 500_000, settlement: { id: 'settlement' } };
    const balance = buildPayable('balance', { category: 'aggregate', amountCents: 270_000 });
    expect((await getResult(trip, [advance, balance])).resultCents).toBe(230_000);
  });
});
