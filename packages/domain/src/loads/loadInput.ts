import * as z from 'zod';

import { centsSchema, hasTaxIdFormat, idSchema, normalizeIdentifier, shortTextSchema } from '../core';
import { loadSchema, partySchema } from './schemas';

export const partyInputSchema = partySchema.extend({
  taxId: shortTextSchema
    .overwrite(normalizeIdentifier)
    .refine((taxId) => taxId === '' || hasTaxIdFormat(taxId), 'common.invalidTaxId'),
});

/** What a manager enters for a load. Every field may be empty. */
export const loadInputSchema = loadSchema
  .pick({
    customerId: true,
    description: true,
    origin: true,
    destination: true,
    volumeCount: true,
    weightKg: true,
    cargoValueCents: true,
    invoiceKeys: true,
  })
  .extend({
    sender: partyInputSchema.nullable(),
    recipient: partyInputSchema.nullable(),
    productCode: shortTextSchema
      .overwrite(normalizeIdentifier)
      .regex(/^(\d{8})?$/, 'loads.invalidProductCode'),
    chargeCents: centsSchema.nullable(),
  });
export type LoadInput = z.infer<typeof loadInputSchema>;

export const updateLoadRequestSchema = z.object({
  loadId: idSchema,
  changes: loadInputSchema.partial(),
  /** Makes a ready load `awaitingCheck`. */
  sendsToCheck: z.boolean().optional(),
});
export type UpdateLoadRequest = z.infer<typeof updateLoadRequestSchema>;

export const cancelLoadRequestSchema = z.object({ loadId: idSchema });
