import { buildInvoiceKey } from '../../../../dev/seed/recordBuilders';
import { SENDER } from '../../../../test/fixtures/fiscalSubjects';
import { MemoryStore } from '../../../../test/support/memoryStore';
import type { FinanceEntry } from '../finance';
import type { Trip } from '../trips';
import { cancelLoad } from './cancelLoad';
import type { LoadInput } from './loadInput';
import { createLoad, updateLoad } from './saveLoad';
import type { Load } from './schemas';

const KEYS = [buildInvoiceKey(1), buildInvoiceKey(2)];
const CHECK: Load['check'] = {
  conferenceId: 'check',
  checkedAt: '2027-01-11T12:00:00.000Z',
  result: 'ok',
  volumesCounted: 10,
  acceptance: null,
};
const AUTHORIZED: Load['taxDocument'] = { id: 'document', status: 'authorized' };

let store: MemoryStore;

beforeEach(() => {
  store = new MemoryStore();
  store.add('customers', { id: 'customer', name: 'Grãos do Vale' });
});

function addLoad(overrides: Partial<Load> = {}): void {
  store.add('loads', { id: 'load', invoiceKeys: KEYS, ...overrides });
  store.add('loadCharges', { id: 'load', amountCents: 100_000 });
}

function addBilledLoad(overrides: Partial<FinanceEntry> = {}): void {
  addLoad();
  store.add('financeEntries', {
    id: 'receivable',
    source: 'load',
    loadId: 'load',
    amountCents: 100_000,
    ...overrides,
  });
  store.add('loadCharges', { id: 'load', amountCents: 100_000, receivableId: 'receivable' });
}

function addTripLoad(overrides: Partial<Trip> = {}): void {
  store.add('trips', { id: 'trip', loadIds: ['other', 'load'], ...overrides });
  addLoad({ status: 'awaitingCheck', trip: { id: 'trip', number: 900, plate: '', status: 'planned' } });
}

function editLoad(changes: Partial<LoadInput>, sendsToCheck = false): Promise<void> {
  return store.runTransaction((transaction) =>
    updateLoad(transaction, { loadId: 'load', changes, sendsToCheck }),
  );
}

function readLoad(): Load {
  return store.read('loads', 'load');
}

describe('createLoad', () => {
  test.each([
    [{}, 'draft'],
    [{ customerId: 'customer', volumeCount: 0, weightKg: 10 }, 'draft'],
    [{ customerId: 'customer', volumeCount: 1, weightKg: 10 }, 'ready'],
  ])('a load with %j is %s', async (input, status) => {
    await store.runTransaction((transaction) => createLoad(transaction, 'load', input));
    expect(readLoad()).toMatchObject({ number: 1, status });
  });

  test('a load without a price gets a charge of zero', async () => {
    await store.runTransaction((transaction) => createLoad(transaction, 'load', {}));
    expect(store.read('loadCharges', 'load')).toMatchObject({ amountCents: 0, receivableId: null });
  });

  test('the same id with another charge is a conflict', async () => {
    await store.runTransaction((transaction) => createLoad(transaction, 'load', { chargeCents: 100 }));
    await expect(
      store.runTransaction((transaction) => createLoad(transaction, 'load', { chargeCents: 200 })),
    ).rejects.toMatchObject({ code: 'common.conflict' });
  });
});

