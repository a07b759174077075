import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PickerField, type PickerFieldProps } from '@/shared/form';

import { listVehicles } from './queries';
import { describeVehicle } from './VehicleRow';

export function VehiclePickerField<Values extends FieldValues>(props: PickerFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <PickerField
      {...props}
      collection="vehicles"
      getValueText={(vehicle) => `${vehicle.plate} · ${vehicle.model}`}
      query={listVehicles}
      describeItem={describeVehicle}
      empty={{
        icon: 'truck-outline',
        title: t('fleet.list.empty.all.title'),
        hint: t('fleet.list.empty.all.hint'),
      }}
    />
  );
}
