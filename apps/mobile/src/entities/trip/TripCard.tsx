import { formatReference, getRouteKm, type Trip } from '@eixo/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RouteEnds } from '@/entities/quote';
import { useFormatter } from '@/shared/i18n';
import { Card, Column, Inline, memoizeRow, ProgressBar, Text } from '@/shared/ui';

import type { TripListItem } from './queries';
import { TRIP_STEPS } from './status';
import { TripStatusBadge } from './TripRow';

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
      <RouteEnds origin={origin?.place ?? ''} destination={laterStops.at(-1)?.place ?? ''} />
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
