import { MemoryStore } from '../../../../test/support/memoryStore';
import { buildServiceRequest } from '../../../../test/support/fleetInputs';
import { type LogServiceRequest, logServiceRequestSchema, recordService, voidServiceRecord } from '.';

let store: MemoryStore;
let now: Date;

beforeEach(() => {
  store = new MemoryStore();
  now = new Date('2027-03-01T15:00:00Z');
  store.add('companies', { id: 'company' });
  store.add('vehicles', { id: 'vehicle', odometerKm: 60_000 });
  store.add('maintenancePlans', { id: 'plan', lastKm: 50_000, lastDate: '2027-01-01' });
});

function logService(overrides: Partial<LogServiceRequest> = {}): Promise<void> {
  const request = buildServiceRequest({ id: 'service', date: '2027-02-20', ...overrides });
  now = new Date(now.getTime() + 1_000);
  return store.runTransaction(
    (transaction) => recordService(transaction, request, store.list('maintenancePlans')),
    now,
  );
}

function voidService(id = 'service'): Promise<void> {
  return store.runTransaction(
    (transaction) => voidServiceRecord(transaction, id, store.list('serviceRecords')),
    now,
  );
}

const readPlan = () => store.read('maintenancePlans', 'plan');

describe('recordService', () => {
  test('resets the plan and advances the odometer', async () => {
    await logService();
    expect(readPlan()).toMatchObject({ lastKm: 60_500, lastDate: '2027-02-20' });
    expect(store.read('vehicles', 'vehicle').odometerKm).toBe(60_500);
  });

  test('a back-dated service rewinds neither the plan nor the odometer', async () => {
    await logService({ date: '2026-11-01', odometerKm: 41_000 });
    expect(readPlan()).toMatchObject({ lastKm: 50_000, lastDate: '2027-01-01' });
    expect(store.read('vehicles', 'vehicle').odometerKm).toBe(60_000);
  });

  test('creates an open payable to the supplier, linked to the vehicle', async () => {
    await logService({ dueDate: '2027-03-20' });
    expect(store.list('financeEntries')).toMatchObject([
      {
        id: store.read('serviceRecords', 'service').payableId,
        kind: 'payable',
        status: 'open',
        category: 'maintenance',
        partyName: 'Diesel Center',
        amountCents: 150_000,
        dueDate: '2027-03-20',
        vehicleId: 'vehicle',
      },
    ]);
  });

  test('a paid refuelling that is sent twice has one payable and one payment', async () => {
    const refuelling = { type: 'refuelling', litres: 240, isPaid: true } as const;
    await logService(refuelling);
    await logService(refuelling);
    expect(store.list('financeEntries')).toMatchObject([
      { status: 'paid', category: 'fuel', paidCents: 150_000 },
    ]);
    expect(store.list('payments')).toMatchObject([{ amountCents: 150_000, paymentDate: '2027-02-20' }]);
  });

  test.each([null, 0])('a cost of %j creates no payable', async (costCents) => {
    await logService({ costCents, isPaid: true });
    expect(store.list('financeEntries')).toEqual([]);
  });

  test('the same id with another cost is a conflict', async () => {
    await logService();
    await expect(logService({ costCents: 1 })).rejects.toMatchObject({ code: 'common.conflict' });
  });

  test('refuses a future date', async () => {
    await expect(logService({ date: '2027-03-02' })).rejects.toMatchObject({ code: 'fleet.futureDate' });
  });

  test('a refuelling needs litres', () => {
    expect(
      logServiceRequestSchema.safeParse(buildServiceRequest({ type: 'refuelling' })).error.issues,
    ).toMatchObject([{ path: ['litres'] }]);
  });
});

describe('voidServiceRecord', () => {
  test('cancels the payable and restores the plan', async () => {
    await logService();
    await voidService();
    expect(store.list('financeEntries')).toMatchObject([{ status: 'cancelled' }]);
    expect(readPlan()).toMatchObject({ lastKm: 50_000, lastDate: '2027-01-01' });
  });

  test('a retry of the original request does not revive a voided service', async () => {
    await logService();
    await voidService();
    await logService();
    expect(store.list('financeEntries')).toMatchObject([{ status: 'cancelled' }]);
    expect(readPlan().lastKm).toBe(50_000);
  });

  test('keeps the reset of a later service', async () => {
    await logService();
    await logService({ id: 'later', date: '2027-02-25', odometerKm: 61_000 });
    await voidService();
    expect(readPlan()).toMatchObject({ lastKm: 61_000, lastDate: '2027-02-25' });
  });

  test('skips an earlier service that is already voided', async () => {
    await logService();
    await logService({ id: 'later', date: '2027-02-25', odometerKm: 61_000 });
    await voidService();
    await voidService('later');
    expect(readPlan()).toMatchObject({ lastKm: 50_000, lastDate: '2027-01-01' });
  });

  test('falls back to a back-dated service', async () => {
    await logService();
    await logService({ id: 'earlier', date: '2027-02-01', odometerKm: 55_000 });
    await voidService();
    expect(readPlan()).toMatchObject({ lastKm: 55_000, lastDate: '2027-02-01' });
  });

  test('refuses a service with a payment', async () => {
    await logService({ isPaid: true });
    await expect(voidService()).rejects.toMatchObject({ code: 'fleet.servicePaid' });
  });
});
