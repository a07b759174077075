import { callFunctionAs } from '../support/callFunctionAs';
import { TestCompany } from '../support/testCompany';

let company: TestCompany;

beforeEach(async () => {
  company = await TestCompany.create();
});

function deleteRecord(collection: string, id: string, user = company.manager) {
  return callFunctionAs(user, 'deleteRecord', { collection, id });
}

test('an unreferenced customer becomes a tombstone without personal fields', async () => {
  const { id } = await company.add('customers');
  await deleteRecord('customers', id);
  expect(Object.keys(await company.read('customers', id)).sort()).toEqual([
    'companyId',
    'deletedAt',
    'id',
    'updatedAt',
    'updatedBy',
  ]);
});

test('a retry succeeds', async () => {
  const { id } = await company.add('customers');
  await deleteRecord('customers', id);
  await expect(deleteRecord('customers', id)).resolves.toBeUndefined();
});

test.each([
  ['customers', 'quotes', (id) => ({ customerId: id })],
  ['customers', 'loads', (id) => ({ customerId: id })],
  ['customers', 'financeEntries', (id) => ({ customerId: id })],
  ['quotes', 'loads', (id) => ({ quoteId: id })],
  ['loads', 'trips', (id) => ({ loadIds: [id] })],
  ['loads', 'taxDocuments', (id) => ({ loadId: id })],
  ['vehicles', 'trips', (id) => ({ trailerIds: [id] })],
  ['drivers', 'trips', (id) => ({ driverId: id })],
  ['aggregates', 'trips', (id) => ({ aggregateId: id })],
] as const)(
  'a record in %s that %s refers to is kept',
  async (collection, referringCollection, buildReference) => {
    const { id } = await company.add(collection);
    await company.add(referringCollection, buildReference(id));
    await expect(deleteRecord(collection, id)).rejects.toMatchObject({
      code: 'common.referenced',
      params: { referringCollection },
    });
  },
);

test('a customer can be deleted after its only quote', async () => {
  const customer = await company.add('customers');
  const quote = await company.add('quotes', { customerId: customer.id });
  await deleteRecord('quotes', quote.id);
  await deleteRecord('customers', customer.id);
  expect(await company.read('customers', customer.id)).toHaveProperty('deletedAt');
});

test.each([
  ['loads', 'loadCharges'],
  ['aggregates', 'aggregateBankAccounts'],
] as const)('deleting from %s also deletes from %s', async (collection, dependentCollection) => {
  const { id } = await company.add(collection);
  await company.add(dependentCollection, { id });
  await deleteRecord(collection, id);
  expect(await company.read(dependentCollection, id)).toHaveProperty('deletedAt');
});

test('deleting a vehicle deletes its plans and frees its plate', async () => {
  const vehicle = await company.add('vehicles');
  const plan = await company.add('maintenancePlans', { vehicleId: vehicle.id });
  await deleteRecord('vehicles', vehicle.id, await company.addUser('fleet'));
  expect(await company.read('maintenancePlans', plan.id)).toHaveProperty('deletedAt');
  expect(await company.list('plateReservations')).toMatchObject([{ vehicleId: null }]);
});

test('a role that cannot write the collection is refused', async () => {
  const { id } = await company.add('customers');
  await expect(deleteRecord('customers', id, await company.addUser('dispatcher'))).rejects.toMatchObject({
    code: 'common.permissionDenied',
  });
});

test('another company’s record is left as it is', async () => {
  const { id } = await company.add('customers');
  await deleteRecord('customers', id, (await TestCompany.create()).manager);
  expect(await company.read('customers', id)).toMatchObject({ name: 'Móveis Aurora' });
});
