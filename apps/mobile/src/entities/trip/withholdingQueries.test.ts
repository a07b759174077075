import { buildRecord } from '../../../../../dev/seed/recordBuilders';
import { createTestCache } from '../../../../../test/support/testCache';
import { getInssHistory } from './withholdingQueries';

/** A freight of 5,000.00 with 110.00 of INSS. */
function buildSettledTrip(aggregateId: string, dueDate: string, inssCeilingCents?: number) {
  return buildRecord('trips', 'company', {
    aggregateId,
    agreedFreightCents: 500_000,
    settledAt: `${dueDate}T15:00:00.000Z`,
    settlement: {
      id: 'settlement',
      deductions: [{ kind: 'withholding', description: 'INSS, SEST, SENAT', amountCents: 13_500 }],
      balanceCents: 486_500,
      balanceEntryId: 'balance',
      withholdingEntryId: 'withholding',
      dueDate,
      inssCeilingCents,
    },
  });
}

test("the month's INSS leaves out other aggregates and other months", async () => {
  const cache = await createTestCache({
    trips: [
      buildSettledTrip('paulo', '2027-02-01'),
      buildSettledTrip('paulo', '2027-02-28'),
      buildSettledTrip('paulo', '2027-01-31'),
      buildSettledTrip('ana', '2027-02-10'),
    ],
  });
  const history = await getInssHistory.run(cache, { aggregateId: 'paulo', month: '2027-02' });
  expect(history.withheldInssCents).toBe(22_000);
});

test.each([
  ['2027-06', 910_000],
  ['2028-01', null],
])('the ceiling for %s is %s', async (month, expectedCents) => {
  const cache = await createTestCache({
    trips: [
      buildSettledTrip('ana', '2027-02-10', 910_000),
      buildSettledTrip('ana', '2027-02-01', 990_000),
      buildSettledTrip('ana', '2027-03-01'),
    ],
  });
  expect((await getInssHistory.run(cache, { aggregateId: 'paulo', month })).ceilingCents).toBe(expectedCents);
});
