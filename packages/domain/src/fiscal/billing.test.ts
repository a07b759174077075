import { MemoryStore } from '../../../../test/support/memoryStore';
import { billLoadNow, billTransportDocument, cancelUnpaidReceivable } from './billing';

/** 23:00 on 10 January in São Paulo. */
const NOW = new Date('2027-01-11T02:00:00Z');

function createStore({ customer = {}, load = {}, document = {}, totalCents = 338_000 } = {}) {
  const store = new MemoryStore();
  store.add('companies', { id: 'company', paymentTermsDays: 30 });
  store.add('customers', { id: 'customer', ...customer });
  store.add('loads', { id: 'load', ...load });
  store.add('loadCharges', { id: 'load', amountCents: 307_000 });
  store.add('taxDocumentContents', { id: 'document', totalCents });
  const taxDocument = store.add('taxDocuments', { id: 'document', loadId: 'load', ...document });
  const run = (work) => store.runTransaction(work, NOW);
  return {
    store,
    billNow: (receivableId = 'entry') =>
      run((transaction) => billLoadNow(transaction, { loadId: 'load', receivableId })),
    authorize: () => run((transaction) => billTransportDocument(transaction, taxDocument)),
    cancel: () => run((transaction) => cancelUnpaidReceivable(transaction, taxDocument)),
    changeEntry: (changes) => run((transaction) => transaction.update('financeEntries', 'entry', changes)),
  };
}

test('authorization bills the document total, due after the company terms from the business date', async () => {
  const { store, authorize } = createStore();

  await authorize();

  const entries = store.list('financeEntries');
  expect(entries).toMatchObject([
    { kind: 'receivable', source: 'load', amountCents: 338_000, dueDate: '2027-02-09', reference: 'L-0900' },
  ]);
  expect(store.read('loadCharges', 'load').receivableId).toBe(entries[0].id);
});

test('customer terms of zero days replace the company terms', async () => {
  const { store, billNow } = createStore({ customer: { paymentTermsDays: 0 } });

  await billNow();

  expect(store.list('financeEntries')).toMatchObject([{ amountCents: 307_000, dueDate: '2027-01-10' }]);
});

test('billing again, with the same or another id, creates no second receivable', async () => {
  const { store, billNow } = createStore();

  await billNow();
  await billNow();
  await billNow('other-entry');

  expect(store.list('financeEntries')).toHaveLength(1);
});

test('authorization raises a paid receivable to the document total, which makes it partial', async () => {
  const { store, billNow, authorize, changeEntry } = createStore();
  await billNow();
  await changeEntry({ paidCents: 307_000, status: 'paid' });

  await authorize();

  expect(store.list('financeEntries')).toMatchObject([{ amountCents: 338_000, status: 'partial' }]);
});

test('authorization keeps a write-off', async () => {
  const { store, billNow, authorize, changeEntry } = createStore();
  await billNow();
  await changeEntry({ writtenOffCents: 7_000, amountCents: 300_000 });

  await authorize();

  expect(store.read('financeEntries', 'entry').amountCents).toBe(331_000);
});

test('authorization replaces a cancelled receivable', async () => {
  const { store, billNow, authorize, changeEntry } = createStore();
  await billNow();
  await changeEntry({ status: 'cancelled' });

  await authorize();

  expect(store.list('financeEntries').map(({ status }) => status)).toEqual(['cancelled', 'open']);
});

test('"Bill now" takes the total of an authorized document over the charge', async () => {
  const { store, billNow } = createStore({ load: { taxDocument: { id: 'document', status: 'authorized' } } });

  await billNow();

  expect(store.read('financeEntries', 'entry').amountCents).toBe(338_000);
});

test('"Bill now" refuses a load whose charge is zero', async () => {
  const { store, billNow } = createStore();
  store.add('loadCharges', { id: 'load', amountCents: 0 });

  await expect(billNow()).rejects.toMatchObject({ code: 'fiscal.chargeMissing' });
});

test('a test document bills nothing', async () => {
  const { store, authorize } = createStore({ document: { environment: 'test' } });

  await authorize();

  expect(store.list('financeEntries')).toEqual([]);
});

test('cancelling a test document keeps a receivable from "Bill now"', async () => {
  const { store, billNow, cancel } = createStore({ document: { environment: 'test' } });
  await billNow();

  await cancel();

  expect(store.read('financeEntries', 'entry').status).toBe('open');
});

test('cancelling the document keeps a receivable that has payments', async () => {
  const { store, billNow, cancel, changeEntry } = createStore();
  await billNow();
  await changeEntry({ paidCents: 100, status: 'partial' });

  await cancel();

  expect(store.read('financeEntries', 'entry').status).toBe('partial');
});
