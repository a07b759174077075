import { formatReference, getRouteKm, type Trip } from '@eixo/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/shared/i18n';
import { Card, Column, Icon, Inline, memoizeRow, ProgressBar, Text } from '@/shared/ui';

import type { TripListItem } from './queries';
import { TRIP_STEPS } from './status';
import { TripStatusBadge } from './TripRow';

function Place({
  label,
  place,
  align,
}: {
  label: string;
  place?: string;
  align: 'left' | 'right';
}): ReactNode {
  return (
    <Column gap="none" fill>
      <Text variant="caption" color="muted" align={align}>
        {label}
      </Text>
      <Text weight="semibold" align={align} numberOfLines={2}>
        {place ?? '—'}
      </Text>
    </Column>
  );
}

/** What a planned trip lacks, or who is driving one that has left. */
function TripNote({ trip, blockerCount }: { trip: Trip; blockerCount: number }): ReactNode {
  const { t } = useTranslation();
  if (trip.status !== 'planned') {
    return (
      <Text variant="detail" color="muted" align="right" numberOfLines={1} fill>
        {trip.driverName || trip.aggregateName}
      </Text>
    );
  }
  return (
    <Text
      variant="detail"
      weight="semibold"
      color={blockerCount > 0 ? 'warning' : 'success'}
      align="right"
      fill
    >
      {blockerCount > 0 ? t('trips.list.blocked', { count: blockerCount }) : t('trips.list.ready')}
    </Text>
  );
}

export const TripCard = memoizeRow(function TripCard({
  item: { trip, blockerCount },
}: {
  item: TripListItem;
}) {
  const { t } = useTranslation();
  const { formatDayAndMonth, formatDistance } = useFormatter();
  const [origin, ...laterStops] = trip.stops;
  const stepIndex = TRIP_STEPS.indexOf(trip.status);

  return (
    <Card onPress={() => router.push(`/trips/${trip.id}`)}>
      <Inline>
        <TripStatusBadge trip={trip} />
        <Text variant="caption" color="muted" align="right" numberOfLines={1} fill>
          {[formatReference('trips', trip.number), trip.vehiclePlate].filter(Boolean).join(' · ')}
        </Text>
      </Inline>
      <Inline align="stretch">
        <Place label={t('trips.list.from')} place={origin?.place} align="left" />
        <Column justify="center">
          <Icon name="arrow-forward" size={16} color="muted" />
        </Column>
        <Place label={t('trips.list.to')} place={laterStops.at(-1)?.place} align="right" />
      </Inline>
      <Inline gap="xs">
        {TRIP_STEPS.map((step, index) => (
          <Column key={step} fill>
            <ProgressBar progress={index <= stepIndex ? 1 : 0} />
          </Column>
        ))}
      </Inline>
      <Inline>
        <Text variant="detail" color="muted">
          {formatDayAndMonth(trip.plannedDate)} · {formatDistance(getRouteKm(trip.stops))}
        </Text>
        <TripNote trip={trip} blockerCount={blockerCount} />
      </Inline>
    </Card>
  );
});
