import type * as z from 'zod';

import { pixKeyInputSchema } from '../finance/pix';
import { getChangedFields, type RecordTransaction } from '../records';
import { aggregateBankAccountSchema, aggregateSchema } from './schemas';

export const aggregateInputSchema = aggregateSchema
  .pick({ name: true, taxId: true, rntrc: true, phone: true, vehicleId: true })
  .extend({ bankInfo: aggregateBankAccountSchema.shape.bankInfo, pixKey: pixKeyInputSchema });
export type AggregateInput = z.infer<typeof aggregateInputSchema>;

export async function createAggregate(
  transaction: RecordTransaction,
  id: string,
  { bankInfo, pixKey, ...fields }: AggregateInput,
): Promise<void> {
  await transaction.createOnce('aggregates', id, { ...fields, archived: false });
  await transaction.createOnce('aggregateBankAccounts', id, { bankInfo, pixKey });
}

/** Writes only what differs from `openedInput`, so that a colleague's edit of another field survives. */
export async function updateAggregate(
  transaction: RecordTransaction,
  id: string,
  openedInput: AggregateInput,
  { bankInfo, pixKey, ...fields }: AggregateInput,
): Promise<void> {
  const account = { bankInfo, pixKey };
  await transaction.update('aggregates', id, getChangedFields(openedInput, fields));
  if (await transaction.find('aggregateBankAccounts', id))
    await transaction.update('aggregateBankAccounts', id, getChangedFields(openedInput, account));
  else await transaction.create('aggregateBankAccounts', id, account);
}
