import {
  createCustomer,
  createLoad,
  DomainError,
  formatReference,
  getChangedFields,
  type Load,
  type LoadInput,
  requiresNewCheck,
  type UpdateLoadRequest,
} from '@eixo/domain';
import { useTranslation } from 'react-i18next';

import { type InlineAction, useFeedback, useInlineAction } from '@/shared/feedback';
import { useNewId } from '@/shared/services';
import { useWorkspace } from '@/shared/session';

import type { LoadDraft } from './useInvoiceImport';

interface SaveImportOptions {
  drafts: LoadDraft[];
  targetLoad: Load | null;
  onSaved(loadIds: string[]): void;
}

/** Record ids derive from one id per screen, so a retry after a partial failure repeats no load or customer. */
export function useSaveImport({ drafts, targetLoad, onSaved }: SaveImportOptions): InlineAction {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { showMessage, confirm } = useFeedback();
  const importId = useNewId();

  async function saveCustomer(draft: LoadDraft): Promise<Pick<Partial<LoadInput>, 'customerId'>> {
    const { needsCustomer, knownCustomer, newCustomer, createsCustomer } = draft;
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

  async function createLoads(): Promise<void> {
    const loadIds: string[] = [];
    for (const draft of drafts) {
      const loadId = `${importId}-${draft.id}`;
      const input = { ...draft.input, ...(await saveCustomer(draft)) };
      await workspace.write((transaction) => createLoad(transaction, loadId, input));
      loadIds.push(loadId);
    }
    showMessage(t('invoices.loadsCreated', { count: loadIds.length }));
    onSaved(loadIds);
  }

  async function addToLoad(load: Load, draft: LoadDraft): Promise<void> {
    const reference = formatReference('loads', load.number);
    const confirmNewCheck = (): Promise<boolean> =>
      confirm({
        title: t('invoices.newCheck.title'),
        message: t('invoices.newCheck.message', { reference }),
        confirmLabel: t('invoices.newCheck.confirm'),
      });
    if (requiresNewCheck(load, draft.input) && !(await confirmNewCheck())) return;

    const changes = getChangedFields(load, { ...draft.input, ...(await saveCustomer(draft)) });
    await workspace.call('updateLoad', { loadId: load.id, changes } satisfies UpdateLoadRequest);
    showMessage(t('invoices.invoicesAdded', { reference }));
    onSaved([load.id]);
  }

  return useInlineAction(async () => {
    const [firstDraft] = drafts;
    if (!firstDraft) throw new DomainError('invoices.nothingToImport');
    await (targetLoad ? addToLoad(targetLoad, firstDraft) : createLoads());
  });
}
