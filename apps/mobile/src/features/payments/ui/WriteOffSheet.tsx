import { type FinanceEntry, getOpenBalanceCents, writeOffEntry, writeOffInputSchema } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/shared/feedback';
import { FormSheet, TextField, useSubmit, useZodForm } from '@/shared/form';
import { useFormatter } from '@/shared/i18n';
import { useWorkspace } from '@/shared/session';
import { Text } from '@/shared/ui';

export function WriteOffSheet({ entry, onDismiss }: { entry: FinanceEntry; onDismiss(): void }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { showMessage } = useFeedback();
  const workspace = useWorkspace();
  const balanceCents = getOpenBalanceCents(entry);

  const form = useZodForm(writeOffInputSchema, { reason: '' });
  const submit = useSubmit(form, async ({ reason }) => {
    await workspace.write((transaction) =>
      writeOffEntry(transaction, { entryId: entry.id, balanceCents, reason }),
    );
    showMessage(t('finance.writeOff.saved'));
    onDismiss();
  });

  return (
    <FormSheet
      isDestructive
      title={t('finance.writeOff.title')}
      form={form}
      submit={submit}
      submitLabel={t('finance.writeOff.confirm')}
      onDismiss={onDismiss}
    >
      <Text variant="detail" color="muted">
        {t('finance.writeOff.message', { amount: formatMoney(balanceCents) })}
      </Text>
      <TextField control={form.control} name="reason" kind="note" label={t('finance.fields.reason')} />
    </FormSheet>
  );
}
