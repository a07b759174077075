import {
  buildImportRequests,
  createCustomerIfMissing,
  getChangedFields,
  type ImportedLoad,
  type Load,
  loadInputSchema,
  parseOrThrow,
  type UpdateLoadRequest,
} from '@eixo/domain';

import type { Workspace } from '@/shared/session';

import type { LoadDraft } from '../model/useInvoiceImport';

/**
 * Throws for a load that is over a limit. Record ids derive from `importId`, so a retry after a partial
 * failure repeats no load or customer.
 */
function toImportedLoad(
  importId: string,
  { id: draftId, input, needsCustomer, knownCustomer, newCustomer, createsCustomer }: LoadDraft,
): ImportedLoad {
  parseOrThrow(loadInputSchema.partial(), input);
  const id = `${importId}-${draftId}`;
  if (!needsCustomer) return { id, input, newCustomer: null };
  if (!newCustomer || !createsCustomer)
    return { id, input: { ...input, customerId: knownCustomer?.id ?? null }, newCustomer: null };
  return { id, input: { ...input, customerId: `${importId}-${newCustomer.taxId}` }, newCustomer };
}

/** Validates every draft, then creates the loads in the order of `drafts`. Resolves to their ids. */
export async function createDraftLoads(
  workspace: Workspace,
  importId: string,
  drafts: LoadDraft[],
  reportProgress: (createdCount: number) => void,
): Promise<string[]> {
  const importedLoads = drafts.map((draft) => toImportedLoad(importId, draft));
  let createdCount = 0;
  for (const request of buildImportRequests(importedLoads)) {
    reportProgress(createdCount);
    await workspace.call('importLoads', request);
    createdCount += request.loads.length;
  }
  return importedLoads.map(({ id }) => id);
}

export async function addDraftToLoad(
  workspace: Workspace,
  importId: string,
  draft: LoadDraft,
  load: Load,
): Promise<void> {
  const { input, newCustomer } = toImportedLoad(importId, draft);
  const { customerId } = input;
  if (newCustomer && customerId)
    await workspace.write((transaction) => createCustomerIfMissing(transaction, customerId, newCustomer));
  const changes = getChangedFields(load, input);
  await workspace.call('updateLoad', { loadId: load.id, changes } satisfies UpdateLoadRequest);
}
