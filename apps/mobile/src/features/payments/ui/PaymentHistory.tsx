import { listEffectivePayments, type Payment, reversePayment } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listEntryPayments } from '@/entities/financeEntry';
import { useUserName } from '@/entities/user';
import { useAction, useFeedback } from '@/shared/feedback';
import { useFormatter } from '@/shared/i18n';
import { useLocalQuery, useWorkspace } from '@/shared/session';
import { Badge, QueryView, Row, RowGroup, Section, TextButton } from '@/shared/ui';

/** The entry's payments and reversals, newest first. */
export function PaymentHistory({ entryId }: { entryId: string }): ReactNode {
  const { t } = useTranslation();
  const paymentsQuery = useLocalQuery(listEntryPayments, entryId);
  if (paymentsQuery.data?.length === 0) return null;

  return (
    <Section title={t('finance.history.title')}>
      <QueryView query={paymentsQuery}>
        {(payments) => {
          const effectivePayments = listEffectivePayments(payments);
          return (
            <RowGroup>
              {payments.map((payment) => (
                <PaymentRow
                  key={payment.id}
                  payment={payment}
                  isEffective={effectivePayments.includes(payment)}
                />
              ))}
            </RowGroup>
          );
        }}
      </QueryView>
    </Section>
  );
}

function PaymentRow({ payment, isEffective }: { payment: Payment; isEffective: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDate, formatDateTime } = useFormatter();
  const { confirm, showMessage } = useFeedback();
  const workspace = useWorkspace();
  const authorName = useUserName(payment.updatedBy);
  const isReversal = payment.reversedPaymentId !== null;
  const amount = formatMoney(payment.amountCents);

  const reverse = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('finance.history.reverseTitle', { amount }),
      message: t('finance.history.reverseMessage'),
      confirmLabel: t('finance.history.reverseConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await workspace.write((transaction) => reversePayment(transaction, payment.id));
    showMessage(t('finance.history.reverseDone'));
  });

  const details = [
    isReversal ? formatDateTime(payment.createdAt) : formatDate(payment.paymentDate),
    authorName,
    payment.transferId && t('finance.history.transfer'),
    payment.note,
  ];
  return (
    <Row
      icon={isReversal ? 'arrow-undo-outline' : 'checkmark'}
      tone={isEffective ? 'success' : 'neutral'}
      title={amount}
      titleColor={isEffective ? 'text' : 'muted'}
      subtitle={details.filter(Boolean).join(' · ')}
      badge={
        !isEffective && (
          <Badge
            label={t(isReversal ? 'finance.history.reversal' : 'finance.history.reversed')}
            tone="neutral"
          />
        )
      }
      trailing={
        isEffective && (
          <TextButton
            label={t('finance.history.reverse')}
            accessibilityLabel={`${t('finance.history.reverse')} ${amount}`}
            onPress={reverse.run}
          />
        )
      }
    />
  );
}
