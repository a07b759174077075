import { useTranslation } from 'react-i18next';

import { type InlineAction, useFeedback, useInlineAction } from '@/shared/feedback';
import { useWorkspace } from '@/shared/session';

export function useCiotRequest(tripId: string): InlineAction {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { showMessage } = useFeedback();
  return useInlineAction(async () => {
    const { ciotCode } = await workspace.call<{ ciotCode: string }>('requestCiot', { tripId });
    showMessage(t('trips.ciot.granted', { ciotCode }));
  });
}
