import * as z from 'zod';

import {
  addressSchema,
  centsSchema,
  countSchema,
  idSchema,
  instantSchema,
  LIMITS,
  noteSchema,
  quantitySchema,
  recordSchema,
  shortTextSchema,
} from '../core';
import { taxDocumentStatusSchema } from '../fiscal/schemas';
import { TRIP_STATUSES } from '../trips/schemas';

export const LOAD_STATUSES = [
  'draft',
  'ready',
  'awaitingCheck',
  'checked',
  'discrepancy',
  'inTransit',
  'delivered',
  'cancelled',
] as const;
export type LoadStatus = (typeof LOAD_STATUSES)[number];

/** The sender or recipient that a transport document states. */
export const partySchema = z.object({
  name: shortTextSchema,
  taxId: shortTextSchema,
  stateRegistration: shortTextSchema,
  address: addressSchema,
});
export type Party = z.infer<typeof partySchema>;

export const loadSchema = recordSchema.extend({
  number: countSchema,
  status: z.enum(LOAD_STATUSES),
  quoteId: idSchema.nullable(),
  customerId: idSchema.nullable(),
  customerName: shortTextSchema,
  description: shortTextSchema,
  origin: shortTextSchema,
  destination: shortTextSchema,
  volumeCount: countSchema.nullable(),
  weightKg: quantitySchema.nullable(),
  cargoValueCents: centsSchema.nullable(),
  /** Normalized. A malformed key is kept so that the form can mark it. */
  invoiceKeys: z.array(shortTextSchema).max(LIMITS.invoiceKeysPerLoad, 'common.tooManyInvoiceKeys'),
  sender: partySchema.nullable(),
  recipient: partySchema.nullable(),
  /** NCM code of the main product. */
  productCode: shortTextSchema,

  // Only the server writes the remaining fields.
  trip: z
    .object({ id: idSchema, number: countSchema, plate: shortTextSchema, status: z.enum(TRIP_STATUSES) })
    .nullable(),
  /** The latest transport document. */
  taxDocument: z.object({ id: idSchema, status: taxDocumentStatusSchema }).nullable(),
  /** The loading conference with the latest `checkedAt`. An edit that requires a new check clears it. */
  check: z
    .object({
      conferenceId: idSchema,
      checkedAt: instantSchema,
      result: z.enum(['ok', 'discrepancy']),
      volumesCounted: countSchema,
      /** Set when a manager accepts the discrepancy. */
      acceptance: z.object({ userId: idSchema, reason: noteSchema, acceptedAt: instantSchema }).nullable(),
    })
    .nullable(),
});
export type Load = z.infer<typeof loadSchema>;

/** The price of a load, which only managers read. Its `id` is the load's `id`. */
export const loadChargeSchema = recordSchema.extend({
  amountCents: centsSchema,
  /** The load's receivable that is not cancelled. Only the server writes it. */
  receivableId: idSchema.nullable(),
});
export type LoadCharge = z.infer<typeof loadChargeSchema>;
