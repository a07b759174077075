import type { RecordOf } from '../records';
import type { AuditEvent } from './schemas';

export type ActivityChange = AuditEvent['changes'][number];
export type ActivityCollection = AuditEvent['collection'];

/** The fields whose changes are recorded. A load's charge shares the load's id and history. */
const AUDITED_FIELDS = {
  quotes: ['status', 'totalCents'],
  loads: ['status', 'cargoValueCents'],
  loadCharges: ['amountCents'],
  trips: ['status', 'agreedFreightCents', 'advanceCents'],
  financeEntries: ['status', 'amountCents', 'paidCents'],
} as const;

export type AuditedCollection = keyof typeof AUDITED_FIELDS;
export type AuditedField = (typeof AUDITED_FIELDS)[AuditedCollection][number];

type AuditedValues = Partial<Record<AuditedField, ActivityChange['after']>>;

/** `before` is `null` for a new record, whose empty and zero amounts are not listed. */
export function listActivityChanges(
  collection: AuditedCollection,
  before: RecordOf<AuditedCollection> | null,
  after: RecordOf<AuditedCollection>,
): ActivityChange[] {
  const beforeValues: AuditedValues = before ?? {};
  const afterValues: AuditedValues = after;
  return AUDITED_FIELDS[collection]
    .map((field) => ({ field, before: beforeValues[field] ?? null, after: afterValues[field] ?? null }))
    .filter((change) => (before ? change.before !== change.after : Boolean(change.after)));
}
