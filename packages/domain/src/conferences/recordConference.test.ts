import { buildInvoiceKey } from '../../../../dev/seed/recordBuilders';
import { MemoryStore } from '../../../../test/support/memoryStore';
import type { Load } from '../loads/schemas';
import { parseOrThrow } from '../records';
import { getOpenConferenceStage, hasLateDiscrepancy } from './comparison';
import {
  recordConference,
  type SubmitConferenceRequest,
  submitConferenceRequestSchema,
} from './recordConference';

const NOW = new Date('2027-01-11T15:00:00.000Z');
const CHECKER = { id: 'checker', name: 'Carlos Nunes' };
const KEY = buildInvoiceKey(123);
const OTHER_KEY = buildInvoiceKey(871);

const REQUEST: SubmitConferenceRequest = {
  id: 'check',
  loadId: 'load',
  stage: 'loading',
  scannedKeys: [KEY],
  volumesCounted: 10,
  result: 'ok',
  note: '',
  receiverName: '',
  photoPaths: [],
  checkedAt: '2027-01-11T14:00:00.000Z',
};

function createDock(loadFields: Partial<Load> = {}) {
  const store = new MemoryStore();
  store.add('loads', { id: 'load', status: 'awaitingCheck', ...loadFields });
  return {
    store,
    readLoad: () => store.read('loads', 'load'),
    submit: (changes: Partial<SubmitConferenceRequest> = {}, checker = CHECKER) =>
      store.runTransaction(
        (transaction) => recordConference(transaction, { ...REQUEST, ...changes }, checker),
        NOW,
      ),
  };
}

test('a matching check marks the load as checked', async () => {
  const { submit, readLoad } = createDock();
  await submit();
  expect(readLoad()).toMatchObject({ status: 'checked', check: { conferenceId: 'check', result: 'ok' } });
});

test.each([
  ['a short count', { volumesCounted: 9 }],
  ['an excess count', { volumesCounted: 11 }],
  ['a key of another load', { scannedKeys: [KEY, OTHER_KEY] }],
])('%s forces a discrepancy although OK was sent', async (_name, changes) => {
  const { store, submit, readLoad } = createDock();
  await submit(changes);
  expect([store.read('conferences', 'check').result, readLoad().status]).toEqual([
    'discrepancy',
    'discrepancy',
  ]);
});

test('a reported discrepancy stays one when count and keys match', async () => {
  const { submit, readLoad } = createDock();
  await submit({ result: 'discrepancy', note: 'A crushed box.' });
  expect(readLoad().status).toBe('discrepancy');
});

test('an OK check records the invoices that were not scanned', async () => {
  const { store, submit } = createDock({ invoiceKeys: [KEY, OTHER_KEY] });
  await submit();
  expect(store.read('conferences', 'check')).toMatchObject({ result: 'ok', unscannedKeys: [OTHER_KEY] });
});

test('an older check that arrives later is kept and does not decide', async () => {
  const { store, submit, readLoad } = createDock();
  await submit();
  await submit({ id: 'older', volumesCounted: 9, checkedAt: '2027-01-11T13:00:00Z' });
  expect(store.list('conferences')).toHaveLength(2);
  expect(readLoad()).toMatchObject({ status: 'checked', check: { conferenceId: 'check' } });
});

test('a checkedAt in the future is clamped to the time of receipt', async () => {
  const { store, submit } = createDock();
  await submit({ checkedAt: '2030-01-01T00:00:00.000Z' });
  expect(store.read('conferences', 'check').checkedAt).toBe(NOW.toISOString());
});

test('a late discrepancy leaves the load in transit and is reported as late', async () => {
  const { submit, readLoad } = createDock({ status: 'inTransit' });
  await submit({ volumesCounted: 9 });
  expect([readLoad().status, hasLateDiscrepancy(readLoad())]).toEqual(['inTransit', true]);
});

test.each([
  ['a delivery check', 'inTransit', 'delivery'],
  ['a check of a cancelled load', 'cancelled', 'loading'],
  ['a check of a load that became a draft', 'draft', 'loading'],
] as const)('%s is kept without changing the load', async (_name, status, stage) => {
  const { store, submit, readLoad } = createDock({ status });
  await submit({ stage, volumesCounted: 9 });
  expect(store.list('conferences')).toHaveLength(1);
  expect(readLoad()).toMatchObject({ status, check: null });
});

test('a replay does not undo a later edit of the load', async () => {
  const { store, submit, readLoad } = createDock();
  await submit();
  store.add('loads', { ...readLoad(), status: 'awaitingCheck', volumeCount: 12, check: null });
  await submit();
  expect(readLoad()).toMatchObject({ status: 'awaitingCheck', check: null });
});

test('the same id with another count is a conflict', async () => {
  const { submit } = createDock();
  await submit();
  await expect(submit({ volumesCounted: 9 })).rejects.toMatchObject({ code: 'common.conflict' });
});

test.each([
  ['conferences.noteRequired', { result: 'discrepancy', note: '  ' }],
  ['conferences.receiverRequired', { stage: 'delivery' }],
  ['conferences.notAKey', { scannedKeys: [KEY.slice(1)] }],
  ['common.tooManyPhotos', { photoPaths: Array.from({ length: 11 }, (_, index) => `photos/${index}`) }],
  ['common.invalidValue', { photoPaths: ['users/someone'] }],
])('the request schema reports %s', (code, changes) => {
  expect(() => parseOrThrow(submitConferenceRequestSchema, { ...REQUEST, ...changes })).toThrow(code);
});

test.each([
  ['draft', null, null],
  ['awaitingCheck', null, 'loading'],
  ['discrepancy', 'planned', 'loading'],
  ['inTransit', 'started', 'delivery'],
  ['delivered', 'delivered', 'delivery'],
  ['delivered', 'closed', null],
] as const)('a %s load on a %s trip has the open stage %s', (status, tripStatus, expectedStage) => {
  const trip = tripStatus && { id: 'trip', number: 1, plate: '', status: tripStatus };
  expect(getOpenConferenceStage({ status, trip })).toBe(expectedStage);
});
