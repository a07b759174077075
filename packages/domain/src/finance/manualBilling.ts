import * as z from 'zod';

import { DomainError, idSchema, sumNumbers } from '../core';
import { listLockedLoadFields } from '../loads/loadRules';
import type { RecordTransaction } from '../records';
import { listLoadReceivables } from './loadReceivables';
import { createManualEntries, entryInputSchema } from './saveEntry';

export const manualBillingRequestSchema = z.object({
  entryId: idSchema,
  /** `null` when `entryId` already exists. */
  newEntry: entryInputSchema.nullable(),
});
export type ManualBillingRequest = z.infer<typeof manualBillingRequestSchema>;

/**
 * Makes a receivable from the entry form, with its instalments, the billing of the load that it is linked to.
 * Their total becomes the load's charge, unless a tax document states the charge.
 */
export async function recordManualBilling(
  transaction: RecordTransaction,
  { entryId, newEntry }: ManualBillingRequest,
): Promise<void> {
  const entryIds = newEntry ? await createManualEntries(transaction, entryId, newEntry) : [entryId];
  const { kind, status, source, loadId, customerId } = await transaction.get('financeEntries', entryId);
  if (source === 'load') return;
  if (status === 'cancelled') throw new DomainError('finance.entryCancelled');
  if (kind !== 'receivable' || loadId === null) throw new DomainError('common.invalidValue');

  const load = await transaction.get('loads', loadId);
  if (load.status === 'cancelled') throw new DomainError('fiscal.loadCancelled');
  if (load.customerId === null) throw new DomainError('fiscal.customerMissing');
  if (load.customerId !== customerId)
    throw new DomainError('finance.notLoadCustomer', { name: load.customerName });
  if ((await listLoadReceivables(transaction, loadId)).length > 0)
    throw new DomainError('finance.loadAlreadyBilled');

  const entries = await Promise.all(
    entryIds.map((id) => transaction.update('financeEntries', id, { source: 'load' })),
  );
  await transaction.update('financeEntries', entryId, { laterInstalmentIds: entryIds.slice(1) });

  const charge = await transaction.find('loadCharges', loadId);
  const totalCents = sumNumbers(entries.map((entry) => entry.amountCents + entry.writtenOffCents));
  const isChargeLocked = charge !== null && listLockedLoadFields(load, charge).includes('chargeCents');
  await transaction.upsert('loadCharges', loadId, {
    amountCents: isChargeLocked ? charge.amountCents : totalCents,
    receivableId: entryId,
  });
}
