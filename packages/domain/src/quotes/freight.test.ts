import fc from 'fast-check';

import { calculateFreight, calculateMarginPct } from './freight';

const REFERENCE_INPUT = {
  distanceKm: 500,
  ratePerKm: 4,
  weightKg: 20_000,
  ratePerTon: 30,
  tollsCents: 12_000,
  cargoValueCents: 10_000_000,
  adValoremPct: 0.3,
  feesCents: 5_000,
};
const ZERO_INPUT = {
  distanceKm: 0,
  ratePerKm: 0,
  weightKg: 0,
  ratePerTon: 0,
  tollsCents: 0,
  cargoValueCents: 0,
  adValoremPct: 0,
  feesCents: 0,
};

test('breaks the freight down into its parts', () => {
  expect(calculateFreight(REFERENCE_INPUT)).toEqual({
    distanceCents: 200_000,
    weightCents: 60_000,
    adValoremCents: 30_000,
    tollsAndFeesCents: 17_000,
    totalCents: 307_000,
  });
});

test('rounds half a cent up where floating point would round it down', () => {
  expect(calculateFreight({ ...ZERO_INPUT, distanceKm: 1, ratePerKm: 1.005 }).totalCents).toBe(101);
});

test('rounds once, on the total', () => {
  const input = { ...ZERO_INPUT, distanceKm: 1, ratePerKm: 0.004, weightKg: 1_000, ratePerTon: 0.004 };
  expect(calculateFreight(input)).toMatchObject({ distanceCents: 0, weightCents: 0, totalCents: 1 });
});

test('the total equals the formula in exact integer arithmetic', () => {
  const scaledIntegers = fc.record({
    distanceMetres: fc.nat(5_000_000),
    ratePerKmTenThousandths: fc.nat(500_000),
    weightKg: fc.nat(80_000),
    ratePerTonTenThousandths: fc.nat(5_000_000),
    cargoValueCents: fc.nat(2_000_000_000),
    adValoremThousandths: fc.nat(100_000),
    tollsCents: fc.nat(500_000),
    feesCents: fc.nat(500_000),
  });
  fc.assert(
    fc.property(scaledIntegers, (values) => {
      // Each term is in units of 1/100,000 of a cent.
      const exactTotal =
        BigInt(values.distanceMetres) * BigInt(values.ratePerKmTenThousandths) +
        BigInt(values.weightKg) * BigInt(values.ratePerTonTenThousandths) +
        BigInt(values.cargoValueCents) * BigInt(values.adValoremThousandths) +
        BigInt(values.tollsCents + values.feesCents) * 100_000n;

      const { totalCents } = calculateFreight({
        ...values,
        distanceKm: values.distanceMetres / 1_000,
        ratePerKm: values.ratePerKmTenThousandths / 10_000,
        ratePerTon: values.ratePerTonTenThousandths / 10_000,
        adValoremPct: values.adValoremThousandths / 1_000,
      });

      expect(totalCents).toBe(Number((exactTotal + 50_000n) / 100_000n));
    }),
    { seed: 2027, numRuns: 2_000 },
  );
});

test.each([
  [307_000, 500, 442, 28],
  [100_000, 500, 300, -50],
  [100_000, 1, 100_001, 0],
  [0, 500, 442, null],
  [307_000, 0, 442, null],
])(
  'the margin of %d cents over %d km at %d cents per km is %p',
  (totalCents, distanceKm, costPerKmCents, expected) => {
    expect(calculateMarginPct(totalCents, distanceKm, costPerKmCents)).toBe(expected);
  },
);
