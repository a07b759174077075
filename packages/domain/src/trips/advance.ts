import { DomainError } from '../core';
import { cancelPaidAdvance, createPaidAdvance, listEffectivePayments, type Payment } from '../finance';
import type { RecordTransaction } from '../records';
import type { Trip } from './schemas';

/** Creates the advance's payable with its payment. Does nothing for a trip without an advance. */
export async function recordTripAdvance(transaction: RecordTransaction, trip: Trip): Promise<void> {
  const advanceEntryId = await createPaidAdvance(transaction, trip, {
    entryId: `${trip.id}-advance`,
    amountCents: trip.advanceCents,
    paymentDate: await transaction.getToday(),
  });
  await transaction.update('trips', trip.id, { advanceEntryId });
}

/** Reverses the advance's payment and cancels its payable. Several payments are left to the manager. */
export async function revokeTripAdvance(
  transaction: RecordTransaction,
  trip: Trip,
  advancePayments: readonly Payment[],
): Promise<void> {
  if (listEffectivePayments(advancePayments).length > 1) throw new DomainError('trips.advanceHasPayments');
  await cancelPaidAdvance(transaction, trip, advancePayments);
  await transaction.update('trips', trip.id, { advanceEntryId: null });
}
