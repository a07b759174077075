import { saveStop, stopInputSchema, type Trip, updateTripRoute } from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/shared/feedback';
import { FormSheet, NumberField, useSubmit, useZodForm } from '@/shared/form';
import { useNewId } from '@/shared/services';
import { useWorkspace } from '@/shared/session';

import { LegSuggestion } from './LegSuggestion';
import { PlaceField } from './PlaceField';
import { PositionButton } from './PositionButton';

const USER_CHANGE = { shouldDirty: true, shouldValidate: true };

interface StopSheetProps {
  trip: Trip;
  /** `null` appends a stop. */
  stopId: string | null;
  onDismiss(): void;
}

export function StopSheet({ trip, stopId, onDismiss }: StopSheetProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { showMessage } = useFeedback();
  const newId = useNewId();
  const [openedStops] = useState(trip.stops);
  const stop = openedStops.find(({ id }) => id === stopId);
  const previousStop = openedStops[(stop ? openedStops.indexOf(stop) : openedStops.length) - 1];

  const form = useZodForm(
    stopInputSchema,
    stop ?? { place: '', latitude: null, longitude: null, legKm: previousStop ? null : 0 },
  );
  const { control, setValue } = form;
  const [place, legKm] = useWatch({ control, name: ['place', 'legKm'] });
  const submit = useSubmit(form, async (input) => {
    await workspace.write((transaction) =>
      updateTripRoute(transaction, trip.id, (stops) => saveStop(stops, stopId ?? newId, input)),
    );
    showMessage(t('trips.route.stopSaved'));
    onDismiss();
  });

  function setCoordinates(latitude: number | null, longitude: number | null): void {
    setValue('latitude', latitude);
    setValue('longitude', longitude);
  }

  return (
    <FormSheet
      title={t(stop ? 'trips.route.editStop' : 'trips.route.addStop')}
      form={form}
      submit={submit}
      submitLabel={t('trips.route.saveStop')}
      onDismiss={onDismiss}
    >
      <PlaceField
        control={control}
        name="place"
        label={t('trips.route.place')}
        onTyped={() => setCoordinates(null, null)}
      />
      {previousStop ? (
        <>
          <NumberField
            control={control}
            name="legKm"
            label={t('trips.fields.distance')}
            unit="km"
            hint={t('trips.route.legHint', { place: previousStop.place })}
          />
          <LegSuggestion
            fromPlace={previousStop.place}
            toPlace={place}
            enteredKm={legKm}
            onAccept={(drivenKm) => setValue('legKm', drivenKm, USER_CHANGE)}
          />
        </>
      ) : (
        <PositionButton
          onFound={(position) => {
            setValue('place', position.place, USER_CHANGE);
            setCoordinates(position.latitude, position.longitude);
          }}
        />
      )}
    </FormSheet>
  );
}
