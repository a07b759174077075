import type { Payment, Trip } from '@eixo/domain';

import type { ServerTransaction } from '../core/transaction';

/** The payments and reversals of the trip's advance entry. */
export async function queryAdvancePayments(
  transaction: ServerTransaction,
  { advanceEntryId }: Trip,
): Promise<Payment[]> {
  if (!advanceEntryId) return [];
  return transaction.query('payments', (query) => query.where('entryId', '==', advanceEntryId));
}
