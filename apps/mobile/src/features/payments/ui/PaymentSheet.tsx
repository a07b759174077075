import {
  createPaymentInputSchema,
  type FinanceEntry,
  getOpenBalanceCents,
  recordPayment,
} from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/shared/feedback';
import { FormSheet, useSubmit, useZodForm } from '@/shared/form';
import { useFormatter } from '@/shared/i18n';
import { useNewId } from '@/shared/services';
import { useToday, useWorkspace } from '@/shared/session';
import { Text } from '@/shared/ui';

import { useOverpaymentGuard } from '../model/useOverpaymentGuard';
import { PaymentFields } from './PaymentFields';

export function PaymentSheet({ entry, onDismiss }: { entry: FinanceEntry; onDismiss(): void }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { showMessage } = useFeedback();
  const workspace = useWorkspace();
  const today = useToday();
  const paymentId = useNewId();
  const guardOverpayment = useOverpaymentGuard();
  // Fixed, so that the texts do not change when this sheet's own payment reaches the cache.
  const [balanceCents] = useState(getOpenBalanceCents(entry));

  const form = useZodForm(createPaymentInputSchema(today), {
    amountCents: balanceCents,
    paymentDate: today,
    note: '',
  });
  const submit = useSubmit(form, async (input) => {
    const isSaved = await guardOverpayment((allowsOverpayment) =>
      workspace.write((transaction) =>
        recordPayment(transaction, { ...input, paymentId, entryId: entry.id, allowsOverpayment }),
      ),
    );
    if (!isSaved) return;
    showMessage(t('finance.payment.saved', { amount: formatMoney(input.amountCents) }));
    onDismiss();
  });
  const amountCents = useWatch({ control: form.control, name: 'amountCents' });
  const isPartial = amountCents > 0 && amountCents < balanceCents;

  return (
    <FormSheet
      title={t('finance.payment.title')}
      form={form}
      submit={submit}
      submitLabel={t(isPartial ? 'finance.payment.savePartial' : 'finance.payment.markPaid')}
      onDismiss={onDismiss}
    >
      <Text variant="detail" color="muted">
        {isPartial
          ? t('finance.payment.remainder', { amount: formatMoney(balanceCents - amountCents) })
          : t('finance.payment.hint', { amount: formatMoney(balanceCents) })}
      </Text>
      <PaymentFields control={form.control} />
    </FormSheet>
  );
}
