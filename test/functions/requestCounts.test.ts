import { randomUUID } from 'node:crypto';

import { LIMITS, MAX_ENTRIES_PER_REQUEST, MAX_LOADS_PER_REQUEST } from '@eixo/domain';
import { Transaction } from 'firebase-admin/firestore';

import { FUNCTION_FACTORIES } from '../../apps/functions/src/createFunctions';
import { createDevDependencies } from '../../dev/functions/src/createDevDependencies';
import { buildRecord } from '../../dev/seed/recordBuilders';
import { writeRecords } from '../../dev/seed/writeRecords';
import { getRelativeDate, TestCompany } from '../support/testCompany';
import { addAggregateTrip, OK_CHECK, runCommand } from './tripFixtures';

let company: TestCompany;

beforeEach(async () => {
  company = await TestCompany.create();
});

/** Counts the callable's batched record reads, and the records that it tells the app to refetch. */
async function countRequests(name: keyof typeof FUNCTION_FACTORIES, data: object) {
  const getAll = jest.spyOn(Transaction.prototype, 'getAll');
  const auth = { uid: company.manager.id, token: { companyId: company.id, role: 'manager' } };
  const { paths } = await FUNCTION_FACTORIES[name](createDevDependencies()).run({ auth, data });
  const readRequestCount = getAll.mock.calls.length;
  getAll.mockRestore();
  return { readRequestCount, refetchCount: paths.length };
}

async function addRecords(collection, length: number, overrides = {}): Promise<string[]> {
  const records = Array.from({ length }, () => buildRecord(collection, company.id, overrides));
  await writeRecords({ [collection]: records });
  return records.map(({ id }) => id);
}

async function addLargestTrip(fields = {}) {
  const { id: customerId } = await company.add('customers');
  const loadFields = { customerId, status: 'checked', check: OK_CHECK };
  const loadIds = await addRecords('loads', LIMITS.loadsPerTrip, loadFields);
  return addAggregateTrip(company, { loadIds, ...fields });
}

test('issuing a manifest of 200 loads refetches none of them', async () => {
  const { id: subjectId } = await addLargestTrip();
  expect(
    await countRequests('issueTaxDocument', { kind: 'manifest', subjectId, documentId: randomUUID() }),
  ).toEqual({ readRequestCount: 10, refetchCount: 4 });
});

test('requesting the CIOT of 200 loads refetches only the trip', async () => {
  const { id: tripId } = await addLargestTrip();
  expect(await countRequests('requestCiot', { tripId })).toEqual({ readRequestCount: 3, refetchCount: 1 });
});

test('starting a trip of 200 loads reads them in one request', async () => {
  const { id: tripId } = await addLargestTrip({ ciotCode: '123456789012' });
  expect(await countRequests('runTripCommand', { action: 'start', tripId })).toEqual({
    readRequestCount: 4,
    refetchCount: 203,
  });
});

test('aborting a trip of 200 loads reads them in one request', async () => {
  const trip = await addLargestTrip({ ciotCode: '123456789012' });
  await runCommand(company.manager, trip, 'start');
  const command = { action: 'abort', tripId: trip.id, reason: 'Breakdown', wasAdvancePaid: false };
  expect(await countRequests('runTripCommand', command)).toEqual({ readRequestCount: 7, refetchCount: 203 });
});

test('a transfer over 200 entries reads in three requests', async () => {
  const request = {
    transferId: randomUUID(),
    entryIds: await addRecords('financeEntries', MAX_ENTRIES_PER_REQUEST),
    amountCents: MAX_ENTRIES_PER_REQUEST * 100_000,
    paymentDate: getRelativeDate(),
    note: '',
    allowsOverpayment: false,
  };
  expect(await countRequests('recordTransfer', request)).toEqual({ readRequestCount: 3, refetchCount: 400 });
});

test('marking 200 entries as reminded reads in one request', async () => {
  const entryIds = await addRecords('financeEntries', MAX_ENTRIES_PER_REQUEST);
  expect(await countRequests('markReminded', { entryIds })).toEqual({
    readRequestCount: 1,
    refetchCount: 200,
  });
});

test('importing 50 loads of 50 customers reads in two requests', async () => {
  const loads = (await addRecords('customers', MAX_LOADS_PER_REQUEST)).map((customerId) => ({
    id: randomUUID(),
    input: { customerId },
    newCustomer: null,
  }));
  expect(await countRequests('importLoads', { loads })).toEqual({ readRequestCount: 2, refetchCount: 101 });
});
