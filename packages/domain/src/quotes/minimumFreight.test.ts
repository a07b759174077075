import { calculateMinimumFreight, estimateAxleCount } from './minimumFreight';

test.each([
  [{ distanceKm: 100, axleCount: 6 }, 142_540],
  [{ distanceKm: 731, axleCount: 6, hasEmptyReturn: true }, 1_124_703],
  [{ distanceKm: 500, axleCount: 2 }, 248_874],
  [{ distanceKm: 500, axleCount: 3 }, 315_071],
  [{ distanceKm: 500, axleCount: 4 }, 354_786],
  [{ distanceKm: 500, axleCount: 5 }, 407_176],
  [{ distanceKm: 500, axleCount: 6 }, 443_928],
  [{ distanceKm: 500, axleCount: 5, isTractorOnly: true }, 363_962],
  [{ distanceKm: 100, axleCount: 2, cargoType: 'refrigerated' as const }, 100_241],
])('the minimum for %j is %d cents', (input, expectedCents) => {
  expect(calculateMinimumFreight(input)).toMatchObject({
    amountCents: expectedCents,
    tableDate: '2026-09-30',
  });
});

test('an unlisted axle count uses the next lower one', () => {
  expect(calculateMinimumFreight({ distanceKm: 100, axleCount: 8 }).axleCount).toBe(7);
});

test('an axle count below the table uses its lowest one', () => {
  expect(calculateMinimumFreight({ distanceKm: 100, axleCount: 2, cargoType: 'container' }).axleCount).toBe(
    3,
  );
});

test.each([
  [0, 2],
  [8_000, 2],
  [8_001, 3],
  [20_000, 4],
  [50_000, 9],
])('%d kg suggests %d axles', (weightKg, expected) => {
  expect(estimateAxleCount(weightKg)).toBe(expected);
});
