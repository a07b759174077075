import * as z from 'zod';

import { idSchema, sumNumbers } from '../core';
import { createCustomer, type CustomerInput, customerInputSchema } from '../customers/saveCustomer';
import type { RecordPath, RecordTransaction } from '../records';
import { loadInputSchema } from './loadInput';
import { createLoad } from './saveLoad';

export const MAX_LOADS_PER_REQUEST = 50;
/** About 470 kB, which a phone uploads within the request timeout. */
export const MAX_KEYS_PER_REQUEST = 10_000;

const importedLoadSchema = z.object({
  id: idSchema,
  input: loadInputSchema.partial(),
  /** Creates the customer that `input.customerId` names, unless it exists. */
  newCustomer: customerInputSchema.nullable(),
});
export type ImportedLoad = z.infer<typeof importedLoadSchema>;

function fitsOneRequest(loads: readonly ImportedLoad[]): boolean {
  const keyCount = sumNumbers(loads.map(({ input }) => input.invoiceKeys?.length ?? 0));
  return loads.length <= MAX_LOADS_PER_REQUEST && keyCount <= MAX_KEYS_PER_REQUEST;
}

export const importLoadsRequestSchema = z.object({
  loads: z.array(importedLoadSchema).refine(fitsOneRequest),
});
export type ImportLoadsRequest = z.infer<typeof importLoadsRequestSchema>;

/** Divides `loads`, in their order, among requests that are within the limits. */
export function buildImportRequests(loads: readonly ImportedLoad[]): ImportLoadsRequest[] {
  const requests: ImportLoadsRequest[] = [];
  for (const load of loads) {
    const lastRequest = requests.at(-1);
    if (lastRequest && fitsOneRequest([...lastRequest.loads, load])) lastRequest.loads.push(load);
    else requests.push({ loads: [load] });
  }
  return requests;
}

/** Several loads can share a payer, and their invoices can spell it differently: the first spelling stays. */
export async function createCustomerIfMissing(
  transaction: RecordTransaction,
  id: string,
  input: CustomerInput,
): Promise<void> {
  if (!(await transaction.find('customers', id))) await createCustomer(transaction, id, input);
}

function listLoadPaths({ id, input: { customerId } }: ImportedLoad): RecordPath[] {
  return [
    { collection: 'loads', id },
    { collection: 'loadCharges', id },
    ...(customerId ? [{ collection: 'customers', id: customerId } as const] : []),
  ];
}

/** Creates `loads` with consecutive numbers. One that an earlier attempt created keeps its number. */
export async function importLoads(
  transaction: RecordTransaction,
  { loads }: ImportLoadsRequest,
): Promise<void> {
  await transaction.prefetchRecords(loads.flatMap(listLoadPaths));
  for (const { id, input, newCustomer } of loads) {
    if (newCustomer && input.customerId)
      await createCustomerIfMissing(transaction, input.customerId, newCustomer);
    await createLoad(transaction, id, input);
  }
}
