import { useTranslation } from 'react-i18next';

import { useAction, useFeedback } from '@/shared/feedback';
import { useWorkspace } from '@/shared/session';
import type { MenuAction } from '@/shared/ui';

export function useVoidAction(serviceId: string): MenuAction {
  const { t } = useTranslation();
  const { confirm, showMessage } = useFeedback();
  const workspace = useWorkspace();
  const label = t('fleet.service.void');

  const action = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('fleet.service.voidTitle'),
      message: t('fleet.service.voidMessage'),
      confirmLabel: label,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await workspace.call('voidService', { id: serviceId });
    showMessage(t('fleet.service.voidDone'));
  });
  return { label, icon: 'close-circle-outline', isDestructive: true, onPress: action.run };
}
