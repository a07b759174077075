import { useTranslation } from 'react-i18next';

import { type Action, useAction, useFeedback } from '@/shared/feedback';
import { useWorkspace } from '@/shared/session';

import { type ConferenceDraft, getDraftKey } from './draft';

export function useDiscardDraft(draft: ConferenceDraft, onDiscarded?: () => void): Action {
  const { t } = useTranslation();
  const { confirm, showMessage } = useFeedback();
  const { outbox } = useWorkspace();

  return useAction(async () => {
    const isConfirmed = await confirm({
      title: t('conferences.check.discardTitle'),
      message: t('conferences.check.discardMessage'),
      confirmLabel: t('conferences.outbox.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onDiscarded?.();
    await outbox.deleteDraft(getDraftKey(draft));
    showMessage(t('conferences.check.discarded'));
  });
}
