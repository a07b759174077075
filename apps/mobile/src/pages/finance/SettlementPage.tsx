import {
  formatReference,
  isOpenEntry,
  isSettleableTrip,
  isSettledTrip,
  type SettledTrip,
  type Trip,
} from '@eixo/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryRow } from '@/entities/financeEntry';
import { PayeeAccount } from '@/entities/pix';
import { TripRow } from '@/entities/trip';
import { PaymentSheet } from '@/features/payments';
import {
  DeductionFields,
  LiveSettlementBalance,
  SettlementBreakdown,
  useReopenSettlement,
  useSettlementForm,
  useShareReceipt,
  WithholdingFields,
} from '@/features/settlement';
import { DateField, FieldRow, NumberField } from '@/shared/form';
import { useRecord } from '@/shared/session';
import { ActionMenu, Badge, ButtonRow, DetailHeader, EmptyState, RowGroup, Section } from '@/shared/ui';
import { FormScreen, RecordScreen, Screen } from '@/widgets/screen';

export function SettlementPage(): ReactNode {
  const { t } = useTranslation();
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return (
    <RecordScreen title={t('finance.settlement.title')} query={useRecord('trips', tripId)}>
      {(trip) => {
        if (isSettledTrip(trip)) return <SettlementReceipt trip={trip} />;
        if (isSettleableTrip(trip)) return <SettlementForm trip={trip} />;
        return (
          <Screen title={t('finance.settlement.title')}>
            <EmptyState
              icon="truck-outline"
              title={t('finance.settlement.unavailableTitle')}
              hint={t('finance.errors.tripNotSettleable')}
              action={{
                label: t('finance.settlement.openTrip'),
                onPress: () => router.replace(`/trips/${trip.id}`),
              }}
            />
          </Screen>
        );
      }}
    </RecordScreen>
  );
}

function describeSettlement({ aggregateName, number }: Trip): string {
  return `${aggregateName} · ${formatReference('trips', number)}`;
}

function SettlementForm({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const { form, submit } = useSettlementForm(trip);
  const { control } = form;
  return (
    <FormScreen
      title={t('finance.settlement.title')}
      form={form}
      submits={[{ label: t('finance.settlement.confirm'), action: submit }]}
      summary={<LiveSettlementBalance control={control} />}
    >
      <DetailHeader headline={t('finance.settlement.headline')} subtitle={describeSettlement(trip)} />
      <FieldRow>
        <NumberField
          control={control}
          name="agreedFreightCents"
          kind="money"
          label={t('finance.settlement.freight')}
        />
        <NumberField
          control={control}
          name="advanceCents"
          kind="money"
          label={t('finance.settlement.advance')}
        />
      </FieldRow>
      <DateField control={control} name="dueDate" label={t('finance.settlement.dueDate')} />
      <DeductionFields control={control} />
      <WithholdingFields form={form} trip={trip} />
    </FormScreen>
  );
}

function SettlementReceipt({ trip }: { trip: SettledTrip }): ReactNode {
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
        subtitle={describeSettlement(trip)}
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
