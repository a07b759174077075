import Big from 'big.js';

import { centsSchema, roundCents } from '../core';
import type { Trip } from './schemas';

/** The share of the freight that is the contribution base. */
const BASE_RATE = 0.2;
const RATES = { inss: 0.11, sest: 0.015, senat: 0.01 };

/**
 * The INSS ceiling of 2024 (Portaria Interministerial MPS/MF 2/2024). The ceiling rises every January, so this
 * is a lower bound, never the ceiling that is applied.
 */
const MIN_INSS_CEILING_CENTS = 778_602;

/** The largest monthly contribution base on which INSS is due. */
export const inssCeilingSchema = centsSchema.min(MIN_INSS_CEILING_CENTS, 'trips.inssCeilingTooLow');

export type Withholdings = Record<'inssCents' | 'sestCents' | 'senatCents' | 'totalCents', number>;

export interface InssLimit {
  ceilingCents: number;
  /** The INSS that the aggregate's other settlements of the month withheld. */
  withheldInssCents: number;
}

/** Rounds down, so that the month's INSS never exceeds the rate on the ceiling. */
function calculateRemainingInss({ ceilingCents, withheldInssCents }: InssLimit): number {
  const monthlyInssCents = new Big(ceilingCents).times(RATES.inss).round(0, Big.roundDown).toNumber();
  return Math.max(0, monthlyInssCents - withheldInssCents);
}

/** What an individual aggregate has withheld from `freightCents`. `limit` caps INSS only. */
export function calculateWithholdings(freightCents: number, limit?: InssLimit): Withholdings {
  const applyRate = (rate: number): number => roundCents(new Big(freightCents).times(BASE_RATE).times(rate));
  const inssCents = Math.min(applyRate(RATES.inss), limit ? calculateRemainingInss(limit) : Infinity);
  const sestCents = applyRate(RATES.sest);
  const senatCents = applyRate(RATES.senat);
  return { inssCents, sestCents, senatCents, totalCents: inssCents + sestCents + senatCents };
}

/** `false` when the month's INSS stays within every possible ceiling, so that the year's is not needed. */
export function canReachInssCeiling(freightCents: number, withheldInssCents: number): boolean {
  const remainingCents = calculateRemainingInss({ ceilingCents: MIN_INSS_CEILING_CENTS, withheldInssCents });
  return calculateWithholdings(freightCents).inssCents > remainingCents;
}

/** The withheld amount is editable. A lower one is read as less INSS, and a higher one as another tax. */
export function getWithheldInssCents({ agreedFreightCents, settlement }: Trip): number {
  const withholding = settlement?.deductions.find(({ kind }) => kind === 'withholding');
  if (!withholding) return 0;
  const { inssCents, sestCents, senatCents } = calculateWithholdings(agreedFreightCents);
  return Math.min(inssCents, Math.max(0, withholding.amountCents - sestCents - senatCents));
}

/** The `YYYY-MM` to which the trip's withholding belongs, or `null` when it has none. */
export function getWithholdingMonth({ settlement, settledAt }: Trip): string | null {
  if (!settledAt || !settlement?.withholdingEntryId) return null;
  return (settlement.dueDate ?? settledAt).slice(0, 7);
}
