import { EMPTY_ADDRESS, importLoads, importLoadsRequestSchema } from '@eixo/domain';

import { buildInvoiceKey } from '../../../../../../dev/seed/recordBuilders';
import { MemoryStore } from '../../../../../../test/support/memoryStore';
import { createDraftLoads } from './saveDrafts';

const PAYER = {
  name: 'Móveis Aurora',
  taxId: '11222333000181',
  city: 'Campinas, SP',
  phone: '',
  email: '',
  stateRegistration: '',
  paymentTermsDays: null,
  address: EMPTY_ADDRESS,
};

function importDrafts(store: MemoryStore, drafts: object[], reportProgress = jest.fn()): Promise<string[]> {
  const call = (_name, request) =>
    store.runTransaction((transaction) => importLoads(transaction, importLoadsRequestSchema.parse(request)));
  const identifiedDrafts = drafts.map((draft, index) => ({ id: String(index), input: {}, ...draft }));
  return createDraftLoads({ call }, 'import', identifiedDrafts, reportProgress);
}

function importKeyCounts(
  store: MemoryStore,
  keyCounts: number[],
  reportProgress = jest.fn(),
): Promise<string[]> {
  const drafts = keyCounts.map((length) => ({
    input: { invoiceKeys: Array.from({ length }, (_, index) => buildInvoiceKey(index)) },
  }));
  return importDrafts(store, drafts, reportProgress);
}

test('a load takes 2,000 invoices', async () => {
  const store = new MemoryStore();
  await importKeyCounts(store, [2_000]);
  expect(store.list('loads')[0].invoiceKeys).toHaveLength(2_000);
});

test('a load of 2,001 invoices is refused before any other load is created', async () => {
  const store = new MemoryStore();
  await expect(importKeyCounts(store, [1, 2_001])).rejects.toMatchObject({
    code: 'common.tooManyInvoiceKeys',
  });
  expect(store.list('loads')).toEqual([]);
});

test('a repeated import creates each load once', async () => {
  const store = new MemoryStore();
  await importKeyCounts(store, [1]);
  await importKeyCounts(store, [1, 2]);
  expect(store.list('loads').map(({ number }) => number)).toEqual([1, 2]);
});

test('120 loads take three requests and are numbered in the order of their drafts', async () => {
  const store = new MemoryStore();
  const reportProgress = jest.fn();

  const loadIds = await importDrafts(store, Array(120).fill({}), reportProgress);

  expect(reportProgress.mock.calls).toEqual([[0], [50], [100]]);
  expect(loadIds.map((id) => store.read('loads', id).number)).toEqual(loadIds.map((_, index) => index + 1));
});

test('a request holds at most 10,000 invoices', async () => {
  const reportProgress = jest.fn();
  await importKeyCounts(new MemoryStore(), [...Array(5).fill(2_000), 1], reportProgress);
  expect(reportProgress.mock.calls).toEqual([[0], [5]]);
});

test('a new payer of two loads is created once, with its first spelling', async () => {
  const store = new MemoryStore();
  const drafts = ['Móveis Aurora', 'MOVEIS AURORA LTDA'].map((name) => ({
    needsCustomer: true,
    createsCustomer: true,
    newCustomer: { ...PAYER, name },
  }));

  await importDrafts(store, drafts);

  expect(store.list('customers')).toMatchObject([{ id: 'import-11222333000181', name: 'Móveis Aurora' }]);
  expect(store.list('loads')).toMatchObject(
    Array(2).fill({ customerId: 'import-11222333000181', customerName: 'Móveis Aurora' }),
  );
});
