import { generateCompany } from '../../../../../dev/seed/generateCompany';
import { buildRecord, getRelativeDate } from '../../../../../dev/seed/recordBuilders';
import { createTestCache } from '../../../../../test/support/testCache';
import { listAttentionItems } from './queries';

async function listKinds(records, role = 'manager', isHistoryLoading = false): Promise<string[]> {
  const items = await listAttentionItems.run(await createTestCache(records), {
    role,
    isHistoryLoading,
    today: getRelativeDate(),
    limit: 100,
  });
  return [...new Set(items.map(({ kind }) => kind))];
}

const { counters, plateReservations, ...demoRecords } = generateCompany({
  companyId: 'company',
  emailDomain: 'eixo.test',
  seed: 1,
  dayCount: 10,
  tripsPerDay: 1,
  truckCount: 6,
  customerCount: 8,
}).records;

test.each([
  [
    'manager',
    [
      'discrepancy',
      'rejectedDocument',
      'blockedTrip',
      'unpaidAggregate',
      'unbilledDelivery',
      'expiringQuote',
      'dueMaintenance',
    ],
  ],
  ['dispatcher', ['discrepancy', 'rejectedDocument', 'blockedTrip', 'dueMaintenance']],
  ['checker', ['awaitingCheck']],
  ['fleet', ['dueMaintenance']],
])('a %s is shown only the kinds of that role', async (role, expectedKinds) => {
  expect(await listKinds(demoRecords, role)).toEqual(expectedKinds);
});

test('a delivered load is not reported as unbilled while its charge may still be loading', async () => {
  expect(await listKinds(demoRecords, 'manager', true)).not.toContain('unbilledDelivery');
});

const DISCREPANT_CHECK = {
  conferenceId: 'check',
  checkedAt: '2027-01-11T12:00:00Z',
  result: 'discrepancy',
  volumesCounted: 9,
  acceptance: null,
};

test('a discrepancy that synced after the trip started is listed', async () => {
  expect(
    await listKinds({
      loads: [
        buildRecord('loads', 'company', {
          status: 'inTransit',
          trip: { id: 'trip', number: 1, plate: '', status: 'started' },
          check: DISCREPANT_CHECK,
        }),
      ],
    }),
  ).toEqual(['discrepancy']);
});

test('an accepted discrepancy is not listed', async () => {
  const check = {
    ...DISCREPANT_CHECK,
    acceptance: { userId: 'user', reason: 'Agreed', acceptedAt: '2027-01-11T13:00:00Z' },
  };
  expect(
    await listKinds({ loads: [buildRecord('loads', 'company', { status: 'discrepancy', check })] }),
  ).toEqual([]);
});

test('a rejection followed by an authorization is not listed', async () => {
  const taxDocuments = [
    buildRecord('taxDocuments', 'company', { status: 'rejected', createdAt: '2020-01-01T00:00:00Z' }),
    buildRecord('taxDocuments', 'company'),
  ];
  expect(await listKinds({ taxDocuments })).toEqual([]);
});
