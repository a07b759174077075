import { useTranslation } from 'react-i18next';

import { type Action, useAction, useFeedback } from '@/shared/feedback';
import { useWorkspace } from '@/shared/session';

export function useReopenSettlement(tripId: string, settlementId: string): Action {
  const { t } = useTranslation();
  const { confirm, showMessage } = useFeedback();
  const workspace = useWorkspace();

  return useAction(async () => {
    const isConfirmed = await confirm({
      title: t('finance.settlement.reopenTitle'),
      message: t('finance.cancel.consequences.settlement'),
      confirmLabel: t('finance.settlement.reopen'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await workspace.call('cancelSettlement', { tripId, settlementId });
    showMessage(t('finance.settlement.reopened'));
  });
}
