import { formatReference, type Trip } from '@eixo/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/shared/i18n';
import { Badge, Row, type RowProps } from '@/shared/ui';

import { TRIP_STATUS_POLICIES } from './status';

export function TripStatusBadge({ trip: { status } }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`trips.statuses.${status}`)} tone={TRIP_STATUS_POLICIES[status].tone} />;
}

/** Returns the function that describes a trip as a row. */
export function useDescribeTrip(): (trip: Trip) => RowProps {
  const { t } = useTranslation();
  const { formatDayAndMonth } = useFormatter();
  return (trip) => {
    const [origin, ...laterStops] = trip.stops;
    const places = [origin, laterStops.at(-1)].flatMap((stop) => stop?.place ?? []);
    return {
      icon: 'navigate-outline',
      title: [formatReference('trips', trip.number), trip.vehiclePlate].filter(Boolean).join(' · '),
      subtitle: `${formatDayAndMonth(trip.plannedDate)} · ${places.join(' → ') || t('trips.route.none')}`,
      badge: <TripStatusBadge trip={trip} />,
    };
  };
}

export function TripRow({ trip }: { trip: Trip }): ReactNode {
  const describeTrip = useDescribeTrip();
  return <Row {...describeTrip(trip)} onPress={() => router.push(`/trips/${trip.id}`)} />;
}
