import {
  calculateSettlementBalance,
  DomainError,
  type PayAggregateRequest,
  type SettlementInput,
  settlementInputSchema,
  type Trip,
} from '@eixo/domain';
import { useTranslation } from 'react-i18next';

import { type InlineAction, useFeedback } from '@/shared/feedback';
import { type Form, useSubmit, useZodForm } from '@/shared/form';
import { useFormatter } from '@/shared/i18n';
import { useNewId } from '@/shared/services';
import { useToday, useWorkspace } from '@/shared/session';

export function useSettlementForm(trip: Trip): { form: Form<SettlementInput>; submit: InlineAction } {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { showMessage } = useFeedback();
  const workspace = useWorkspace();
  const settlementId = useNewId();

  const form = useZodForm(settlementInputSchema, {
    agreedFreightCents: trip.agreedFreightCents,
    advanceCents: trip.advanceCents,
    deductions: [],
    withholdingCents: 0,
    dueDate: useToday(),
  });
  const submit = useSubmit(form, async (input) => {
    const balanceCents = calculateSettlementBalance(input);
    if (balanceCents < 0) throw new DomainError('finance.negativeBalance');
    const request: PayAggregateRequest = { ...input, tripId: trip.id, settlementId };
    await workspace.call('payAggregate', request);
    showMessage(
      balanceCents === 0
        ? t('finance.settlement.savedWithoutBalance')
        : t('finance.settlement.saved', { amount: formatMoney(balanceCents) }),
    );
  });
  return { form, submit };
}
