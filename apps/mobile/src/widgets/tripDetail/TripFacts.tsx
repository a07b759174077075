import { getCombinedAxleCount, getRouteKm } from '@eixo/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MinimumFreightNotice } from '@/entities/minimumFreight';
import type { TripOverview } from '@/entities/trip';
import { VehicleRow } from '@/entities/vehicle';
import { useFormatter } from '@/shared/i18n';
import { Avatar, Card, Row, RowGroup, Section, ValueRow } from '@/shared/ui';

function PersonRow({ name, label, href }: { name: string; label: string; href: string }): ReactNode {
  return (
    <Row title={name} subtitle={label} leading={<Avatar name={name} />} onPress={() => router.push(href)} />
  );
}

/** The crew, the CIOT, the terms and the dates. */
export function TripFacts({ overview: { trip, vehicles } }: { overview: TripOverview }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatDistance, formatMoney } = useFormatter();
  const isPlanned = trip.status === 'planned';
  const hasAggregate = trip.aggregateId !== null;

  const facts: [label: string, value: string | null | false][] = [
    [t('trips.fields.plannedDate'), formatDate(trip.plannedDate)],
    [t('trips.detail.startedAt'), trip.startedAt && formatDateTime(trip.startedAt)],
    [t('trips.detail.deliveredAt'), trip.deliveredAt && formatDateTime(trip.deliveredAt)],
    [t('trips.detail.closedAt'), trip.closedAt && formatDateTime(trip.closedAt)],
    [t('trips.detail.startOdometer'), trip.startOdometerKm !== null && formatDistance(trip.startOdometerKm)],
    [t('trips.detail.endOdometer'), trip.endOdometerKm !== null && formatDistance(trip.endOdometerKm)],
    [t('trips.fields.crossedStates'), trip.crossedStates.join(' → ')],
    [t('trips.fields.agreedFreight'), hasAggregate && formatMoney(trip.agreedFreightCents)],
    [t('trips.fields.advance'), hasAggregate && formatMoney(trip.advanceCents)],
  ];

  return (
    <Section
      title={t('trips.detail.details')}
      action={
        isPlanned && { label: t('common.actions.edit'), onPress: () => router.push(`/trips/${trip.id}/edit`) }
      }
    >
      {(vehicles.length > 0 || trip.driverId || hasAggregate || trip.ciotCode) && (
        <RowGroup>
          {vehicles.map((vehicle) => (
            <VehicleRow key={vehicle.id} vehicle={vehicle} />
          ))}
          {trip.driverId && (
            <PersonRow
              name={trip.driverName}
              label={t('trips.fields.driver')}
              href={`/drivers/${trip.driverId}`}
            />
          )}
          {hasAggregate && (
            <PersonRow
              name={trip.aggregateName}
              label={t('trips.fields.aggregate')}
              href={`/aggregates/${trip.aggregateId}`}
            />
          )}
          {trip.ciotCode && trip.ciotSource && (
            <Row
              icon="barcode-outline"
              title={trip.ciotCode}
              subtitle={t(`trips.ciot.sources.${trip.ciotSource}`)}
            />
          )}
        </RowGroup>
      )}
      <Card>
        {facts.map(([label, value]) => (value ? <ValueRow key={label} label={label} value={value} /> : null))}
      </Card>
      {isPlanned && hasAggregate && (
        <MinimumFreightNotice
          distanceKm={getRouteKm(trip.stops)}
          axleCount={getCombinedAxleCount(vehicles)}
          priceCents={trip.agreedFreightCents}
        />
      )}
    </Section>
  );
}
