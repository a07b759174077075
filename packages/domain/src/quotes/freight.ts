import Big from 'big.js';

import { roundCents } from '../core';
import type { Rates } from '../team/schemas';

/** `ratePerKm` and `ratePerTon` are in reais. */
export interface FreightInput extends Rates {
  distanceKm: number;
  weightKg: number;
  tollsCents: number;
  cargoValueCents: number;
}

export interface FreightBreakdown {
  distanceCents: number;
  weightCents: number;
  adValoremCents: number;
  tollsAndFeesCents: number;
  /** Rounded once from the exact parts, so it can differ by a cent from the sum of the rounded parts. */
  totalCents: number;
}

export function calculateFreight(input: FreightInput): FreightBreakdown {
  const distance = new Big(input.distanceKm).times(input.ratePerKm).times(100);
  const weight = new Big(input.weightKg).times(input.ratePerTon).times('0.1');
  const adValorem = new Big(input.cargoValueCents).times(input.adValoremPct).times('0.01');
  const tollsAndFeesCents = input.tollsCents + input.feesCents;
  return {
    distanceCents: roundCents(distance),
    weightCents: roundCents(weight),
    adValoremCents: roundCents(adValorem),
    tollsAndFeesCents,
    totalCents: Math.max(0, roundCents(distance.plus(weight).plus(adValorem).plus(tollsAndFeesCents))),
  };
}

/** The whole percentage of `totalCents` that remains after the cost of the distance, or `null` without both. */
export function calculateMarginPct(
  totalCents: number,
  distanceKm: number,
  costPerKmCents: number,
): number | null {
  if (totalCents === 0 || distanceKm === 0) return null;
  const profitCents = new Big(totalCents).minus(new Big(distanceKm).times(costPerKmCents));
  // Adding 0 turns the -0 of a tiny loss into 0.
  return profitCents.times(100).div(totalCents).round(0, Big.roundHalfUp).toNumber() + 0;
}
