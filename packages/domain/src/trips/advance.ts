import { type CalendarDate, DomainError, formatReference } from '../core';
import { applyPayment, buildEntryFields } from '../finance/entries';
import type { RecordTransaction } from '../records';
import type { Trip } from './schemas';

/** Creates the advance's payable with its payment. Does nothing for a trip without an advance. */
export async function recordTripAdvance(
  transaction: RecordTransaction,
  trip: Trip,
  today: CalendarDate,
): Promise<void> {
  if (!trip.aggregateId || trip.advanceCents === 0) return;
  const entryId = `${trip.id}-advance`;
  await transaction.create(
    'financeEntries',
    entryId,
    buildEntryFields({
      kind: 'payable',
      source: 'advance',
      category: 'aggregate',
      partyName: trip.aggregateName,
      aggregateId: trip.aggregateId,
      tripId: trip.id,
      reference: formatReference('trips', trip.number),
      amountCents: trip.advanceCents,
      dueDate: today,
    }),
  );
  await applyPayment(transaction, {
    paymentId: `${entryId}-payment`,
    entryId,
    amountCents: trip.advanceCents,
    paymentDate: today,
  });
  await transaction.update('trips', trip.id, { advanceEntryId: entryId });
}

/** Reverses the advance's payment and cancels its payable. Several payments are left to the manager. */
export async function revokeTripAdvance(
  transaction: RecordTransaction,
  trip: Trip,
  today: CalendarDate,
): Promise<void> {
  if (!trip.advanceEntryId) return;
  const entry = await transaction.get('financeEntries', trip.advanceEntryId);
  if (entry.lastPaymentId && entry.paidCents > 0) {
    const payment = await transaction.get('payments', entry.lastPaymentId);
    if (payment.amountCents !== entry.paidCents) throw new DomainError('trips.advanceHasPayments');
    await applyPayment(transaction, {
      paymentId: `${payment.id}-reversal`,
      entryId: entry.id,
      amountCents: -payment.amountCents,
      paymentDate: today,
      reversedPaymentId: payment.id,
    });
  }
  await transaction.update('financeEntries', entry.id, { status: 'cancelled' });
  await transaction.update('trips', trip.id, { advanceEntryId: null });
}
