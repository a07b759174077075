import { type FinanceEntry, isOverdue, MAX_ENTRIES_PER_REQUEST, sumOpenBalanceCents } from '@eixo/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryRow, listOpenPartyEntries, TotalCard } from '@/entities/financeEntry';
import { addEmailBreaks } from '@/entities/person';
import { PixCard } from '@/entities/pix';
import { CollectionNotes, ReminderSheet } from '@/features/collection';
import { goBack } from '@/shared/navigation';
import { useLocalQuery, useRecord, useToday } from '@/shared/session';
import { ButtonRow, DetailHeader, EmptyState, Notice, QueryView, RowGroup } from '@/shared/ui';
import { Screen } from '@/widgets/screen';

export function DebtorPage(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { partyKey } = useLocalSearchParams<{ partyKey: string }>();
  const entriesQuery = useLocalQuery(listOpenPartyEntries, { kind: 'receivable', partyKey });
  const overdueEntries = entriesQuery.data?.filter((entry) => isOverdue(entry, today)) ?? [];
  const [oldestEntry] = overdueEntries;
  if (oldestEntry) return <Debtor partyKey={partyKey} oldestEntry={oldestEntry} entries={overdueEntries} />;

  return (
    <Screen title={t('finance.collection.title')}>
      <QueryView query={entriesQuery}>
        {() => (
          <EmptyState
            icon="checkmark-done-outline"
            tone="success"
            title={t('finance.collection.emptyTitle')}
            hint={t('finance.collection.debtorEmptyHint')}
            action={{ label: t('common.actions.done'), variant: 'secondary', onPress: goBack }}
          />
        )}
      </QueryView>
    </Screen>
  );
}

interface DebtorProps {
  partyKey: string;
  oldestEntry: FinanceEntry;
  entries: FinanceEntry[];
}

function Debtor({ partyKey, oldestEntry, entries }: DebtorProps): ReactNode {
  const { t } = useTranslation();
  const [isReminding, setIsReminding] = useState(false);
  const { customerId, partyName } = oldestEntry;
  const customer = useRecord('customers', customerId).data;
  const overdueCents = sumOpenBalanceCents(entries);

  return (
    <Screen
      title={t('finance.collection.title')}
      bottomBar={
        <ButtonRow
          buttons={[
            {
              label: t('finance.payment.title'),
              variant: 'secondary',
              onPress: () =>
                router.push({ pathname: '/finance/transfer', params: { kind: 'receivable', partyKey } }),
            },
            { label: t('finance.reminder.action'), onPress: () => setIsReminding(true) },
          ]}
        />
      }
    >
      <DetailHeader
        headline={partyName}
        subtitle={[customer?.phone, customer && addEmailBreaks(customer.email)].filter(Boolean).join('\n')}
      />
      <TotalCard
        label={`${t('finance.summary.overdue')} · ${t('finance.entryCount', { count: entries.length })}`}
        cents={overdueCents}
      />
      {entries.length === MAX_ENTRIES_PER_REQUEST && (
        <Notice tone="info" message={t('finance.oldestEntriesOnly', { limit: MAX_ENTRIES_PER_REQUEST })} />
      )}
      <RowGroup>
        {entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
      </RowGroup>
      <CollectionNotes
        // A typed name has no record of its own, so its notes go on its oldest entry.
        subject={{ customerId, entryId: customerId ? null : oldestEntry.id }}
        entryIds={entries.map(({ id }) => id)}
      />
      <PixCard amountCents={overdueCents} reference={entries.length === 1 ? oldestEntry.reference : ''} />
      {isReminding && (
        <ReminderSheet party={oldestEntry} entries={entries} onDismiss={() => setIsReminding(false)} />
      )}
    </Screen>
  );
}
