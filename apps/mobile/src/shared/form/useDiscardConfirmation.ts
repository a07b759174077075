import { useTranslation } from 'react-i18next';

import { useFeedback } from '../feedback';

/** Returns the function that asks whether unsaved input may be dropped. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  return () =>
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}
