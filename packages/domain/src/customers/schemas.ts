import * as z from 'zod';

import {
  addressSchema,
  dayCountSchema,
  nameSchema,
  optionalEmailSchema,
  recordSchema,
  shortTextSchema,
  taxIdSchema,
} from '../core';

export const customerSchema = recordSchema.extend({
  name: nameSchema,
  taxId: taxIdSchema,
  city: nameSchema,
  phone: shortTextSchema,
  email: optionalEmailSchema,
  stateRegistration: shortTextSchema,
  address: addressSchema.nullable(),
  /** `null` uses the company's payment terms. */
  paymentTermsDays: dayCountSchema.nullable(),
  archived: z.boolean(),
});
export type Customer = z.infer<typeof customerSchema>;
