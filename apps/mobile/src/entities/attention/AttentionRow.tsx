import { formatReference } from '@eixo/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/shared/i18n';
import { useToday } from '@/shared/session';
import { memoizeRow, Row, type RowProps } from '@/shared/ui';

import type { AttentionItem } from './queries';

function joinDetails(...details: (string | null)[]): string {
  return details.filter(Boolean).join(' · ');
}

function useAttentionDescription(item: AttentionItem): RowProps & { href: string } {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const today = useToday();

  switch (item.kind) {
    case 'discrepancy': {
      const { id, number, check, volumeCount, trip, customerName } = item.load;
      const isCountWrong = check !== null && check.volumesCounted !== volumeCount;
      return {
        icon: 'alert-circle',
        tone: 'danger',
        href: `/loads/${id}`,
        title: t('home.attention.discrepancy', { reference: formatReference('loads', number) }),
        subtitle: joinDetails(
          isCountWrong
            ? t('home.attention.volumes', { counted: check.volumesCounted, expected: volumeCount })
            : customerName,
          trip &&
            t(trip.status === 'planned' ? 'home.attention.holdsTrip' : 'home.attention.onTrip', {
              reference: formatReference('trips', trip.number),
            }),
        ),
      };
    }
    case 'deliveryDiscrepancy':
      return {
        icon: 'alert-circle',
        tone: 'danger',
        href: `/checks/${item.conference.id}`,
        title: t('home.attention.deliveryDiscrepancy', {
          reference: formatReference('loads', item.conference.loadNumber),
        }),
        subtitle: item.conference.customerName,
      };
    case 'rejectedDocument':
    case 'pendingDocument': {
      const { id, kind, reference, reason, subjectName } = item.document;
      return {
        icon: 'document-text',
        tone: 'warning',
        href: `/tax-documents/${id}`,
        title: t(`home.attention.${item.kind}`, {
          document: kind === 'transport' ? 'CT-e' : 'MDF-e',
          reference,
        }),
        subtitle: joinDetails(item.kind === 'rejectedDocument' ? reason : null, subjectName),
      };
    }
    case 'blockedTrip':
      return {
        icon: 'navigate',
        tone: 'warning',
        href: `/trips/${item.trip.id}`,
        title: t('home.attention.blockedTrip', { reference: formatReference('trips', item.trip.number) }),
        subtitle: joinDetails(
          t('home.attention.blockers', { count: item.blockerCount }),
          item.trip.vehiclePlate,
        ),
      };
    case 'unpaidAggregate':
      return {
        icon: 'wallet',
        tone: 'brand',
        href: `/finance/settlement/${item.trip.id}`,
        title: t('home.attention.unpaidAggregate', { reference: formatReference('trips', item.trip.number) }),
        subtitle: joinDetails(
          item.trip.aggregateName,
          t('home.attention.balance', {
            amount: formatMoney(item.trip.agreedFreightCents - item.trip.advanceCents),
          }),
        ),
      };
    case 'unbilledDelivery':
      return {
        icon: 'receipt',
        tone: 'brand',
        href: `/loads/${item.load.id}`,
        title: t('home.attention.unbilledDelivery', {
          reference: formatReference('loads', item.load.number),
        }),
        subtitle: item.load.customerName,
      };
    case 'awaitingCheck':
      return {
        icon: 'scan',
        tone: 'warning',
        href: `/conference/${item.load.id}?stage=loading`,
        title: t('home.attention.awaitingCheck', { reference: formatReference('loads', item.load.number) }),
        subtitle: joinDetails(item.load.customerName, item.load.description),
      };
    case 'expiringQuote':
      return {
        icon: 'time',
        tone: 'info',
        href: `/quotes/${item.quote.id}`,
        title: t(
          item.quote.validUntil === today ? 'home.attention.expiresToday' : 'home.attention.expiresTomorrow',
          { reference: formatReference('quotes', item.quote.number) },
        ),
        subtitle: joinDetails(item.quote.customerName, formatMoney(item.quote.totalCents)),
      };
    case 'dueMaintenance':
      return {
        icon: 'construct',
        tone: 'danger',
        href: `/vehicles/${item.vehicle.id}`,
        title: t('home.attention.dueMaintenance', { plate: item.vehicle.plate }),
        subtitle: joinDetails(t(`fleet.serviceTypes.${item.plan.type}`), item.vehicle.model),
      };
    case 'deletionRequest':
      return {
        icon: 'person-remove',
        tone: 'info',
        href: `/company/users/${item.user.id}`,
        title: t('home.attention.deletionRequest'),
        subtitle: item.user.name,
      };
  }
}

export const AttentionRow = memoizeRow(function AttentionRow({ item }: { item: AttentionItem }) {
  const { href, ...row } = useAttentionDescription(item);
  return <Row {...row} onPress={() => router.push(href)} />;
});
