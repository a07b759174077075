import { buildInvoiceKey } from '../../../../../../dev/seed/recordBuilders';
import { MemoryStore } from '../../../../../../test/support/memoryStore';
import { createDraftLoads } from './saveDrafts';

function importLoads(store: MemoryStore, keyCounts: number[]): Promise<string[]> {
  const drafts = keyCounts.map((length, draftIndex) => ({
    id: String(draftIndex),
    input: { invoiceKeys: Array.from({ length }, (_, index) => buildInvoiceKey(index)) },
  }));
  return createDraftLoads({ write: (work) => store.runTransaction(work) }, 'import', drafts, jest.fn());
}

test('a load takes 2,000 invoices', async () => {
  const store = new MemoryStore();
  await importLoads(store, [2_000]);
  expect(store.list('loads')[0].invoiceKeys).toHaveLength(2_000);
});

test('a load of 2,001 invoices is refused before any other load is created', async () => {
  const store = new MemoryStore();
  await expect(importLoads(store, [1, 2_001])).rejects.toMatchObject({ code: 'common.tooManyInvoiceKeys' });
  expect(store.list('loads')).toEqual([]);
});

test('a repeated import creates each load once', async () => {
  const store = new MemoryStore();
  await importLoads(store, [1]);
  await importLoads(store, [1, 2]);
  expect(store.list('loads').map(({ number }) => number)).toEqual([1, 2]);
});
