import { MemoryStore } from '../../../../test/support/memoryStore';

const DRIVER = { name: 'João Ribeiro', taxId: '11144477735', phone: '', archived: false };

test('createOnce accepts a repeated request', async () => {
  const store = new MemoryStore();
  await store.runTransaction((transaction) => transaction.createOnce('drivers', 'id', DRIVER));
  await store.runTransaction((transaction) => transaction.createOnce('drivers', 'id', DRIVER));
  expect(store.list('drivers')).toMatchObject([DRIVER]);
});

test('createOnce refuses the same id with other content', async () => {
  const store = new MemoryStore();
  await store.runTransaction((transaction) => transaction.createOnce('drivers', 'id', DRIVER));
  const request = store.runTransaction((transaction) =>
    transaction.createOnce('drivers', 'id', { ...DRIVER, name: 'Other' }),
  );
  await expect(request).rejects.toMatchObject({ code: 'common.conflict' });
});

test('an update writes only the fields that changed', async () => {
  const store = new MemoryStore();
  const { id } = store.add('drivers', DRIVER);
  const writes = await store.runTransaction(async (transaction) => {
    await transaction.update('drivers', id, { ...DRIVER, phone: '1' });
    return transaction.listWrites();
  });
  expect(writes).toEqual([
    { collection: 'drivers', id, mode: 'update', data: { phone: '1', updatedBy: 'user' } },
  ]);
});

test("another company's record is not found", async () => {
  const store = new MemoryStore();
  const { id } = store.add('drivers', { companyId: 'other-company' });
  expect(await store.runTransaction((transaction) => transaction.find('drivers', id))).toBeNull();
});

test("an upsert does not overwrite another company's record", async () => {
  const store = new MemoryStore();
  const { id } = store.add('drivers', { companyId: 'other-company' });
  await expect(
    store.runTransaction((transaction) => transaction.upsert('drivers', id, DRIVER)),
  ).rejects.toMatchObject({ code: 'common.conflict' });
});

test("an invalid value is refused with its schema's code and its field", async () => {
  const request = new MemoryStore().runTransaction((transaction) =>
    transaction.create('drivers', 'id', { ...DRIVER, name: 'x'.repeat(201) }),
  );
  await expect(request).rejects.toMatchObject({ code: 'common.nameTooLong', params: { field: 'name' } });
});

test('a tombstone keeps no personal field', async () => {
  const store = new MemoryStore();
  const { id } = store.add('drivers');
  await store.runTransaction((transaction) => transaction.delete('drivers', id));
  expect(Object.keys(store.read('drivers', id)).sort()).toEqual([
    'companyId',
    'deletedAt',
    'id',
    'updatedBy',
  ]);
});

test('a transaction with writes lists its written and replayed records, and no other that it read', async () => {
  const store = new MemoryStore();
  const [readDriver, replayedDriver] = [store.add('drivers'), store.add('drivers', DRIVER)];
  const paths = await store.runTransaction(async (transaction) => {
    await transaction.get('drivers', readDriver.id);
    await transaction.createOnce('drivers', replayedDriver.id, DRIVER);
    await transaction.createOnce('drivers', 'new', DRIVER);
    return transaction.listPaths();
  });
  expect(paths.map(({ id }) => id)).toEqual([replayedDriver.id, 'new']);
});

test('a transaction without writes lists every record that it read', async () => {
  const store = new MemoryStore();
  const { id } = store.add('drivers');
  const paths = await store.runTransaction(async (transaction) => {
    await Promise.all([transaction.get('drivers', id), transaction.find('drivers', 'missing')]);
    return transaction.listPaths();
  });
  expect(paths).toEqual([{ collection: 'drivers', id }]);
});
