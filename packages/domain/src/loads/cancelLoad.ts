import { DomainError } from '../core';
import { cancelEntry } from '../finance/cancellation';
import { isLiveTaxDocument } from '../fiscal/schemas';
import type { RecordTransaction } from '../records';
import { removeTripLoad } from '../trips';
import { hasLoadDeparted } from './loadRules';

/** Takes the load off its trip and cancels its receivable. Refuses while either, or its document, cannot be undone. */
export async function cancelLoad(transaction: RecordTransaction, loadId: string): Promise<void> {
  const load = await transaction.get('loads', loadId);
  if (load.status === 'cancelled') return;
  if (hasLoadDeparted(load)) throw new DomainError('loads.alreadyDeparted');
  if (isLiveTaxDocument(load.taxDocument)) throw new DomainError('loads.documentIsLive');

  if (load.trip) await removeTripLoad(transaction, load.trip.id, loadId);

  const charge = await transaction.find('loadCharges', loadId);
  if (charge?.receivableId) {
    const receivable = await transaction.get('financeEntries', charge.receivableId);
    if (receivable.paidCents > 0) throw new DomainError('loads.receivableHasPayments');
    await cancelEntry(transaction, receivable.id);
  }

  await transaction.update('loads', loadId, { status: 'cancelled' });
}
