import * as z from 'zod';

import { emailSchema, nameSchema, taxIdSchema } from '../core';

export const signInSchema = z.object({ email: emailSchema, password: z.string().min(1, 'common.required') });

export const signUpSchema = z.object({
  email: emailSchema,
  password: z.string().min(8, 'auth.passwordTooShort'),
});

export const createCompanyRequestSchema = z.object({
  companyName: nameSchema,
  taxId: taxIdSchema,
  userName: nameSchema,
});
export type CreateCompanyRequest = z.infer<typeof createCompanyRequestSchema>;
