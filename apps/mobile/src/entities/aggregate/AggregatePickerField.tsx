import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { describePerson } from '@/entities/person';
import { PickerField, type PickerFieldProps } from '@/shared/form';

import { listAggregates } from './queries';

export function AggregatePickerField<Values extends FieldValues>(props: PickerFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <PickerField
      {...props}
      collection="aggregates"
      getValueText={(aggregate) => aggregate.name}
      query={listAggregates}
      describeItem={describePerson}
      empty={{
        icon: 'people-outline',
        title: t('trips.aggregates.emptyTitle'),
        hint: t('trips.aggregates.emptyHint'),
      }}
    />
  );
}
