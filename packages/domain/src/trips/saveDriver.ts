import type * as z from 'zod';

import { taxIdSchema } from '../core';
import { getChangedFields, type RecordTransaction } from '../records';
import { type Driver, driverSchema } from './schemas';

export const driverInputSchema = driverSchema
  .pick({ name: true, phone: true })
  .extend({ taxId: taxIdSchema.length(11, 'trips.cpfRequired') });
export type DriverInput = z.infer<typeof driverInputSchema>;

export function createDriver(transaction: RecordTransaction, id: string, input: DriverInput): Promise<void> {
  return transaction.createOnce('drivers', id, { ...input, archived: false });
}

export async function updateDriver(
  transaction: RecordTransaction,
  openedDriver: Driver,
  input: DriverInput,
): Promise<void> {
  await transaction.update('drivers', openedDriver.id, getChangedFields(openedDriver, input));
}
