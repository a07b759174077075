import { formatReference } from '@eixo/domain';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PickerField, type PickerFieldProps } from '@/shared/form';

import { listTrips } from './queries';
import { useDescribeTrip } from './TripRow';

export function TripPickerField<Values extends FieldValues>(props: PickerFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <PickerField
      {...props}
      collection="trips"
      getValueText={(trip) => formatReference('trips', trip.number)}
      query={listTrips}
      describeItem={useDescribeTrip()}
      empty={{ icon: 'navigate-outline', title: t('trips.list.emptyTitle'), hint: t('trips.list.emptyHint') }}
    />
  );
}
