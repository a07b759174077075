import { formatReference, isOpenEntry, type SettledTrip } from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryRow } from '@/entities/financeEntry';
import { PayeeAccount } from '@/entities/pix';
import { TripRow } from '@/entities/trip';
import { PaymentSheet } from '@/features/payments';
import { SettlementBreakdown, useReopenSettlement, useShareReceipt } from '@/features/settlement';
import { useRecord } from '@/shared/session';
import { ActionMenu, Badge, ButtonRow, DetailHeader, RowGroup, Section } from '@/shared/ui';
import { Screen } from '@/widgets/screen';

export function SettlementReceiptPage({ trip }: { trip: SettledTrip }): ReactNode {
  const { t } = useTranslation();
  const [isPaying, setIsPaying] = useState(false);
  const balanceEntry = useRecord('financeEntries', trip.settlement.balanceEntryId).data;
  const withholdingEntry = useRecord('financeEntries', trip.settlement.withholdingEntryId).data;
  const shareReceipt = useShareReceipt(trip);
  const reopen = useReopenSettlement(trip.id, trip.settlement.id);
  const isBalanceOpen = balanceEntry ? isOpenEntry(balanceEntry) : false;

  return (
    <Screen
      title={t('finance.settlement.receiptTitle')}
      headerActions={
        <ActionMenu
          actions={[
            {
              label: t('finance.settlement.reopen'),
              icon: 'arrow-undo-outline',
              isDestructive: true,
              onPress: reopen.run,
            },
          ]}
        />
      }
      bottomBar={
        <ButtonRow
          buttons={[
            {
              label: t('finance.settlement.share'),
              variant: isBalanceOpen ? 'secondary' : 'primary',
              isLoading: shareReceipt.isRunning,
              onPress: shareReceipt.run,
            },
            isBalanceOpen && { label: t('finance.payment.title'), onPress: () => setIsPaying(true) },
          ]}
        />
      }
    >
      <DetailHeader
        badges={<Badge label={t('finance.settlement.settled')} tone="success" />}
        headline={t(isBalanceOpen ? 'finance.settlement.openHeadline' : 'finance.settlement.paidHeadline')}
        subtitle={`${trip.aggregateName} · ${formatReference('trips', trip.number)}`}
      />
      <SettlementBreakdown trip={trip} />
      {isBalanceOpen && <PayeeAccount aggregateId={trip.aggregateId} />}
      <Section title={t('finance.form.links')}>
        <RowGroup>
          {balanceEntry && <EntryRow entry={balanceEntry} />}
          {withholdingEntry && <EntryRow entry={withholdingEntry} />}
          <TripRow trip={trip} />
        </RowGroup>
      </Section>
      {isPaying && balanceEntry && <PaymentSheet entry={balanceEntry} onDismiss={() => setIsPaying(false)} />}
    </Screen>
  );
}
