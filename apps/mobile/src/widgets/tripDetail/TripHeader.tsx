import { getTotalWeightKg } from '@eixo/domain';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TRIP_STEPS, type TripOverview, TripStatusBadge } from '@/entities/trip';
import { useFormatter } from '@/shared/i18n';
import { DetailHeader, Notice, Plate, Stepper } from '@/shared/ui';

function getHeadline({ trip, checklist: { blockers } }: TripOverview, t: TFunction): string {
  if (trip.status === 'planned' && blockers.length > 0)
    return t('trips.headlines.blocked', { count: blockers.length });
  if (trip.status === 'closed' && trip.aggregateId && !trip.settledAt) return t('trips.headlines.unsettled');
  if (trip.status === 'started') return t('trips.headlines.started', { place: trip.stops.at(-1)?.place });
  return t(`trips.headlines.${trip.status}`);
}

export function TripHeader({ overview }: { overview: TripOverview }): ReactNode {
  const { t } = useTranslation();
  const { formatWeight } = useFormatter();
  const { trip, loads } = overview;
  const subtitleParts = [
    trip.aggregateId
      ? t('trips.detail.withAggregate', { name: trip.aggregateName })
      : trip.driverName || t('trips.detail.ownFleet'),
    t('trips.loadCount', { count: loads.length }),
    loads.length > 0 && formatWeight(getTotalWeightKg(loads)),
  ];

  return (
    <DetailHeader
      badges={<TripStatusBadge trip={trip} />}
      accessory={trip.vehiclePlate ? <Plate plate={trip.vehiclePlate} /> : undefined}
      headline={getHeadline(overview, t)}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
    >
      {trip.status === 'cancelled' ? (
        <Notice tone="neutral" message={trip.cancellationReason} />
      ) : (
        <Stepper
          labels={TRIP_STEPS.map((step) => t(`trips.statuses.${step}`))}
          currentIndex={TRIP_STEPS.indexOf(trip.status)}
        />
      )}
    </DetailHeader>
  );
}
