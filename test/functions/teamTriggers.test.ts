import { randomUUID } from 'node:crypto';

import { SYSTEM_USER_ID } from '@eixo/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { FUNCTION_FACTORIES } from '../../apps/functions/src/createFunctions';
import { adminFirestore } from '../../dev/admin';
import { createDevDependencies } from '../../dev/functions/src/createDevDependencies';
import { TestCompany } from '../support/testCompany';

let company: TestCompany;

beforeEach(async () => {
  company = await TestCompany.create();
});

/** Updates a record as the manager, and returns an event for that write. */
async function updateRecord(collection: string, id: string, changes: object) {
  const reference = adminFirestore.collection(collection).doc(id);
  const before = await reference.get();
  await reference.update({
    ...changes,
    updatedBy: company.manager.id,
    updatedAt: FieldValue.serverTimestamp(),
  });
  return { id: randomUUID(), data: { before, after: await reference.get() } };
}

/** Runs the trigger in this process. The e2e tests cover delivery by the emulator. */
function deliverEvent(name: keyof typeof FUNCTION_FACTORIES, event: object) {
  return FUNCTION_FACTORIES[name](createDevDependencies()).run(event);
}

describe('activity', () => {
  test('records who changed a status, at the time of the write', async () => {
    const quote = await company.add('quotes', { status: 'sent' });
    const event = await updateRecord('quotes', quote.id, { status: 'rejected' });

    await deliverEvent('recordQuoteActivity', event);

    expect(await company.read('auditEvents', event.id)).toMatchObject({
      collection: 'quotes',
      recordId: quote.id,
      userId: company.manager.id,
      createdAt: event.data.after.get('updatedAt').toDate().toISOString(),
      changes: [{ field: 'status', before: 'sent', after: 'rejected' }],
    });
  });

  test('a repeated delivery changes nothing', async () => {
    const trip = await company.add('trips');
    const event = await updateRecord('trips', trip.id, { agreedFreightCents: 500_000 });
    await deliverEvent('recordTripActivity', event);
    const auditEvent = await company.read('auditEvents', event.id);

    await deliverEvent('recordTripActivity', event);

    expect(await company.read('auditEvents', event.id)).toEqual(auditEvent);
  });

  test("a charge's change belongs to its load", async () => {
    const charge = await company.add('loadCharges', { amountCents: 100 });
    const event = await updateRecord('loadCharges', charge.id, { amountCents: 200 });

    await deliverEvent('recordChargeActivity', event);

    expect(await company.read('auditEvents', event.id)).toMatchObject({
      collection: 'loads',
      recordId: charge.id,
    });
  });

  test('a change of another field is not recorded', async () => {
    const load = await company.add('loads');
    const event = await updateRecord('loads', load.id, { description: 'Chairs' });

    await deliverEvent('recordLoadActivity', event);

    expect(await company.read('auditEvents', event.id)).toBeUndefined();
  });
});

describe('display names', () => {
  test("a customer's name reaches its quotes, loads, conferences and entries", async () => {
    const { id: customerId } = await company.add('customers');
    const load = await company.add('loads', { customerId });
    await company.add('quotes', { customerId });
    await company.add('conferences', { loadId: load.id });
    await company.add('financeEntries', { customerId });

    await deliverEvent(
      'copyCustomerName',
      await updateRecord('customers', customerId, { name: 'Aurora SA' }),
    );

    const renamedRecords = [{ customerName: 'Aurora SA', updatedBy: SYSTEM_USER_ID }];
    expect(await company.list('quotes')).toMatchObject(renamedRecords);
    expect(await company.list('loads')).toMatchObject(renamedRecords);
    expect(await company.list('conferences')).toMatchObject(renamedRecords);
    expect(await company.list('financeEntries')).toMatchObject([{ partyName: 'Aurora SA' }]);
  });

  test("a user's name reaches every page of their conferences, and no other", async () => {
    const checker = await company.add('users', { role: 'checker' });
    await Promise.all(
      Array.from({ length: 35 }, () => company.add('conferences', { checkerId: checker.id })),
    );
    await company.add('conferences', { checkerId: 'colleague' });

    await deliverEvent('copyUserName', await updateRecord('users', checker.id, { name: 'Ana Souza' }));

    const conferences = await company.list('conferences');
    expect(conferences.filter(({ checkerName }) => checkerName === 'Ana Souza')).toHaveLength(35);
  });

  test('a plate reaches open trips and their loads, but no closed trip', async () => {
    const { id: vehicleId, plate } = await company.add('vehicles');
    const openTrip = await company.add('trips', { vehicleId, vehiclePlate: plate, status: 'started' });
    const closedTrip = await company.add('trips', { vehicleId, vehiclePlate: plate, status: 'closed' });
    const load = await company.add('loads', {
      trip: { id: openTrip.id, number: openTrip.number, plate, status: 'started' },
    });

    await deliverEvent('copyVehiclePlate', await updateRecord('vehicles', vehicleId, { plate: 'ABC1D23' }));

    expect((await company.read('trips', openTrip.id)).vehiclePlate).toBe('ABC1D23');
    expect((await company.read('loads', load.id)).trip).toEqual({ ...load.trip, plate: 'ABC1D23' });
    expect((await company.read('trips', closedTrip.id)).vehiclePlate).toBe(plate);
  });

  test("an aggregate's name reaches its open trips and entries", async () => {
    const { id: aggregateId } = await company.add('aggregates');
    await company.add('trips', { aggregateId });
    await company.add('financeEntries', { aggregateId });

    await deliverEvent(
      'copyAggregateName',
      await updateRecord('aggregates', aggregateId, { name: 'Paulo T.' }),
    );

    expect(await company.list('trips')).toMatchObject([{ aggregateName: 'Paulo T.' }]);
    expect(await company.list('financeEntries')).toMatchObject([{ partyName: 'Paulo T.' }]);
  });

  test("an aggregate's name reaches a closed trip until it is settled", async () => {
    const { id: aggregateId, name: aggregateName } = await company.add('aggregates');
    const closedTrip = { aggregateId, aggregateName, status: 'closed' } as const;
    const unsettledTrip = await company.add('trips', closedTrip);
    const settledTrip = await company.add('trips', { ...closedTrip, settledAt: '2027-01-04T12:00:00.000Z' });

    await deliverEvent(
      'copyAggregateName',
      await updateRecord('aggregates', aggregateId, { name: 'Paulo T.' }),
    );

    expect((await company.read('trips', unsettledTrip.id)).aggregateName).toBe('Paulo T.');
    expect((await company.read('trips', settledTrip.id)).aggregateName).toBe(aggregateName);
  });

  test('a late event writes the current name', async () => {
    const { id: driverId } = await company.add('drivers');
    await company.add('trips', { driverId });
    const lateEvent = await updateRecord('drivers', driverId, { name: 'First' });
    await updateRecord('drivers', driverId, { name: 'Second' });

    await deliverEvent('copyDriverName', lateEvent);

    expect(await company.list('trips')).toMatchObject([{ driverName: 'Second' }]);
  });
});
