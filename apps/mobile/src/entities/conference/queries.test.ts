import { buildInvoiceKey, buildRecord } from '../../../../../dev/seed/recordBuilders';
import { createTestCache } from '../../../../../test/support/testCache';
import {
  findLoadOfInvoice,
  listLoadsToCheck,
  listDeliveryDiscrepancies,
  listLoadsWithLateDiscrepancy,
  listRecentConferences,
} from './queries';

const ON_ROAD = { status: 'inTransit', trip: { id: 'trip', number: 1, plate: 'RKT4B27', status: 'started' } };
const PAGE = { search: '', limit: 30 };

const buildLoad = (id: string, fields: object) => buildRecord('loads', 'company', { id, ...fields });
const buildConference = (id: string, fields: object) =>
  buildRecord('conferences', 'company', { id, ...fields });
const getIds = (records: { id: string }[]) => records.map(({ id }) => id);

test('the loading queue lists waiting loads oldest first, without those checked on this phone', async () => {
  const cache = await createTestCache({
    loads: [
      buildLoad('newer', { number: 3, status: 'awaitingCheck' }),
      buildLoad('queued', { number: 2, status: 'awaitingCheck' }),
      buildLoad('older', { number: 1, status: 'awaitingCheck' }),
      buildLoad('ready', { number: 4 }),
    ],
  });
  const loads = await listLoadsToCheck.run(cache, { ...PAGE, stage: 'loading', excludedIds: ['queued'] });
  expect(getIds(loads)).toEqual(['older', 'newer']);
});

test('the delivery queue lists loads on the road until they have a delivery check', async () => {
  const cache = await createTestCache({
    loads: [buildLoad('waiting', ON_ROAD), buildLoad('received', ON_ROAD)],
    conferences: [
      buildConference('loading', { loadId: 'waiting' }),
      buildConference('delivery', { loadId: 'received', stage: 'delivery' }),
    ],
  });
  const loads = await listLoadsToCheck.run(cache, { ...PAGE, stage: 'delivery', excludedIds: [] });
  expect(getIds(loads)).toEqual(['waiting']);
});

test('a load that was refused and loaded again returns to the delivery queue', async () => {
  const cache = await createTestCache({
    loads: [buildLoad('load', ON_ROAD)],
    conferences: [
      buildConference('refusal', {
        loadId: 'load',
        stage: 'delivery',
        checkedAt: '2027-01-05T12:00:00.000Z',
      }),
      buildConference('reloading', { loadId: 'load', checkedAt: '2027-01-08T12:00:00.000Z' }),
    ],
  });
  const loads = await listLoadsToCheck.run(cache, { ...PAGE, stage: 'delivery', excludedIds: [] });
  expect(getIds(loads)).toEqual(['load']);
});

test('recent checks are searched by customer, newest first', async () => {
  const cache = await createTestCache({
    conferences: [
      buildConference('older', { checkedAt: '2027-01-01T12:00:00.000Z' }),
      buildConference('newer', { checkedAt: '2027-01-02T12:00:00.000Z' }),
      buildConference('other', { customerName: 'Grãos do Vale' }),
    ],
  });
  expect(getIds(await listRecentConferences.run(cache, { ...PAGE, search: 'moveis' }))).toEqual([
    'newer',
    'older',
  ]);
});

test('an invoice on two loads finds the one that can be checked', async () => {
  const cache = await createTestCache({
    loads: [buildLoad('open', { number: 1 }), buildLoad('cancelled', { number: 2, status: 'cancelled' })],
  });
  expect(await findLoadOfInvoice.run(cache, buildInvoiceKey(123))).toMatchObject({ id: 'open' });
});

test('late discrepancies leave out one that a manager accepted', async () => {
  const buildCheck = (acceptance: object | null) => ({
    ...ON_ROAD,
    check: { result: 'discrepancy', acceptance },
  });
  const cache = await createTestCache({
    loads: [buildLoad('late', buildCheck(null)), buildLoad('accepted', buildCheck({}))],
  });
  expect(getIds(await listLoadsWithLateDiscrepancy.run(cache))).toEqual(['late']);
});

test("delivery discrepancies are those of the last 7 days that are their load's latest", async () => {
  const buildDelivery = (id: string, loadId: string, day: string, result = 'discrepancy') =>
    buildConference(id, { loadId, result, stage: 'delivery', checkedAt: `2027-01-${day}T12:00:00.000Z` });
  const cache = await createTestCache({
    conferences: [
      buildDelivery('old', 'first', '03'),
      buildDelivery('recent', 'second', '04'),
      buildDelivery('replaced', 'third', '09'),
      buildDelivery('replacement', 'third', '10', 'ok'),
    ],
  });
  expect(getIds(await listDeliveryDiscrepancies.run(cache, { today: '2027-01-11', limit: 5 }))).toEqual([
    'recent',
  ]);
});
