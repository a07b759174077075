import * as z from 'zod';

import { idSchema } from '../core';
import { toFiscalText } from '../sefaz/fiscalText';
import type { MissingField } from '../sefaz/missingFields';
import { type TaxDocument, taxDocumentSchema } from './schemas';

export const issueTaxDocumentRequestSchema = z.object({
  kind: taxDocumentSchema.shape.kind,
  /** The load of a transport document, or the trip of a manifest. */
  subjectId: idSchema,
  /** The id of the document, if the request creates one. */
  documentId: idSchema,
});
export type IssueTaxDocumentRequest = z.infer<typeof issueTaxDocumentRequestSchema>;

/** `document` is `null` when `missingFields` kept it from being issued. */
export interface IssueTaxDocumentResult {
  document: TaxDocument | null;
  missingFields: MissingField[];
}

export const taxDocumentRequestSchema = z.object({ documentId: idSchema });

export const CANCELLATION_REASON_LENGTH = { min: 15, max: 255 };

/** The authority takes one line of Latin-1, so other characters do not count toward the minimum. */
export const cancellationInputSchema = z.object({
  reason: z
    .string('common.required')
    .overwrite((text) => text.replace(/\s+/g, ' ').trim())
    .max(CANCELLATION_REASON_LENGTH.max, 'fiscal.reasonTooLong')
    .refine((text) => toFiscalText(text).length >= CANCELLATION_REASON_LENGTH.min, 'fiscal.reasonTooShort'),
});

export const cancelTaxDocumentRequestSchema = taxDocumentRequestSchema.extend(cancellationInputSchema.shape);

export const billLoadRequestSchema = z.object({ loadId: idSchema, receivableId: idSchema });
export type BillLoadRequest = z.infer<typeof billLoadRequestSchema>;
