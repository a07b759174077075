import * as z from 'zod';

import {
  calendarDateSchema,
  centsSchema,
  countSchema,
  idSchema,
  instantSchema,
  noteSchema,
  recordSchema,
  shortTextSchema,
} from '../core';

/** Only a manifest can be `closed`. */
export const taxDocumentStatusSchema = z.enum(['pending', 'authorized', 'rejected', 'cancelled', 'closed']);
export type TaxDocumentStatus = z.infer<typeof taxDocumentStatusSchema>;

export const fiscalEnvironmentSchema = z.enum(['test', 'production']);
export type FiscalEnvironment = z.infer<typeof fiscalEnvironmentSchema>;

/** A transport document (CT-e) has a `loadId`; a manifest (MDF-e) has a `tripId`. */
export const taxDocumentSchema = recordSchema.extend({
  kind: z.enum(['transport', 'manifest']),
  loadId: idSchema.nullable(),
  tripId: idSchema.nullable(),
  /** The load's or trip's reference, such as `L-1042`. */
  reference: shortTextSchema,
  status: taxDocumentStatusSchema,
  environment: fiscalEnvironmentSchema,
  series: countSchema,
  number: countSchema,
  accessKey: shortTextSchema.nullable(),
  protocol: shortTextSchema.nullable(),
  reason: noteSchema.nullable(),
  issuedAt: instantSchema.nullable(),
  issuedDate: calendarDateSchema.nullable(),
});
export type TaxDocument = z.infer<typeof taxDocumentSchema>;

/** The amounts and XML, which only managers read. Its `id` is the tax document's `id`. */
export const taxDocumentContentSchema = recordSchema.extend({
  totalCents: centsSchema,
  xml: z.string().nullable(),
});
export type TaxDocumentContent = z.infer<typeof taxDocumentContentSchema>;

export function isLiveTaxDocument(document: { status: TaxDocumentStatus } | null): boolean {
  return document?.status === 'pending' || document?.status === 'authorized';
}
