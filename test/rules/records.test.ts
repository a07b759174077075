import { randomUUID } from 'node:crypto';

import { doc, getDoc } from 'firebase/firestore/lite';

import { adminFirestore } from '../../dev/admin';
import { buildRecord } from '../../dev/seed/recordBuilders';
import { getRelativeDate, TestCompany } from '../support/testCompany';
import { CLIENT_CREATES } from './clientWrites';
import { commitAs, connectAs, isAllowed } from './rulesSupport';

let company: TestCompany;

beforeAll(async () => {
  company = await TestCompany.create();
});

async function canManagerUpdate(collection, overrides, changes): Promise<boolean> {
  const { id } = await company.add(collection, overrides);
  return isAllowed(commitAs(company.manager, ['update', `${collection}/${id}`, changes]));
}

const canGet = (caller, path) => isAllowed(getDoc(doc(connectAs(caller), path)));

test('a deactivated user still reads their own profile', async () => {
  const user = await company.add('users', { active: false });
  expect(await canGet(user, `users/${user.id}`)).toBe(true);
});

test('a manager cannot rename a colleague', async () => {
  expect(await canManagerUpdate('users', { role: 'checker' }, { name: 'Renamed' })).toBe(false);
});

test('a checker reads their own deletion request', async () => {
  const checker = await company.add('users', { role: 'checker' });
  await adminFirestore.doc(`deletionRequests/${checker.id}`).set({ companyId: company.id });
  expect(await canGet(checker, `deletionRequests/${checker.id}`)).toBe(true);
});

test.each([
  ['conferences', 'checker', true],
  ['conferences', 'dispatcher', true],
  ['conferences', 'fleet', false],
  ['serviceRecords', 'fleet', true],
  ['serviceRecords', 'checker', false],
  ['serviceRecords', 'dispatcher', false],
])('a photo of %s is readable by a %s: %s', async (parentCollection, role, expected) => {
  const path = `photos/${randomUUID()}`;
  await adminFirestore.doc(path).set({ companyId: company.id, parentCollection });
  expect(await canGet(await company.add('users', { role }), path)).toBe(expected);
});

test("a load cannot refer to another company's customer", async () => {
  const foreignCustomer = await (await TestCompany.create()).add('customers');
  expect(await canManagerUpdate('loads', {}, { customerId: foreignCustomer.id })).toBe(false);
});

test("a charge cannot be created for another company's load", async () => {
  const foreignLoad = await (await TestCompany.create()).add('loads');
  const charge = buildRecord('loadCharges', company.id, { id: foreignLoad.id });
  expect(await isAllowed(commitAs(company.manager, ['set', `loadCharges/${charge.id}`, charge]))).toBe(false);
});

test('a load with an authorized document cannot be edited directly', async () => {
  expect(
    await canManagerUpdate(
      'loads',
      { taxDocument: { id: 'document', status: 'authorized' } },
      { weightKg: 1 },
    ),
  ).toBe(false);
});

test('an accepted quote cannot be edited', async () => {
  expect(await canManagerUpdate('quotes', { status: 'accepted', loadId: 'load' }, { totalCents: 1 })).toBe(
    false,
  );
});

test.each([
  [0, true],
  [-2, false],
])('a quote valid until %i days from today can be accepted: %s', async (dayOffset, expected) => {
  const id = randomUUID();
  const load = await company.add('loads', { quoteId: id });
  expect(
    await canManagerUpdate(
      'quotes',
      { id, validUntil: getRelativeDate(dayOffset) },
      { status: 'accepted', loadId: load.id },
    ),
  ).toBe(expected);
});

test('a started trip cannot be edited', async () => {
  expect(await canManagerUpdate('trips', { status: 'started' }, { plannedDate: '2030-01-01' })).toBe(false);
});

test('the agreed freight cannot change under a CIOT', async () => {
  expect(await canManagerUpdate('trips', { ciotCode: '123456789012' }, { agreedFreightCents: 1 })).toBe(
    false,
  );
});

test('an advance cannot exceed the agreed freight', async () => {
  expect(await canManagerUpdate('trips', { agreedFreightCents: 100 }, { advanceCents: 101 })).toBe(false);
});

test('a trip cannot be created without taking the next number', async () => {
  const trip = buildRecord('trips', company.id, { number: 1 });
  expect(await isAllowed(commitAs(company.manager, ['set', `trips/${trip.id}`, trip]))).toBe(false);
});

test('a payment dated in the future is denied', async () => {
  const paymentDate = getRelativeDate(2);
  const [[, paymentPath, payment], [, entryPath, entryChanges]] = await CLIENT_CREATES.payments(company);
  const request = commitAs(
    company.manager,
    ['set', paymentPath, { ...payment, paymentDate }],
    ['update', entryPath, { ...entryChanges, lastPaymentDate: paymentDate }],
  );
  expect(await isAllowed(request)).toBe(false);
});

describe('vehicles', () => {
  async function addReservedVehicle(plate: string) {
    const vehicle = await company.add('vehicles', { plate });
    const id = `${company.id}_${vehicle.plateKey}`;
    await adminFirestore
      .doc(`plateReservations/${id}`)
      .set({ id, companyId: company.id, vehicleId: vehicle.id });
    return vehicle;
  }

  test('a reserved plate cannot be taken in its other format', async () => {
    await addReservedVehicle('ABC1C34');
    const duplicate = buildRecord('vehicles', company.id, { plate: 'ABC1234' });
    const request = commitAs(
      company.manager,
      ['set', `vehicles/${duplicate.id}`, duplicate],
      ['update', `plateReservations/${company.id}_ABC1C34`, { vehicleId: duplicate.id }],
    );
    expect(await isAllowed(request)).toBe(false);
  });

  test.each([
    ['manager', true],
    ['fleet', false],
  ])('a %s can lower an odometer: %s', async (role, expected) => {
    const vehicle = await addReservedVehicle(role === 'manager' ? 'AAA1234' : 'BBB1234');
    const user = await company.add('users', { role });
    expect(await isAllowed(commitAs(user, ['update', `vehicles/${vehicle.id}`, { odometerKm: 10 }]))).toBe(
      expected,
    );
  });
});
