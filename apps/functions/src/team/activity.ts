import { type AuditedCollection, listActivityChanges, SYSTEM_USER_ID } from '@eixo/domain';

import { runRecordTransaction } from '../core/transaction';
import { defineRecordTrigger } from './recordTrigger';

/** The audit event takes the trigger event's id, so a repeated delivery adds nothing. */
function defineActivityTrigger(collection: AuditedCollection): ReturnType<typeof defineRecordTrigger> {
  return defineRecordTrigger(
    collection,
    'written',
    async ({ firestore }, { eventId, changedAt, before, after }) => {
      const changes = listActivityChanges(collection, before, after);
      if (changes.length === 0) return;

      const actor = { userId: SYSTEM_USER_ID, companyId: after.companyId };
      await runRecordTransaction({ firestore, clock: { now: () => changedAt } }, actor, (transaction) =>
        transaction.createOnce('auditEvents', eventId, {
          collection: collection === 'loadCharges' ? 'loads' : collection,
          recordId: after.id,
          userId: after.updatedBy,
          changes,
        }),
      );
    },
  );
}

export const recordQuoteActivity = defineActivityTrigger('quotes');
export const recordLoadActivity = defineActivityTrigger('loads');
export const recordChargeActivity = defineActivityTrigger('loadCharges');
export const recordTripActivity = defineActivityTrigger('trips');
export const recordEntryActivity = defineActivityTrigger('financeEntries');
