import {
  createCustomer,
  createLoad,
  getChangedFields,
  type Load,
  type LoadInput,
  loadInputSchema,
  parseOrThrow,
  type UpdateLoadRequest,
} from '@eixo/domain';

import type { Workspace } from '@/shared/session';

import type { LoadDraft } from '../model/useInvoiceImport';

// Record ids derive from `importId`, so a retry after a partial failure repeats no load or customer.

/** Refuses a load that is over a limit before any customer or other load is written. */
function validateDraft({ input }: LoadDraft): void {
  parseOrThrow(loadInputSchema.partial(), input);
}

async function saveCustomer(
  workspace: Workspace,
  importId: string,
  { needsCustomer, knownCustomer, newCustomer, createsCustomer }: LoadDraft,
): Promise<Pick<Partial<LoadInput>, 'customerId'>> {
  if (!needsCustomer) return {};
  if (!newCustomer || !createsCustomer) return { customerId: knownCustomer?.id ?? null };
  const customerId = `${importId}-${newCustomer.taxId}`;
  await workspace.write(async (transaction) => {
    // Several drafts can share a payer, and their invoices can spell it differently.
    if (!(await transaction.find('customers', customerId)))
      await createCustomer(transaction, customerId, newCustomer);
  });
  return { customerId };
}

/** Creates the loads one at a time, since each takes the next number. Resolves to their ids. */
export async function createDraftLoads(
  workspace: Workspace,
  importId: string,
  drafts: LoadDraft[],
  reportProgress: (createdCount: number) => void,
): Promise<string[]> {
  drafts.forEach(validateDraft);
  const loadIds: string[] = [];
  for (const draft of drafts) {
    reportProgress(loadIds.length);
    const loadId = `${importId}-${draft.id}`;
    const input = { ...draft.input, ...(await saveCustomer(workspace, importId, draft)) };
    await workspace.write((transaction) => createLoad(transaction, loadId, input));
    loadIds.push(loadId);
  }
  return loadIds;
}

export async function addDraftToLoad(
  workspace: Workspace,
  importId: string,
  draft: LoadDraft,
  load: Load,
): Promise<void> {
  validateDraft(draft);
  const changes = getChangedFields(load, {
    ...draft.input,
    ...(await saveCustomer(workspace, importId, draft)),
  });
  await workspace.call('updateLoad', { loadId: load.id, changes } satisfies UpdateLoadRequest);
}
