import { formatReference } from '@eixo/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listUnsettledTrips } from '@/entities/financeEntry';
import { useLocalQuery } from '@/shared/session';
import { Row, RowGroup } from '@/shared/ui';

const ROW_COUNT = 3;

/** The oldest closed trips whose balance is not a payable yet. */
export function UnsettledTrips(): ReactNode {
  const { t } = useTranslation();
  const trips = useLocalQuery(listUnsettledTrips, { limit: ROW_COUNT }).data;
  if (!trips?.length) return null;
  return (
    <RowGroup>
      {trips.map((trip) => (
        <Row
          key={trip.id}
          icon="truck-outline"
          tone="brand"
          title={trip.aggregateName}
          subtitle={t('finance.list.unsettledTrip', { reference: formatReference('trips', trip.number) })}
          onPress={() => router.push(`/finance/settlement/${trip.id}`)}
        />
      ))}
    </RowGroup>
  );
}
