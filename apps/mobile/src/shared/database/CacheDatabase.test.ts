import { buildRecord } from '../../../../../dev/seed/recordBuilders';
import { createTestCache } from '../../../../../test/support/testCache';
import { matchSearch, sql } from './sql';

const customer = buildRecord('customers', 'company');
const tombstone = {
  id: customer.id,
  companyId: 'company',
  updatedBy: 'user',
  deletedAt: '2027-01-11T00:00:00Z',
};

test('an older version does not replace a newer one', async () => {
  const cache = await createTestCache();
  await cache.storeDocuments('customers', [{ version: 2, data: customer }]);
  await cache.storeDocuments('customers', [{ version: 1, data: { ...customer, name: 'Older' } }]);
  expect(await cache.findRecord('customers', customer.id)).toEqual(customer);
});

test('an older version does not restore a deleted record', async () => {
  const cache = await createTestCache();
  await cache.storeDocuments('customers', [{ version: 2, data: tombstone }]);
  await cache.storeDocuments('customers', [{ version: 1, data: customer }]);
  expect(await cache.findRecord('customers', customer.id)).toBeNull();
});

test("an edit replaces the load's invoice key rows", async () => {
  const load = buildRecord('loads', 'company', {
    invoiceKeys: Array.from({ length: 2_000 }, (_, index) => `${index}`),
  });
  const cache = await createTestCache({ loads: [load] });
  await cache.storeDocuments('loads', [{ version: 2, data: { ...load, invoiceKeys: ['new'] } }]);
  expect(await cache.selectRows(sql`SELECT access_key FROM invoice_keys`)).toEqual([{ access_key: 'new' }]);
});

test('a failed batch stores no cursor', async () => {
  const cache = await createTestCache();
  const unstorableCustomer = { ...customer, taxId: {} };
  await expect(
    cache.storeDocuments('customers', [{ version: 1, data: unstorableCustomer }], { state: { cursor: 1 } }),
  ).rejects.toBeDefined();
  expect(await cache.readState('cursor')).toBeNull();
});

test('a version that is already cached notifies nobody', async () => {
  const cache = await createTestCache({ customers: [customer] });
  const listener = jest.fn();
  cache.subscribe(listener);
  await cache.storeDocuments('customers', [{ version: 1, data: customer }]);
  expect(listener).not.toHaveBeenCalled();
});

test.each([
  ['aurora MOVEIS', 1],
  ['12.345.678/0001', 1],
  ["x' OR 1=1 --", 0],
  ['aurora santos', 0],
])('the search %j matches %i customers', async (search, expectedCount) => {
  const cache = await createTestCache({ customers: [customer] });
  expect(await cache.listRecords('customers', sql`WHERE ${matchSearch(search)}`)).toHaveLength(expectedCount);
});
