import * as z from 'zod';

import { DomainError, idSchema, localeSchema } from '../core';
import type { RecordTransaction } from '../records';
import { getPartyKey, isOpenEntry } from './entries';
import { collectionNoteSchema, entryIdsSchema, type FinanceEntry } from './schemas';

export const collectionNoteInputSchema = collectionNoteSchema.pick({ text: true });

export const sendReminderRequestSchema = z.object({
  /** A retry repeats it, so that the customer gets one e-mail. */
  reminderId: idSchema,
  entryIds: entryIdsSchema,
  locale: localeSchema,
});
export type SendReminderRequest = z.infer<typeof sendReminderRequestSchema>;

export const markRemindedRequestSchema = sendReminderRequestSchema.pick({ entryIds: true });
export type MarkRemindedRequest = z.infer<typeof markRemindedRequestSchema>;

/** The receivables among `entryIds` that are still open. They must all belong to one party. */
export async function listRemindableEntries(
  transaction: RecordTransaction,
  entryIds: readonly string[],
): Promise<[FinanceEntry, ...FinanceEntry[]]> {
  const entries = await Promise.all(entryIds.map((id) => transaction.get('financeEntries', id)));
  if (new Set(entries.map(getPartyKey)).size > 1) throw new DomainError('finance.mixedParties');
  const [firstEntry, ...otherEntries] = entries.filter(
    (entry) => entry.kind === 'receivable' && isOpenEntry(entry),
  );
  if (!firstEntry) throw new DomainError('finance.nothingToCollect');
  return [firstEntry, ...otherEntries];
}

/** Sets `reminderAt`. An entry that was closed in the meantime is skipped. */
export async function markEntriesReminded(
  transaction: RecordTransaction,
  entryIds: readonly string[],
): Promise<void> {
  const entries = await Promise.all(entryIds.map((id) => transaction.get('financeEntries', id)));
  for (const { id } of entries.filter(isOpenEntry)) {
    await transaction.update('financeEntries', id, { reminderAt: transaction.now.toISOString() });
  }
}
