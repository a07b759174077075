import { type FinanceEntry, getOpenBalanceCents, getPartyKey, isOpenEntry } from '@eixo/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivitySection } from '@/entities/activity';
import { PayeeAccount, PixCard } from '@/entities/pix';
import { CollectionNotes, ReminderSheet } from '@/features/collection';
import { useCancelEntry } from '@/features/entries';
import { PaymentHistory, PaymentSheet, WriteOffSheet } from '@/features/payments';
import { useRecord } from '@/shared/session';
import { ActionMenu, ButtonRow } from '@/shared/ui';
import { EntryAmounts, EntryFacts, EntryHeader, EntryLinks } from '@/widgets/finance';
import { RecordScreen, Screen } from '@/widgets/screen';

export function EntryDetailPage(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen title={t('common.tabs.finance')} query={useRecord('financeEntries', id)}>
      {(entry) => <EntryDetail entry={entry} />}
    </RecordScreen>
  );
}

function EntryDetail({ entry }: { entry: FinanceEntry }): ReactNode {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'payment' | 'writeOff' | 'reminder' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const cancel = useCancelEntry(entry);
  const isOpen = isOpenEntry(entry);
  const isReceivable = entry.kind === 'receivable';
  const isCancelled = entry.status === 'cancelled';

  return (
    <Screen
      title={t(`finance.kind.${entry.kind}`)}
      headerActions={
        <ActionMenu
          actions={[
            !isCancelled &&
              entry.amountCents > 0 && {
                label: t('common.actions.edit'),
                icon: 'create-outline',
                onPress: () => router.push(`/finance/${entry.id}/edit`),
              },
            isOpen && {
              label: t('finance.transfer.action'),
              icon: 'swap-horizontal-outline',
              onPress: () =>
                router.push({
                  pathname: '/finance/transfer',
                  params: { kind: entry.kind, partyKey: getPartyKey(entry), entryId: entry.id },
                }),
            },
            isOpen && {
              label: t('finance.writeOff.title'),
              icon: 'remove-circle-outline',
              onPress: () => setSheet('writeOff'),
            },
            !isCancelled && {
              label: t('finance.cancel.action'),
              icon: 'close-circle-outline',
              isDestructive: true,
              onPress: cancel.run,
            },
          ]}
        />
      }
      bottomBar={
        isOpen && (
          <ButtonRow
            buttons={[
              isReceivable && {
                label: t('finance.reminder.action'),
                variant: 'secondary',
                onPress: () => setSheet('reminder'),
              },
              { label: t('finance.payment.title'), style: { flex: 2 }, onPress: () => setSheet('payment') },
            ]}
          />
        )
      }
    >
      <EntryHeader entry={entry} />
      <EntryAmounts entry={entry} />
      {entry.lastPaymentId !== null && <PaymentHistory entryId={entry.id} />}
      {isOpen && isReceivable && (
        <PixCard amountCents={getOpenBalanceCents(entry)} reference={entry.reference} />
      )}
      {isOpen && !isReceivable && <PayeeAccount aggregateId={entry.aggregateId} />}
      <EntryFacts entry={entry} />
      <EntryLinks entry={entry} />
      <CollectionNotes subject={{ customerId: entry.customerId, entryId: entry.id }} entryIds={[entry.id]} />
      <ActivitySection collection="financeEntries" recordId={entry.id} />

      {sheet === 'payment' && <PaymentSheet entry={entry} onDismiss={closeSheet} />}
      {sheet === 'writeOff' && <WriteOffSheet entry={entry} onDismiss={closeSheet} />}
      {sheet === 'reminder' && <ReminderSheet party={entry} entries={[entry]} onDismiss={closeSheet} />}
    </Screen>
  );
}
