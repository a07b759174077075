import * as z from 'zod';

import {
  calendarDateSchema,
  centsSchema,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
  recordSchema,
  requiredNoteSchema,
  shortTextSchema,
} from '../core';

export const ENTRY_KINDS = ['receivable', 'payable'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

export const FINANCE_CATEGORIES = [
  'freight',
  'aggregate',
  'fuel',
  'maintenance',
  'tolls',
  'payroll',
  'taxes',
  'insurance',
  'rent',
  'other',
] as const;
export type FinanceCategory = (typeof FINANCE_CATEGORIES)[number];

export const financeEntrySchema = recordSchema.extend({
  kind: z.enum(ENTRY_KINDS),
  status: z.enum(['open', 'partial', 'paid', 'cancelled']),
  /** What created the entry. Only the server creates entries that are not `manual`. */
  source: z.enum(['manual', 'load', 'advance', 'settlement', 'withholding', 'service']),
  partyName: nameSchema,
  customerId: idSchema.nullable(),
  aggregateId: idSchema.nullable(),
  description: shortTextSchema,
  category: z.enum(FINANCE_CATEGORIES),
  /** Net of `writtenOffCents`. */
  amountCents: centsSchema,
  /** The sum of the entry's payments and reversals. */
  paidCents: centsSchema,
  writtenOffCents: centsSchema,
  writeOffReason: noteSchema,
  dueDate: calendarDateSchema,
  loadId: idSchema.nullable(),
  tripId: idSchema.nullable(),
  vehicleId: idSchema.nullable(),
  serviceRecordId: idSchema.nullable(),
  /** The linked record as users see it, such as `L-1042`. */
  reference: shortTextSchema,
  /** The payment or reversal that last changed `paidCents`. The rules check the change against it. */
  lastPaymentId: idSchema.nullable(),
  lastPaymentDate: calendarDateSchema.nullable(),
  reminderAt: instantSchema.nullable(),
  /** On the entry that `loadCharges.receivableId` names, when the load's freight is billed in instalments. */
  laterInstalmentIds: z.array(idSchema).optional(),
});
export type FinanceEntry = z.infer<typeof financeEntrySchema>;

/** Immutable. A reversal has a negative `amountCents` and the id `<reversedPaymentId>-reversal`. */
export const paymentSchema = recordSchema.extend({
  entryId: idSchema,
  kind: financeEntrySchema.shape.kind,
  amountCents: z.int(),
  paymentDate: calendarDateSchema,
  note: noteSchema,
  reversedPaymentId: idSchema.nullable(),
  /** Shared by the payments of one transfer that settled several entries. */
  transferId: idSchema.nullable(),
});
export type Payment = z.infer<typeof paymentSchema>;

/** Immutable. */
export const collectionNoteSchema = recordSchema.extend({
  entryId: idSchema.nullable(),
  customerId: idSchema.nullable(),
  text: requiredNoteSchema,
});
export type CollectionNote = z.infer<typeof collectionNoteSchema>;

/** The entries that one transfer or one reminder covers. */
export const MAX_ENTRIES_PER_REQUEST = 200;

export const entryIdsSchema = z
  .array(idSchema)
  .min(1, 'finance.noEntrySelected')
  .max(MAX_ENTRIES_PER_REQUEST, 'finance.tooManyEntries')
  .overwrite((ids) => [...new Set(ids)]);
