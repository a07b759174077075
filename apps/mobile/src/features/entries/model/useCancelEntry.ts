import { cancelEntry, DomainError, type FinanceEntry } from '@eixo/domain';
import { useTranslation } from 'react-i18next';

import { type Action, useAction, useFeedback } from '@/shared/feedback';
import { useWorkspace } from '@/shared/session';

export function useCancelEntry({ id, source, paidCents }: FinanceEntry): Action {
  const { t } = useTranslation();
  const { confirm, showMessage } = useFeedback();
  const workspace = useWorkspace();

  return useAction(async () => {
    if (paidCents > 0) throw new DomainError('finance.hasPayments');
    const isConfirmed = await confirm({
      title: t('finance.cancel.title'),
      message: t(`finance.cancel.consequences.${source}`),
      confirmLabel: t('finance.cancel.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (source === 'manual') await workspace.write((transaction) => cancelEntry(transaction, id));
    else await workspace.call('cancelAutomaticEntry', { entryId: id });
    showMessage(t('finance.cancel.done'));
  });
}
