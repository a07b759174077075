import { setTimeout as sleep } from 'node:timers/promises';

import { disableNetwork } from 'firebase/firestore';
import { Timestamp } from 'firebase-admin/firestore';

import { CacheDatabase, sql } from '@/shared/database';

import { buildRecord } from '../../dev/seed/recordBuilders';
import { writeRecords } from '../../dev/seed/writeRecords';
import { TestCompany } from '../support/testCompany';
import {
  createTestPhone,
  openWorkspace,
  signInOnPhone,
  startSession,
  waitForWorkspace,
} from '../support/testPhone';
import { waitUntil } from '../support/waitUntil';

const getYesterday = () => Timestamp.fromMillis(Date.now() - 86_400_000);

afterEach(() => jest.restoreAllMocks());

/** Payments have no open filter, so they are all history. */
function addPayments(company: TestCompany, count: number, updatedAt?: Timestamp) {
  return writeRecords(
    { payments: Array.from({ length: count }, () => buildRecord('payments', company.id)) },
    updatedAt && (() => updatedAt),
  );
}

const countPayments = (cache: CacheDatabase) => cache.selectNumber(sql`SELECT COUNT(*) FROM payments`);

test('the first sync loads every page of records that share one timestamp', async () => {
  const company = await TestCompany.create();
  await addPayments(company, 450, getYesterday());

  const { cache } = await openWorkspace(company.manager);

  expect(await countPayments(cache)).toBe(450);
});

test('the first sync opens the screens before it reads any history', async () => {
  const company = await TestCompany.create();
  await addPayments(company, 5, getYesterday());
  const storeDocuments = jest.spyOn(CacheDatabase.prototype, 'storeDocuments');

  await openWorkspace(company.manager);

  const steps = storeDocuments.mock.calls.flatMap(([collection, documents, { state }]) => {
    if (state?.status) return [state.status.isHistoryComplete ? 'complete' : 'open'];
    return collection === 'payments' && documents.length > 0 ? ['history'] : [];
  });
  expect(steps).toEqual(['open', 'history', 'complete']);
});

test('the first sync loads every page of a collection that has no history', async () => {
  const company = await TestCompany.create();
  const customers = Array.from({ length: 210 }, () => buildRecord('customers', company.id));
  await writeRecords({ customers }, getYesterday);

  const { cache } = await openWorkspace(company.manager);

  expect(await cache.listRecords('customers')).toHaveLength(210);
});

test("a colleague's change reaches an open phone", async () => {
  const company = await TestCompany.create();
  const { cache } = await openWorkspace(company.manager);

  const customer = await company.add('customers');

  expect(await waitUntil(() => cache.findRecord('customers', customer.id))).toEqual(customer);
});

test('several pages of changes made while the phone is offline arrive after the reconnect', async () => {
  const company = await TestCompany.create();
  const phone = createTestPhone();
  const { cache, sync } = await openWorkspace(company.manager, phone);
  phone.connectivity.setOnline(false);
  await addPayments(company, 410);

  phone.connectivity.setOnline(true);
  await sync.restart();

  expect(await countPayments(cache)).toBe(410);
});

test('a phone clock that is a year ahead misses no change', async () => {
  const company = await TestCompany.create();
  const phone = { ...createTestPhone(), clock: { now: () => new Date(Date.now() + 365 * 86_400_000) } };
  const { cache } = await openWorkspace(company.manager, phone);
  phone.connectivity.setOnline(false);
  const customer = await company.add('customers');

  phone.connectivity.setOnline(true);

  expect(await waitUntil(() => cache.findRecord('customers', customer.id))).toEqual(customer);
});

test('a deleted record has left the cache when the call resolves', async () => {
  const company = await TestCompany.create();
  const customer = await company.add('customers');
  const workspace = await openWorkspace(company.manager);

  await workspace.call('deleteRecord', { collection: 'customers', id: customer.id });

  expect(await workspace.cache.findRecord('customers', customer.id)).toBeNull();
});

