import type * as z from 'zod';

import { addressSchema, EMPTY_ADDRESS } from '../core';
import { getChangedFields, hasChangedFields, type RecordFields, type RecordTransaction } from '../records';
import { type Customer, customerSchema } from './schemas';

export const customerInputSchema = customerSchema
  .pick({
    name: true,
    taxId: true,
    city: true,
    phone: true,
    email: true,
    stateRegistration: true,
    paymentTermsDays: true,
  })
  .extend({ address: addressSchema });
export type CustomerInput = z.infer<typeof customerInputSchema>;

function toCustomerFields({ address, ...input }: CustomerInput): Omit<RecordFields<'customers'>, 'archived'> {
  return { ...input, address: hasChangedFields(EMPTY_ADDRESS, address) ? address : null };
}

export function createCustomer(
  transaction: RecordTransaction,
  id: string,
  input: CustomerInput,
): Promise<void> {
  return transaction.createOnce('customers', id, { ...toCustomerFields(input), archived: false });
}

/** Writes only what differs from `openedCustomer`, so that a colleague's edit of another field survives. */
export async function updateCustomer(
  transaction: RecordTransaction,
  openedCustomer: Customer,
  input: CustomerInput,
): Promise<void> {
  await transaction.update(
    'customers',
    openedCustomer.id,
    getChangedFields(openedCustomer, toCustomerFields(input)),
  );
}
