import type { RecordTransaction } from '../records';
import { getEqualShareCents, getPaymentStatus } from './entries';
import type { FinanceEntry } from './schemas';

/** The live receivable that bills the load's freight, or its instalments. Empty for an unbilled load. */
export async function listLoadReceivables(
  transaction: RecordTransaction,
  loadId: string,
): Promise<FinanceEntry[]> {
  const charge = await transaction.find('loadCharges', loadId);
  if (!charge?.receivableId) return [];
  const { id, laterInstalmentIds = [] } = await transaction.get('financeEntries', charge.receivableId);
  const receivables = await Promise.all(
    [id, ...laterInstalmentIds].map((entryId) => transaction.get('financeEntries', entryId)),
  );
  return receivables.filter(({ status }) => status !== 'cancelled');
}

/** Divides `totalCents` equally among a load's `receivables`. Each keeps its payments and its write-off. */
export async function repriceLoadReceivables(
  transaction: RecordTransaction,
  receivables: readonly FinanceEntry[],
  totalCents: number,
  party: Pick<FinanceEntry, 'customerId' | 'partyName'>,
): Promise<void> {
  for (const [index, { id, paidCents, writtenOffCents }] of receivables.entries()) {
    const shareCents = getEqualShareCents(totalCents, receivables.length, index);
    const amountCents = Math.max(0, shareCents - writtenOffCents);
    await transaction.update('financeEntries', id, {
      ...party,
      amountCents,
      status: getPaymentStatus(amountCents, paidCents),
    });
  }
}
