import { canWrite, type TripFormValues } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NewDriverSheet } from '@/features/drivers';
import { TripDriverField, TripVehicleField } from '@/features/trips';
import { NewVehicleSheet } from '@/features/vehicles';
import type { CreateSheetProps, Form, PickerFieldProps } from '@/shared/form';
import { useRecord, useWorkspace } from '@/shared/session';

/** The vehicle, its trailers and the driver. */
export function CrewFields({ form: { control } }: { form: Form<TripFormValues> }): ReactNode {
  const { t } = useTranslation();
  const { role } = useWorkspace();
  const [vehicleId, trailerIds] = useWatch({ control, name: ['vehicleId', 'trailerIds'] });
  const vehicleKind = useRecord('vehicles', vehicleId).data?.kind;
  const canTow = vehicleKind === 'tractor' || vehicleKind === 'truck';
  const isTrailerShown = (index: number): boolean =>
    trailerIds[index] !== null || (canTow && trailerIds.indexOf(null) === index);

  const getCreateVehicle = (kind?: 'trailer'): PickerFieldProps<TripFormValues>['create'] =>
    canWrite(role, 'vehicles')
      ? { label: t('fleet.vehicle.new'), renderSheet: (props) => <NewVehicleSheet {...props} kind={kind} /> }
      : undefined;
  const createDriver = canWrite(role, 'drivers')
    ? {
        label: t('trips.drivers.new'),
        renderSheet: (props: CreateSheetProps) => <NewDriverSheet {...props} />,
      }
    : undefined;

  return (
    <>
      <TripVehicleField
        control={control}
        name="vehicleId"
        label={t('trips.fields.vehicle')}
        create={getCreateVehicle()}
      />
      {trailerIds.map(
        (_, index) =>
          isTrailerShown(index) && (
            <TripVehicleField
              key={index}
              isTrailer
              control={control}
              name={`trailerIds.${index}`}
              label={t('trips.fields.trailer', { position: index + 1 })}
              isOptional
              create={getCreateVehicle('trailer')}
            />
          ),
      )}
      <TripDriverField
        control={control}
        name="driverId"
        label={t('trips.fields.driver')}
        isOptional
        create={createDriver}
      />
    </>
  );
}
