import {
  buildCustomerStatement,
  type FinanceEntry,
  type MarkRemindedRequest,
  type SendReminderRequest,
} from '@eixo/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionError, useFeedback, useInlineAction } from '@/shared/feedback';
import { useLocale } from '@/shared/i18n';
import { useNewId, useServices } from '@/shared/services';
import { useCompany, useRecord, useToday, useWorkspace } from '@/shared/session';
import { Button, ButtonRow, Card, Notice, Sheet, Text } from '@/shared/ui';

interface ReminderSheetProps {
  party: Pick<FinanceEntry, 'customerId' | 'partyName'>;
  /** The party's receivables that the statement lists. */
  entries: FinanceEntry[];
  onDismiss(): void;
}

/** Shows a statement, and e-mails it, shares it, or records that it was sent another way. */
export function ReminderSheet({ party, entries, onDismiss }: ReminderSheetProps): ReactNode {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const { documents } = useServices();
  const workspace = useWorkspace();
  const locale = useLocale();
  const reminderId = useNewId();
  const customer = useRecord('customers', party.customerId).data;
  const entryIds = entries.map(({ id }) => id);
  const { text } = buildCustomerStatement({
    company: useCompany(),
    partyName: customer?.name ?? party.partyName,
    entries,
    today: useToday(),
    locale,
  });

  const sendEmail = useInlineAction(async () => {
    await workspace.call('sendReminder', { reminderId, entryIds, locale } satisfies SendReminderRequest);
    showMessage(t('finance.reminder.sent'));
    onDismiss();
  });
  const markSent = useInlineAction(async () => {
    await workspace.call('markReminded', { entryIds } satisfies MarkRemindedRequest);
    showMessage(t('finance.reminder.marked'));
    onDismiss();
  });
  const share = useInlineAction(() => documents.shareText(text));

  return (
    <Sheet
      title={t('finance.reminder.title')}
      onDismiss={onDismiss}
      footer={
        <>
          <ActionError action={[markSent, share].find(({ error }) => error) ?? sendEmail} />
          <Button
            label={t('finance.reminder.mark')}
            icon="checkmark"
            variant="secondary"
            isLoading={markSent.isRunning}
            onPress={markSent.run}
          />
          <ButtonRow
            buttons={[
              {
                label: t('common.actions.share'),
                variant: customer?.email ? 'secondary' : 'primary',
                onPress: share.run,
              },
              Boolean(customer?.email) && {
                label: t('finance.reminder.send'),
                isLoading: sendEmail.isRunning,
                onPress: sendEmail.run,
              },
            ]}
          />
        </>
      }
    >
      {customer && customer.email !== '' && (
        <Text variant="detail" color="muted">
          {t('finance.reminder.recipient', { email: customer.email })}
        </Text>
      )}
      {customer?.email === '' && (
        <Notice
          tone="warning"
          message={t('finance.errors.noCustomerEmail')}
          action={{
            label: t('common.actions.add'),
            onPress: () => {
              onDismiss();
              router.push(`/customers/${customer.id}/edit`);
            },
          }}
        />
      )}
      <Card>
        <Text variant="detail">{text}</Text>
      </Card>
    </Sheet>
  );
}
