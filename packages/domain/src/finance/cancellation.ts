import * as z from 'zod';

import { DomainError, idSchema } from '../core';
import type { RecordTransaction } from '../records';
import { listLoadReceivables } from './loadReceivables';
import type { FinanceEntry } from './schemas';

export const cancelEntryRequestSchema = z.object({ entryId: idSchema });

export const cancelSettlementRequestSchema = z.object({ tripId: idSchema, settlementId: idSchema });

/**
 * Cancels an entry that has no net payment, and clears its source's link to it, so that the source can create
 * another. The rules leave an entry that is not `manual` to the server.
 */
export async function cancelEntry(transaction: RecordTransaction, entryId: string): Promise<void> {
  const entry = await transaction.get('financeEntries', entryId);
  if (entry.status === 'cancelled') return;
  if (entry.paidCents > 0) throw new DomainError('finance.hasPayments');
  if (entry.source !== 'manual') await unlinkSource(transaction, entry);
  await transaction.update('financeEntries', entryId, { status: 'cancelled' });
}

/** Cancels all of a load's `receivables` together, since billing it again covers the whole freight. */
async function cancelLoadBilling(
  transaction: RecordTransaction,
  loadId: string,
  receivables: readonly FinanceEntry[],
): Promise<void> {
  if (receivables.some(({ paidCents }) => paidCents > 0))
    throw new DomainError('finance.instalmentHasPayments');
  for (const { id } of receivables) await transaction.update('financeEntries', id, { status: 'cancelled' });
  await transaction.update('loadCharges', loadId, { receivableId: null });
}

/** Cancels the balance and the withholding together, since a new settlement creates both again. */
export async function cancelTripSettlement(
  transaction: RecordTransaction,
  { tripId, settlementId }: z.infer<typeof cancelSettlementRequestSchema>,
): Promise<void> {
  const { settlement } = await transaction.get('trips', tripId);
  if (settlement?.id !== settlementId) return;

  for (const entryId of [settlement.balanceEntryId, settlement.withholdingEntryId]) {
    if (entryId === null) continue;
    const { paidCents } = await transaction.get('financeEntries', entryId);
    if (paidCents > 0) throw new DomainError('finance.settlementHasPayments');
    await transaction.update('financeEntries', entryId, { status: 'cancelled' });
  }
  await transaction.update('trips', tripId, { settledAt: null, settlement: null });
}

async function unlinkSource(transaction: RecordTransaction, entry: FinanceEntry): Promise<void> {
  if (entry.loadId !== null) {
    const receivables = await listLoadReceivables(transaction, entry.loadId);
    if (receivables.some(({ id }) => id === entry.id))
      await cancelLoadBilling(transaction, entry.loadId, receivables);
  }

  const service =
    entry.serviceRecordId === null ? null : await transaction.find('serviceRecords', entry.serviceRecordId);
  if (service?.payableId === entry.id) {
    await transaction.update('serviceRecords', service.id, { payableId: null });
  }

  const trip = entry.tripId === null ? null : await transaction.find('trips', entry.tripId);
  if (!trip) return;
  const { settlement } = trip;
  if (settlement && [settlement.balanceEntryId, settlement.withholdingEntryId].includes(entry.id)) {
    await cancelTripSettlement(transaction, { tripId: trip.id, settlementId: settlement.id });
  }
  if (trip.advanceEntryId === entry.id) {
    if (settlement) throw new DomainError('finance.advanceIsSettled');
    // A cancelled advance was never paid, so the settlement must not deduct it.
    await transaction.update('trips', trip.id, { advanceEntryId: null, advanceCents: 0 });
  }
}
