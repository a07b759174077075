import { type CalendarDate, DomainError } from '../core';
import { createPaidAdvance, reversePayment } from '../finance';
import type { RecordTransaction } from '../records';
import type { Trip } from './schemas';

/** Creates the advance's payable with its payment. Does nothing for a trip without an advance. */
export async function recordTripAdvance(
  transaction: RecordTransaction,
  trip: Trip,
  today: CalendarDate,
): Promise<void> {
  const advanceEntryId = await createPaidAdvance(transaction, trip, {
    entryId: `${trip.id}-advance`,
    amountCents: trip.advanceCents,
    paymentDate: today,
  });
  await transaction.update('trips', trip.id, { advanceEntryId });
}

/** Reverses the advance's payment and cancels its payable. Several payments are left to the manager. */
export async function revokeTripAdvance(transaction: RecordTransaction, trip: Trip): Promise<void> {
  if (!trip.advanceEntryId) return;
  const entry = await transaction.get('financeEntries', trip.advanceEntryId);
  if (entry.lastPaymentId && entry.paidCents > 0) {
    const payment = await transaction.get('payments', entry.lastPaymentId);
    if (payment.amountCents !== entry.paidCents) throw new DomainError('trips.advanceHasPayments');
    await reversePayment(transaction, payment.id);
  }
  await transaction.update('financeEntries', entry.id, { status: 'cancelled' });
  await transaction.update('trips', trip.id, { advanceEntryId: null });
}
