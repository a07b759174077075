import { DomainError } from '@eixo/domain';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/shared/feedback';
import { useFormatter } from '@/shared/i18n';

type SavePayment = (allowsOverpayment: boolean) => Promise<unknown>;

/**
 * Returns the function that saves a payment, and asks first when the transaction finds it above the open
 * balance. That function resolves to `false` when the user declines.
 */
export function useOverpaymentGuard(): (savePayment: SavePayment) => Promise<boolean> {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { formatMoney } = useFormatter();

  return async (savePayment) => {
    try {
      await savePayment(false);
    } catch (error) {
      if (!(error instanceof DomainError) || error.code !== 'finance.exceedsBalance') throw error;
      const balanceCents = Number(error.params.balanceCents);
      const isConfirmed = await confirm({
        title: t('finance.overpayment.title'),
        message: t(balanceCents === 0 ? 'finance.overpayment.alreadyPaid' : 'finance.overpayment.message', {
          balance: formatMoney(balanceCents),
          excess: formatMoney(Number(error.params.amountCents) - balanceCents),
        }),
        confirmLabel: t('finance.overpayment.confirm'),
      });
      if (!isConfirmed) return false;
      await savePayment(true);
    }
    return true;
  };
}
