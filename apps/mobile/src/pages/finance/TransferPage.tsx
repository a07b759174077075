import { ENTRY_KINDS, type FinanceEntry, isOverdue, sumOpenBalanceCents } from '@eixo/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listOpenPartyEntries } from '@/entities/financeEntry';
import { PaymentFields, TransferEntries, useTransferForm } from '@/features/payments';
import { useFormatter } from '@/shared/i18n';
import { useRouteFilter } from '@/shared/navigation';
import { useLocalQuery, useToday } from '@/shared/session';
import { DetailHeader, ValueRow } from '@/shared/ui';
import { FormScreen, RecordScreen } from '@/widgets/screen';

/** Starts with the entry in the `entryId` parameter selected, or else with the overdue ones. */
export function TransferPage(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [kind] = useRouteFilter('kind', ENTRY_KINDS);
  const { partyKey = '', entryId } = useLocalSearchParams<{ partyKey?: string; entryId?: string }>();
  const entriesQuery = useLocalQuery(listOpenPartyEntries, { kind, partyKey });
  return (
    <RecordScreen title={t('finance.transfer.title')} query={entriesQuery}>
      {(entries) => (
        <TransferForm
          entries={entries}
          initialEntries={entries.filter((entry) =>
            entryId ? entry.id === entryId : isOverdue(entry, today),
          )}
        />
      )}
    </RecordScreen>
  );
}

function TransferForm({
  entries,
  initialEntries,
}: Record<'entries' | 'initialEntries', FinanceEntry[]>): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { form, submit, selectedEntries, selectEntries } = useTransferForm(initialEntries);
  return (
    <FormScreen
      title={t('finance.transfer.title')}
      form={form}
      submits={[{ label: t('finance.transfer.save'), action: submit }]}
      summary={
        <ValueRow
          label={t('finance.transfer.selected', { count: selectedEntries.length })}
          value={formatMoney(sumOpenBalanceCents(selectedEntries))}
        />
      }
    >
      <DetailHeader
        headline={entries[0]?.partyName ?? t('finance.list.empty.open.title')}
        subtitle={t('finance.transfer.hint')}
      />
      <PaymentFields control={form.control} />
      {entries.length > 0 && (
        <TransferEntries
          control={form.control}
          entries={entries}
          selectedEntries={selectedEntries}
          onSelect={selectEntries}
        />
      )}
    </FormScreen>
  );
}
