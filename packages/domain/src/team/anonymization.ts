import { DomainError } from '../core';
import type { RecordTransaction } from '../records';

export type AnonymizableCollection = 'customers' | 'aggregates' | 'drivers';

/** Erases contact and bank details. The name and tax id stay, because tax documents and entries state them. */
export async function anonymizeRecord(
  transaction: RecordTransaction,
  collection: AnonymizableCollection,
  id: string,
): Promise<void> {
  const { archived } = await transaction.get(collection, id);
  if (!archived) throw new DomainError('team.notArchived');

  if (collection === 'customers') {
    await transaction.update('customers', id, { phone: '', email: '', address: null });
    return;
  }
  await transaction.update(collection, id, { phone: '' });
  if (collection === 'aggregates' && (await transaction.find('aggregateBankAccounts', id))) {
    await transaction.update('aggregateBankAccounts', id, { bankInfo: '', pixKey: null });
  }
}
