import type { TripFormValues } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describePerson } from '@/entities/person';
import { listDriverChoices, listMotorVehicleChoices, listTrailerChoices } from '@/entities/trip';
import { describeVehicle } from '@/entities/vehicle';
import { PickerField, type PickerFieldProps } from '@/shared/form';
import { Badge } from '@/shared/ui';

type CrewPickerProps = PickerFieldProps<TripFormValues>;

function BusyBadge({ reference }: { reference: string }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t('trips.form.busy', { reference })} tone="warning" />;
}

/** Lists motor vehicles, or trailers, and marks those on a started trip. */
export function TripVehicleField({
  isTrailer,
  ...props
}: CrewPickerProps & { isTrailer?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <PickerField
      {...props}
      collection="vehicles"
      getValueText={({ plate, model }) => `${plate} · ${model}`}
      query={isTrailer ? listTrailerChoices : listMotorVehicleChoices}
      describeItem={(vehicle) => ({
        ...describeVehicle(vehicle),
        badge: vehicle.busyTripReference && <BusyBadge reference={vehicle.busyTripReference} />,
      })}
      empty={{
        icon: 'truck-outline',
        title: t(isTrailer ? 'trips.form.noTrailerTitle' : 'trips.form.noVehicleTitle'),
        hint: t('trips.form.noVehicleHint'),
      }}
    />
  );
}

/** Lists drivers, and marks those on a started trip. */
export function TripDriverField(props: CrewPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PickerField
      {...props}
      collection="drivers"
      getValueText={({ name }) => name}
      query={listDriverChoices}
      describeItem={(driver) => ({
        ...describePerson(driver),
        badge: driver.busyTripReference && <BusyBadge reference={driver.busyTripReference} />,
      })}
      empty={{
        icon: 'person-outline',
        title: t('trips.drivers.emptyTitle'),
        hint: t('trips.drivers.emptyHint'),
      }}
    />
  );
}
