import type { TripFormValues } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow, type Form, NumberField } from '@/shared/form';

import { LegSuggestion } from './LegSuggestion';
import { PlaceField } from './PlaceField';
import { PositionButton } from './PositionButton';

const USER_CHANGE = { shouldDirty: true, shouldValidate: true };

/** The first two stops of a new trip. */
export function InitialRouteFields({
  form: { control, setValue },
}: {
  form: Form<TripFormValues>;
}): ReactNode {
  const { t } = useTranslation();
  const [fromPlace, toPlace, distanceKm] = useWatch({
    control,
    name: ['origin.place', 'destination', 'distanceKm'],
  });
  return (
    <>
      <FieldRow>
        <PlaceField
          control={control}
          name="origin.place"
          label={t('trips.fields.origin')}
          onTyped={() => {
            setValue('origin.latitude', null);
            setValue('origin.longitude', null);
          }}
        />
        <PlaceField control={control} name="destination" label={t('trips.fields.destination')} />
      </FieldRow>
      <PositionButton
        onFound={({ place, latitude, longitude }) =>
          setValue('origin', { place, latitude, longitude }, USER_CHANGE)
        }
      />
      <NumberField
        control={control}
        name="distanceKm"
        label={t('trips.fields.distance')}
        unit="km"
        hint={t('trips.form.routeHint')}
      />
      <LegSuggestion
        fromPlace={fromPlace}
        toPlace={toPlace}
        enteredKm={distanceKm}
        onAccept={(legKm) => setValue('distanceKm', legKm, USER_CHANGE)}
      />
    </>
  );
}
