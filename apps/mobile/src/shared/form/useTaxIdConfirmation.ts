import { formatTaxId, isValidTaxId } from '@eixo/domain';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../feedback';

/** Returns the function that resolves to `true` for a valid tax id, and asks about one with wrong check digits. */
export function useTaxIdConfirmation(): (taxId: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  return async (taxId) =>
    isValidTaxId(taxId) ||
    confirm({
      title: t('common.taxIdWarning.title'),
      message: t('common.taxIdWarning.message', { taxId: formatTaxId(taxId) }),
      confirmLabel: t('common.taxIdWarning.confirm'),
      cancelLabel: t('common.taxIdWarning.cancel'),
    });
}
