import { buildRecord } from '../../../../dev/seed/recordBuilders';
import { MemoryStore } from '../../../../test/support/memoryStore';
import { billLoadNow, billTransportDocument, cancelUnpaidReceivable } from '../fiscal/billing';
import { cancelLoad } from '../loads/cancelLoad';
import { updateLoad } from '../loads/saveLoad';
import { cancelEntry } from './cancellation';
import { applyPayment } from './entries';
import { recordManualBilling } from './manualBilling';
import { type EntryInput, toEntryInput } from './saveEntry';

const LINKS = { customerId: 'customer', loadId: 'load' };

let store: MemoryStore;

beforeEach(() => {
  store = new MemoryStore();
  store.add('companies', { id: 'company' });
  store.add('customers', { id: 'customer' });
  store.add('loads', { id: 'load', customerId: 'customer' });
  store.add('loadCharges', { id: 'load', amountCents: 307_000 });
  store.add('taxDocuments', { id: 'document', loadId: 'load' });
  store.add('taxDocumentContents', { id: 'document', totalCents: 338_001 });
});

function billManually(changes: Partial<EntryInput> = {}): Promise<void> {
  const entry = buildRecord('financeEntries', 'company', { ...LINKS, amountCents: 300_000 });
  const newEntry = { ...toEntryInput(entry), instalmentCount: 2, ...changes };
  return store.runTransaction((transaction) =>
    recordManualBilling(transaction, { entryId: 'entry', newEntry }),
  );
}

const billNow = () =>
  store.runTransaction((transaction) =>
    billLoadNow(transaction, { loadId: 'load', receivableId: 'automatic' }),
  );
const runOnDocument = (operation) =>
  store.runTransaction((transaction) => operation(transaction, store.read('taxDocuments', 'document')));
const cancelInstalment = (entryId: string) =>
  store.runTransaction((transaction) => cancelEntry(transaction, entryId));
const paySecondInstalment = () =>
  store.runTransaction((transaction) =>
    applyPayment(transaction, {
      paymentId: 'payment',
      entryId: 'entry-2',
      amountCents: 150_000,
      paymentDate: '2027-01-11',
    }),
  );
const listLiveCents = () =>
  store
    .list('financeEntries')
    .filter(({ status }) => status !== 'cancelled')
    .map(({ amountCents }) => amountCents);

test('the load counts as billed, and its charge becomes the total', async () => {
  await billManually();
  expect(store.read('loadCharges', 'load')).toMatchObject({ receivableId: 'entry', amountCents: 300_000 });
});

test('a charge that a tax document states is kept', async () => {
  store.add('loads', {
    ...store.read('loads', 'load'),
    taxDocument: { id: 'document', status: 'authorized' },
  });
  await billManually();
  expect(store.read('loadCharges', 'load')).toMatchObject({ receivableId: 'entry', amountCents: 307_000 });
});

test('a stored manual receivable can become the billing', async () => {
  const { id: entryId } = store.add('financeEntries', { ...LINKS, status: 'partial', paidCents: 100 });
  await store.runTransaction((transaction) => recordManualBilling(transaction, { entryId, newEntry: null }));
  expect(store.read('loadCharges', 'load').receivableId).toBe(entryId);
});

test('a retry after a payment has no further effect', async () => {
  await billManually();
  await paySecondInstalment();
  await billManually();
  expect(store.list('financeEntries')).toMatchObject([{ paidCents: 0 }, { paidCents: 150_000 }]);
});

test('a billed load is refused', async () => {
  await billNow();
  await expect(billManually()).rejects.toMatchObject({ code: 'finance.loadAlreadyBilled' });
});

test.each<[Partial<EntryInput>, string]>([
  [{ partyKind: 'other' }, 'finance.notLoadCustomer'],
  [{ kind: 'payable' }, 'common.invalidValue'],
  [{ loadId: null }, 'common.invalidValue'],
])('an entry with %j is refused', async (changes, code) => {
  await expect(billManually(changes)).rejects.toMatchObject({ code });
});

describe('a load billed in two instalments', () => {
  beforeEach(() => billManually());

  test('gets nothing more from "Bill now"', async () => {
    await billNow();
    expect(listLiveCents()).toEqual([150_000, 150_000]);
  });

  test('divides an authorized document’s total between them', async () => {
    await runOnDocument(billTransportDocument);
    expect(listLiveCents()).toEqual([169_001, 169_000]);
  });

  test('divides an edited charge between them', async () => {
    await store.runTransaction((transaction) =>
      updateLoad(transaction, { loadId: 'load', changes: { chargeCents: 200_000 } }),
    );
    expect(listLiveCents()).toEqual([100_000, 100_000]);
  });

  test('can be billed again in full after one is cancelled', async () => {
    await cancelInstalment('entry-2');
    await billNow();
    expect(listLiveCents()).toEqual([300_000]);
  });

  test('cancels both with the load', async () => {
    await store.runTransaction((transaction) => cancelLoad(transaction, 'load'));
    expect(listLiveCents()).toEqual([]);
  });

  test('refuses to cancel one while the other has a payment', async () => {
    await paySecondInstalment();
    await expect(cancelInstalment('entry')).rejects.toMatchObject({ code: 'finance.instalmentHasPayments' });
  });

  test('keeps both when its document is cancelled after a payment', async () => {
    await paySecondInstalment();
    await runOnDocument(cancelUnpaidReceivable);
    expect(listLiveCents()).toEqual([150_000, 150_000]);
  });
});
