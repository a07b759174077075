import * as z from 'zod';

import {
  centsSchema,
  dayCountSchema,
  emailSchema,
  idSchema,
  instantSchema,
  nameSchema,
  optionalEmailSchema,
  percentSchema,
  pixKeySchema,
  quantitySchema,
  recordSchema,
  shortTextSchema,
  taxIdSchema,
} from '../core';

export const ROLES = ['manager', 'dispatcher', 'checker', 'fleet'] as const;
export const roleSchema = z.enum(ROLES, 'common.required');
export type Role = z.infer<typeof roleSchema>;

/** Its `id` equals its `companyId`. */
export const companySchema = recordSchema.extend({
  name: nameSchema,
  taxId: taxIdSchema,
  city: shortTextSchema,
  phone: shortTextSchema,
  email: optionalEmailSchema,
  timeZone: nameSchema,
  paymentTermsDays: dayCountSchema,
  quoteValidityDays: dayCountSchema,
  requireCiot: z.boolean(),
  pixKey: pixKeySchema.nullable(),
});
export type Company = z.infer<typeof companySchema>;

export const ratesSchema = z.object({
  ratePerKm: quantitySchema,
  ratePerTon: quantitySchema,
  adValoremPct: percentSchema,
  feesCents: centsSchema,
});
export type Rates = z.infer<typeof ratesSchema>;

/** Its `id` equals its `companyId`. */
export const companyRatesSchema = recordSchema.extend(ratesSchema.shape);
export type CompanyRates = z.infer<typeof companyRatesSchema>;

/** Its `id` is the Firebase Authentication uid. `name` and `email` are empty once `erasedAt` is set. */
export const userSchema = recordSchema.extend({
  name: shortTextSchema,
  email: optionalEmailSchema,
  role: roleSchema,
  active: z.boolean(),
  erasedAt: instantSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

export const invitationSchema = recordSchema.extend({
  email: emailSchema,
  role: roleSchema,
  status: z.enum(['pending', 'accepted', 'revoked']),
  expiresAt: instantSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;

/** Its `id` equals `userId`. */
export const deletionRequestSchema = recordSchema.extend({
  userId: idSchema,
  requestedAt: instantSchema,
  status: z.enum(['received', 'withdrawn', 'done']),
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

export const auditEventSchema = recordSchema.extend({
  collection: z.enum(['quotes', 'loads', 'trips', 'financeEntries']),
  recordId: idSchema,
  userId: idSchema,
  changes: z.array(
    z.object({
      field: nameSchema,
      before: z.union([z.string(), z.number()]).nullable(),
      after: z.union([z.string(), z.number()]).nullable(),
    }),
  ),
});
export type AuditEvent = z.infer<typeof auditEventSchema>;
