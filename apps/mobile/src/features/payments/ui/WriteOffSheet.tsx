import { type FinanceEntry, getOpenBalanceCents, writeOffEntry, writeOffInputSchema } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/shared/feedback';
import { ReasonSheet } from '@/shared/form';
import { useFormatter } from '@/shared/i18n';
import { useWorkspace } from '@/shared/session';

export function WriteOffSheet({ entry, onDismiss }: { entry: FinanceEntry; onDismiss(): void }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { showMessage } = useFeedback();
  const workspace = useWorkspace();
  const balanceCents = getOpenBalanceCents(entry);

  async function writeOff(reason: string): Promise<void> {
    await workspace.write((transaction) =>
      writeOffEntry(transaction, { entryId: entry.id, balanceCents, reason }),
    );
    showMessage(t('finance.writeOff.saved'));
  }

  return (
    <ReasonSheet
      isDestructive
      title={t('finance.writeOff.title')}
      message={t('finance.writeOff.message', { amount: formatMoney(balanceCents) })}
      schema={writeOffInputSchema}
      submitLabel={t('finance.writeOff.confirm')}
      onSubmit={writeOff}
      onDismiss={onDismiss}
    />
  );
}