describe('updateLoad', () => {
  test('completing a draft makes it ready', async () => {
    addLoad({ status: 'draft', volumeCount: null });
    await editLoad({ volumeCount: 4 });
    expect(readLoad().status).toBe('ready');
  });

  test('clearing the weight of a ready load makes it a draft', async () => {
    addLoad();
    await editLoad({ weightKg: null });
    expect(readLoad().status).toBe('draft');
  });

  test('a ready load can be sent to check', async () => {
    addLoad();
    await editLoad({}, true);
    expect(readLoad().status).toBe('awaitingCheck');
  });

  test('a draft cannot be sent to check', async () => {
    addLoad({ status: 'draft', volumeCount: null });
    await expect(editLoad({}, true)).rejects.toMatchObject({ code: 'loads.incomplete' });
  });

  test.each([
    { volumeCount: 9 },
    { invoiceKeys: KEYS.slice(1) },
    { invoiceKeys: [...KEYS, buildInvoiceKey(3)] },
  ])('changing %j after a check requires a new one', async (changes) => {
    addLoad({ status: 'checked', check: CHECK });
    await editLoad(changes);
    expect(readLoad()).toMatchObject({ status: 'awaitingCheck', check: null });
  });

  test.each([{ weightKg: 1 }, { invoiceKeys: [...KEYS].reverse() }])(
    'changing %j keeps the check',
    async (changes) => {
      addLoad({ status: 'checked', check: CHECK });
      await editLoad(changes);
      expect(readLoad()).toMatchObject({ status: 'checked', check: CHECK });
    },
  );

  test('correcting a key in transit does not move the load back', async () => {
    addLoad({ status: 'inTransit', check: CHECK });
    await editLoad({ invoiceKeys: KEYS.slice(1) });
    expect(readLoad()).toMatchObject({ status: 'inTransit', check: CHECK });
  });

  test.each<[Partial<Load>, Partial<LoadInput>, string]>([
    [{ taxDocument: AUTHORIZED }, { weightKg: 1 }, 'loads.lockedByDocument'],
    [{ taxDocument: { id: 'document', status: 'pending' } }, { chargeCents: 1 }, 'loads.lockedByDocument'],
    [{ status: 'inTransit' }, { volumeCount: 1 }, 'loads.lockedByDeparture'],
    [{ status: 'checked', check: CHECK }, { weightKg: null }, 'loads.incomplete'],
    [{ status: 'cancelled' }, { description: 'Chairs' }, 'loads.cancelled'],
  ])('a load with %j refuses %j', async (overrides, changes, code) => {
    addLoad(overrides);
    await expect(editLoad(changes)).rejects.toMatchObject({ code });
  });

  describe('under an authorized document', () => {
    const senderWithoutPostalCode = { ...SENDER, address: { ...SENDER.address, postalCode: '' } };

    test('the NCM and an empty postcode can be entered', async () => {
      addLoad({ taxDocument: AUTHORIZED, sender: senderWithoutPostalCode });
      await editLoad({ productCode: '94033000', sender: SENDER });
      expect(readLoad()).toMatchObject({ productCode: '94033000', sender: SENDER });
    });

    test.each([
      ['a stated postcode', SENDER, { ...SENDER, address: { ...SENDER.address, postalCode: '01001000' } }],
      ['a name together with an empty postcode', senderWithoutPostalCode, { ...SENDER, name: 'Papel Norte' }],
    ])('%s cannot change', async (_title, sender, changedSender) => {
      addLoad({ taxDocument: AUTHORIZED, sender });
      await expect(editLoad({ sender: changedSender })).rejects.toMatchObject({
        code: 'loads.lockedByDocument',
      });
    });
  });

  test('a rejected document locks nothing', async () => {
    addLoad({ taxDocument: { id: 'document', status: 'rejected' } });
    await editLoad({ weightKg: 1 });
    expect(readLoad().weightKg).toBe(1);
  });

  test('volumes and a charge that the document lacked can still be entered', async () => {
    store.add('loads', { id: 'load', status: 'draft', volumeCount: null, taxDocument: AUTHORIZED });
    await editLoad({ volumeCount: 3, chargeCents: 50_000 });
    expect(readLoad().status).toBe('ready');
    expect(store.read('loadCharges', 'load').amountCents).toBe(50_000);
  });

  test('an unpaid receivable follows the charge and the customer', async () => {
    addBilledLoad();
    store.add('customers', { id: 'buyer', name: 'Papel Norte' });
    await editLoad({ chargeCents: 120_000, customerId: 'buyer' });
    expect(store.read('financeEntries', 'receivable')).toMatchObject({
      amountCents: 120_000,
      customerId: 'buyer',
      partyName: 'Papel Norte',
    });
  });

  test('the charge of a partly paid load cannot change', async () => {
    addBilledLoad({ status: 'partial', paidCents: 1 });
    await expect(editLoad({ chargeCents: 120_000 })).rejects.toMatchObject({
      code: 'loads.receivableSettled',
    });
  });

  test('the charge of a billed load cannot be cleared', async () => {
    addBilledLoad();
    await expect(editLoad({ chargeCents: null })).rejects.toMatchObject({ code: 'loads.billed' });
  });
});

describe('cancelLoad', () => {
  const runCancellation = (): Promise<void> =>
    store.runTransaction((transaction) => cancelLoad(transaction, 'load'));

  test('takes the load off its trip', async () => {
    addTripLoad();
    await runCancellation();
    expect(readLoad()).toMatchObject({ status: 'cancelled', trip: null });
    expect(store.read('trips', 'trip').loadIds).toEqual(['other']);
  });

  test('cancels the unpaid receivable', async () => {
    addBilledLoad();
    await runCancellation();
    expect(store.read('financeEntries', 'receivable').status).toBe('cancelled');
    expect(store.read('loadCharges', 'load').receivableId).toBeNull();
  });

  test.each([
    ['loads.alreadyDeparted', () => addLoad({ status: 'inTransit' })],
    ['loads.documentIsLive', () => addLoad({ taxDocument: AUTHORIZED })],
    ['loads.receivableHasPayments', () => addBilledLoad({ status: 'partial', paidCents: 1 })],
    ['trips.liveManifest', () => addTripLoad({ manifest: AUTHORIZED })],
  ])('refuses with %s', async (code, addRecords) => {
    addRecords();
    await expect(runCancellation()).rejects.toMatchObject({ code });
  });
});
