import { DomainError } from '../core';
import { cancelEntry } from '../finance/cancellation';
import { listLoadReceivables } from '../finance/loadReceivables';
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

  const receivables = await listLoadReceivables(transaction, loadId);
  if (receivables.some(({ paidCents }) => paidCents > 0))
    throw new DomainError('loads.receivableHasPayments');
  if (receivables[0]) await cancelEntry(transaction, receivables[0].id);

  await transaction.update('loads', loadId, { status: 'cancelled' });
}
