import { type FinanceEntry, formatReference, isOpenEntry } from '@eixo/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeCustomer } from '@/entities/customer';
import { getEntryDisplayCents, getEntryDisplayStatus, TotalCard } from '@/entities/financeEntry';
import { LoadRow } from '@/entities/load';
import { TripRow } from '@/entities/trip';
import { VehicleRow } from '@/entities/vehicle';
import { useFormatter } from '@/shared/i18n';
import { useRecord } from '@/shared/session';
import { Card, Row, RowGroup, Section, ValueRow } from '@/shared/ui';

export function EntryAmounts({ entry }: { entry: FinanceEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { amountCents, paidCents, writtenOffCents } = entry;
  const isOpen = isOpenEntry(entry);
  const displayCents = getEntryDisplayCents(entry);
  const paidLabel = t(`finance.summary.paid.${entry.kind}`);
  const lines = [
    [t('finance.detail.total'), amountCents + writtenOffCents],
    [paidLabel, isOpen ? paidCents : 0],
    [t('finance.detail.writtenOff'), writtenOffCents],
    [t('finance.detail.overpaid'), paidCents - amountCents],
  ] as const;

  return (
    <TotalCard label={t(`finance.detail.amountLabels.${getEntryDisplayStatus(entry)}`)} cents={displayCents}>
      {displayCents !== amountCents + writtenOffCents &&
        lines.map(
          ([label, cents]) => cents > 0 && <ValueRow key={label} label={label} value={formatMoney(cents)} />,
        )}
    </TotalCard>
  );
}

export function EntryFacts({ entry }: { entry: FinanceEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatter();
  return (
    <Section title={t('finance.detail.details')}>
      <Card>
        <ValueRow label={t('finance.fields.dueDate')} value={formatDate(entry.dueDate)} />
        <ValueRow label={t('finance.fields.category')} value={t(`finance.categories.${entry.category}`)} />
        <ValueRow label={t('finance.detail.source')} value={t(`finance.sources.${entry.source}`)} />
        {entry.reminderAt !== null && (
          <ValueRow label={t('finance.detail.lastReminder')} value={formatDateTime(entry.reminderAt)} />
        )}
        {entry.writeOffReason !== '' && (
          <ValueRow label={t('finance.detail.writeOffReason')} value={entry.writeOffReason} />
        )}
      </Card>
    </Section>
  );
}

export function EntryLinks({ entry }: { entry: FinanceEntry }): ReactNode {
  const { t } = useTranslation();
  const customer = useRecord('customers', entry.customerId).data;
  const load = useRecord('loads', entry.loadId).data;
  const trip = useRecord('trips', entry.tripId).data;
  const vehicle = useRecord('vehicles', entry.vehicleId).data;
  if (!customer && !load && !trip && !vehicle) return null;

  return (
    <RowGroup>
      {customer && (
        <Row {...describeCustomer(customer)} onPress={() => router.push(`/customers/${customer.id}`)} />
      )}
      {load && <LoadRow load={load} />}
      {trip && <TripRow trip={trip} />}
      {trip?.settlement && entry.source !== 'manual' && (
        <Row
          icon="receipt-outline"
          title={t('finance.settlement.receiptTitle')}
          subtitle={formatReference('trips', trip.number)}
          onPress={() => router.push(`/finance/settlement/${trip.id}`)}
        />
      )}
      {vehicle && <VehicleRow vehicle={vehicle} />}
    </RowGroup>
  );
}
