import { DomainError, formatReference, type Load, requiresNewCheck } from '@eixo/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type InlineAction, useFeedback, useInlineAction } from '@/shared/feedback';
import { useNewId } from '@/shared/services';
import { useWorkspace } from '@/shared/session';

import { addDraftToLoad, createDraftLoads } from '../api/saveDrafts';
import type { LoadDraft } from './useInvoiceImport';

interface SaveImportOptions {
  drafts: LoadDraft[];
  targetLoad: Load | null;
  onSaved(loadIds: string[]): void;
}

interface SaveImportAction extends InlineAction {
  /** `null` unless new loads are being created. */
  progress: { createdCount: number; loadCount: number } | null;
}

export function useSaveImport({ drafts, targetLoad, onSaved }: SaveImportOptions): SaveImportAction {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { showMessage, confirm } = useFeedback();
  const importId = useNewId();
  const [progress, setProgress] = useState<SaveImportAction['progress']>(null);

  async function createLoads(): Promise<void> {
    const loadIds = await createDraftLoads(workspace, importId, drafts, (createdCount) =>
      setProgress({ createdCount, loadCount: drafts.length }),
    );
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

    await addDraftToLoad(workspace, importId, draft, load);
    showMessage(t('invoices.invoicesAdded', { reference }));
    onSaved([load.id]);
  }

  const action = useInlineAction(async () => {
    const [firstDraft] = drafts;
    if (!firstDraft) throw new DomainError('invoices.nothingToImport');
    setProgress(null);
    await (targetLoad ? addToLoad(targetLoad, firstDraft) : createLoads());
  });
  return { ...action, progress: action.isRunning ? progress : null };
}
