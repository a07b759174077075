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
  /** The customer's name or the vehicle's plate that the document states. */
  subjectName: shortTextSchema.default(''),
  status: taxDocumentStatusSchema,
  /** A request on an authorized document that the authority has not answered yet. */
  pendingEvent: z.enum(['cancel', 'close']).nullable().default(null),
  environment: fiscalEnvironmentSchema,
  series: countSchema,
  number: countSchema,
  accessKey: shortTextSchema.nullable(),
  protocol: shortTextSchema.nullable(),
  /** Why the authority rejected the document, or its latest cancellation or closing. */
  reason: noteSchema.nullable(),
  cancellationReason: noteSchema.default(''),
  issuedAt: instantSchema.nullable(),
  issuedDate: calendarDateSchema.nullable(),
});
export type TaxDocument = z.infer<typeof taxDocumentSchema>;
export type TaxDocumentKind = TaxDocument['kind'];

/** The amounts and XML, which only managers read. Its `id` is the tax document's `id`. */
export const taxDocumentContentSchema = recordSchema.extend({
  totalCents: centsSchema,
  /** The signed request until authorization, and the authorized XML after it. */
  xml: z.string(),
  /** The signed cancellation or closing with its receipt, when the authority returned them. */
  eventXml: z.string().nullish(),
  /** The retry state of the issuance or event that the authority has not answered yet. */
  request: z
    .object({
      requestedAt: instantSchema,
      attemptCount: countSchema,
      /** When the schedule next tries. */
      nextAttemptAt: instantSchema,
      /** The end of a pause that the authority demanded. It holds back manual retries too. */
      blockedUntil: instantSchema.nullable(),
    })
    .nullable(),
  /** The recent queries of the access key, which the authority rate-limits. */
  queryTimes: z.array(instantSchema),
});
export type TaxDocumentContent = z.infer<typeof taxDocumentContentSchema>;

export function isLiveTaxDocument(document: { status: TaxDocumentStatus } | null): boolean {
  return document?.status === 'pending' || document?.status === 'authorized';
}
