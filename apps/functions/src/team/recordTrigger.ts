import { type CollectionName, isTombstone, type RecordOf } from '@eixo/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { onDocumentUpdated, onDocumentWritten } from 'firebase-functions/firestore';

import type { Dependencies } from '../core/dependencies';
import { readSnapshot } from '../core/transaction';

/** The maximum for an event function. Renaming a customer can rewrite years of records. */
const TRIGGER_TIMEOUT_SECONDS = 540;

export interface RecordChange<C extends CollectionName> {
  /** The same for every delivery of one write. */
  eventId: string;
  changedAt: Date;
  /** `null` for a new record. */
  before: RecordOf<C> | null;
  after: RecordOf<C>;
}

type TriggerFactory = (dependencies: Dependencies) => ReturnType<typeof onDocumentWritten>;

const EVENT_SOURCES = { updated: onDocumentUpdated, written: onDocumentWritten };

/** A retried trigger that ignores deletions. Events can repeat and arrive in any order. */
export function defineRecordTrigger<C extends CollectionName>(
  collection: C,
  eventType: keyof typeof EVENT_SOURCES,
  handleChange: (dependencies: Dependencies, change: RecordChange<C>) => Promise<void>,
): TriggerFactory {
  const readRecord = (snapshot: DocumentSnapshot): RecordOf<C> | null => {
    const document = readSnapshot(snapshot);
    return document && !isTombstone(document) ? (document as RecordOf<C>) : null;
  };
  const onEvent = EVENT_SOURCES[eventType] as typeof onDocumentWritten;
  const options = { document: `${collection}/{id}`, retry: true, timeoutSeconds: TRIGGER_TIMEOUT_SECONDS };

  return (dependencies) =>
    onEvent(options, async ({ id: eventId, data }) => {
      const after = data && readRecord(data.after);
      if (!data || !after) return;
      const changedAt: Date = data.after.get('updatedAt').toDate();
      await handleChange(dependencies, { eventId, changedAt, before: readRecord(data.before), after });
    });
}
