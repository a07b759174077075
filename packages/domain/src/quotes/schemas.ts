import * as z from 'zod';

import {
  calendarDateSchema,
  centsSchema,
  countSchema,
  idSchema,
  nameSchema,
  quantitySchema,
  recordSchema,
} from '../core';
import { ratesSchema } from '../team/schemas';

const QUOTE_STATUSES = ['draft', 'sent', 'accepted', 'rejected', 'expired'] as const;
export type QuoteStatus = (typeof QUOTE_STATUSES)[number];

export const quoteSchema = recordSchema.extend({
  number: countSchema,
  status: z.enum(QUOTE_STATUSES),
  customerId: idSchema,
  customerName: nameSchema,
  origin: nameSchema,
  destination: nameSchema,
  distanceKm: quantitySchema,
  weightKg: quantitySchema,
  cargoValueCents: centsSchema,
  tollsCents: centsSchema,
  ...ratesSchema.shape,
  totalCents: centsSchema,
  quoteDate: calendarDateSchema,
  /** Inclusive. */
  validUntil: calendarDateSchema,
  /** The load that acceptance created. */
  loadId: idSchema.nullable(),
});
export type Quote = z.infer<typeof quoteSchema>;