test('a write of many records has reached the cache when its refetch resolves', async () => {
  const company = await TestCompany.create();
  const phone = createTestPhone();
  const { cache, sync } = await openWorkspace(company.manager, phone);
  await disableNetwork(phone.firebase.liveFirestore);
  const payments = Array.from({ length: 210 }, () => buildRecord('payments', company.id));
  await writeRecords({ payments });

  await sync.refetchRecords(payments.map(({ id }) => ({ collection: 'payments', id })));

  expect(await countPayments(cache)).toBe(210);
});

test('a page request that fails reports an unreachable server', async () => {
  const company = await TestCompany.create();
  const { sync } = await openWorkspace(company.manager);
  const sendRequest = globalThis.fetch;
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((input, init) =>
      String(input).includes(':runQuery')
        ? Promise.reject(new TypeError('Network request failed'))
        : sendRequest(input, init),
    );

  await sync.restart();

  expect(sync.status.getState().error).toMatchObject({ code: 'common.unreachable' });
});

test('a checker caches an open load that is older than the most recent page', async () => {
  const company = await TestCompany.create();
  const openLoad = buildRecord('loads', company.id, {
    status: 'awaitingCheck',
    createdAt: '2020-01-01T00:00:00.000Z',
  });
  const deliveredLoads = Array.from({ length: 201 }, () =>
    buildRecord('loads', company.id, { status: 'delivered', createdAt: '2021-01-01T00:00:00.000Z' }),
  );
  await writeRecords({ loads: [openLoad, ...deliveredLoads] }, ({ createdAt }) =>
    Timestamp.fromDate(new Date(createdAt)),
  );

  const { cache } = await openWorkspace(await company.addUser('checker'));

  expect(await cache.findRecord('loads', openLoad.id)).toEqual(openLoad);
});

test('reopening after 5 changes reads at most 55 documents', async () => {
  const company = await TestCompany.create();
  await addPayments(company, 450, getYesterday());
  const phone = createTestPhone();
  await signInOnPhone(phone, company.manager);
  const firstSession = startSession(phone);
  await waitForWorkspace(firstSession);
  await firstSession.stop();
  await addPayments(company, 5);

  const storeDocuments = jest.spyOn(CacheDatabase.prototype, 'storeDocuments');
  const { cache } = await waitForWorkspace(startSession(phone));
  await waitUntil(async () => (await countPayments(cache)) === 455);
  await sleep(1_000);

  expect(storeDocuments.mock.calls.flatMap(([, documents]) => documents).length).toBeLessThanOrEqual(55);
});

test('an interrupted first sync resumes without reading its pages again', async () => {
  const company = await TestCompany.create();
  await addPayments(company, 650, getYesterday());
  const phone = createTestPhone();
  await signInOnPhone(phone, company.manager);
  const storeDocuments = CacheDatabase.prototype.storeDocuments;
  let storedCount = 0;
  jest
    .spyOn(CacheDatabase.prototype, 'storeDocuments')
    .mockImplementation(async function (collection, documents, options) {
      await storeDocuments.call(this, collection, documents, options);
      if (collection !== 'payments' || documents.length === 0) return;
      storedCount += documents.length;
      if (storedCount === 400) phone.connectivity.setOnline(false);
    });
  const session = startSession(phone);
  await waitUntil(() => !phone.connectivity.isOnline());
  await session.stop();

  phone.connectivity.setOnline(true);
  await waitForWorkspace(startSession(phone));

  expect(storedCount).toBe(650);
});

test('concurrent transactions take distinct sequence numbers', async () => {
  const company = await TestCompany.create();
  const workspaces = await Promise.all([
    openWorkspace(company.manager),
    openWorkspace(await company.addUser('dispatcher')),
  ]);

  const numbers = await Promise.all(
    workspaces.map((workspace) => workspace.write((transaction) => transaction.allocateNumber('trips'))),
  );

  expect(numbers.sort()).toEqual([1, 2]);
});
