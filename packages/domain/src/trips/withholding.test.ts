import { buildRecord } from '../../../../dev/seed/recordBuilders';
import {
  calculateWithholdings,
  canReachInssCeiling,
  getWithheldInssCents,
  getWithholdingMonth,
  inssCeilingSchema,
} from './withholding';

/** An example, not the ceiling of any year. 11% of it is 990.00. */
const CEILING_CENTS = 900_000;

function buildSettledTrip(amountCents: number, dueDate?: string) {
  return buildRecord('trips', 'company', {
    agreedFreightCents: 500_000,
    settledAt: '2027-01-29T15:00:00.000Z',
    settlement: {
      id: 'settlement',
      deductions: [{ kind: 'withholding', description: 'INSS, SEST, SENAT', amountCents }],
      balanceCents: 500_000 - amountCents,
      balanceEntryId: 'balance',
      withholdingEntryId: 'withholding',
      dueDate,
    },
  });
}

test('withholdings on 5,000.00 are 110.00, 15.00 and 10.00', () => {
  expect(calculateWithholdings(500_000)).toEqual({
    inssCents: 11_000,
    sestCents: 1_500,
    senatCents: 1_000,
    totalCents: 13_500,
  });
});

test('the ceiling caps INSS on 50,000.00 at 990.00, and leaves SEST and SENAT whole', () => {
  expect(calculateWithholdings(5_000_000, { ceilingCents: CEILING_CENTS, withheldInssCents: 0 })).toEqual({
    inssCents: 99_000,
    sestCents: 15_000,
    senatCents: 10_000,
    totalCents: 124_000,
  });
});

test.each([
  [88_000, 11_000],
  [95_000, 4_000],
  [99_000, 0],
  [110_000, 0],
])('after %i cents of INSS in the month, 5,000.00 withholds %i', (withheldInssCents, expectedCents) => {
  const limit = { ceilingCents: CEILING_CENTS, withheldInssCents };
  expect(calculateWithholdings(500_000, limit).inssCents).toBe(expectedCents);
});

test('a fraction of a cent at the ceiling is not withheld', () => {
  const limit = { ceilingCents: 900_005, withheldInssCents: 0 };
  expect(calculateWithholdings(5_000_000, limit).inssCents).toBe(99_000);
});

test.each([
  [74_646, false],
  [74_647, true],
])('after %i cents of INSS in the month, 5,000.00 can reach the ceiling: %s', (withheldCents, expected) => {
  expect(canReachInssCeiling(500_000, withheldCents)).toBe(expected);
});

test('the largest contribution is refused as a ceiling', () => {
  expect(inssCeilingSchema.safeParse(99_000).error.issues).toMatchObject([
    { message: 'trips.inssCeilingTooLow' },
  ]);
});

test.each([
  [13_500, 11_000],
  [6_500, 4_000],
  [1_000, 0],
  [20_000, 11_000],
])('a withholding of %i cents on 5,000.00 holds %i of INSS', (amountCents, expectedCents) => {
  expect(getWithheldInssCents(buildSettledTrip(amountCents))).toBe(expectedCents);
});

test.each([
  ['2027-02-05', '2027-02'],
  [undefined, '2027-01'],
])('a settlement of January with the due date %s belongs to %s', (dueDate, expectedMonth) => {
  expect(getWithholdingMonth(buildSettledTrip(13_500, dueDate))).toBe(expectedMonth);
});
