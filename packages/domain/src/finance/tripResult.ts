import type { LoadCharge } from '../loads/schemas';
import type { Trip } from '../trips/schemas';
import { sumAmountCents } from './entries';
import { FINANCE_CATEGORIES, type FinanceCategory, type FinanceEntry } from './schemas';

export interface TripResult {
  revenueCents: number;
  costs: { category: FinanceCategory; amountCents: number }[];
  resultCents: number;
  /** Loads whose charge is 0 or absent, and so add nothing to `revenueCents`. */
  unpricedLoadCount: number;
}

/** The agreed freight that no payable holds yet. */
function getUnsettledFreightCents(trip: Trip, payables: readonly FinanceEntry[]): number {
  if (!trip.aggregateId || trip.settlement || trip.status === 'cancelled') return 0;
  const advanceCents = payables.find(({ id }) => id === trip.advanceEntryId)?.amountCents ?? 0;
  return Math.max(0, trip.agreedFreightCents - advanceCents);
}

/** `payables` are the entries linked to the trip or its loads that are not cancelled. */
export function calculateTripResult(
  trip: Trip,
  charges: readonly LoadCharge[],
  payables: readonly FinanceEntry[],
): TripResult {
  const costs = FINANCE_CATEGORIES.map((category) => ({
    category,
    amountCents:
      sumAmountCents(payables.filter((payable) => payable.category === category)) +
      (category === 'aggregate' ? getUnsettledFreightCents(trip, payables) : 0),
  })).filter(({ amountCents }) => amountCents > 0);
  const revenueCents = sumAmountCents(charges);
  return {
    revenueCents,
    costs,
    resultCents: revenueCents - sumAmountCents(costs),
    unpricedLoadCount: trip.loadIds.length - charges.filter(({ amountCents }) => amountCents > 0).length,
  };
}
