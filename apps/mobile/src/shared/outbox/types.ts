import type { CallableErrorDetails, PhotoParentCollection, RecordOf } from '@eixo/domain';

// Items and drafts are stored as JSON and outlive app updates: a later version must still read these shapes.

export interface OutboxRequest<C extends PhotoParentCollection = PhotoParentCollection> {
  collection: C;
  /** The record as the phone shows it until the server has it. Its `photoPaths` are uploaded first. */
  record: RecordOf<C>;
  /** An idempotent callable that creates the record from `request`. */
  functionName: string;
  request: object;
  /** Items with the same key, such as a load's id, are sent in the order in which they were queued. */
  orderingKey: string;
  /** Names the item in the outbox screen, in words that need no translation. */
  title: string;
}

export interface OutboxItem<
  C extends PhotoParentCollection = PhotoParentCollection,
> extends OutboxRequest<C> {
  /** Equal to `record.id`. */
  id: string;
  /** A `pending` item is retried automatically. A `refused` one waits for the user. */
  status: 'pending' | 'refused';
  /** Why the last attempt failed. */
  error: CallableErrorDetails | null;
  uploadedPhotoCount: number;
}

export type SyncState = OutboxItem['status'] | 'synced';

/** A form in progress. The files of its photos are kept as long as it is. */
export interface OutboxDraft {
  photoPaths: string[];
}

export interface OutboxState {
  /** Oldest first. */
  items: OutboxItem[];
  drafts: Record<string, OutboxDraft>;
  sendingItemId: string | null;
}
