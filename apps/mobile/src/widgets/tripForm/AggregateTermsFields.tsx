import { canWrite, getCombinedAxleCount, getRouteKm, type Stop, type TripFormValues } from '@eixo/domain';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AggregatePickerField } from '@/entities/aggregate';
import { MinimumFreightNotice } from '@/entities/minimumFreight';
import { listVehiclesById } from '@/entities/trip';
import { NewAggregateSheet } from '@/features/aggregates';
import { FieldRow, type Form, NumberField } from '@/shared/form';
import { useLocalQuery, useWorkspace } from '@/shared/session';

/** The aggregate, and the freight and advance agreed with them. `stops` is absent for a new trip. */
export function AggregateTermsFields({
  form,
  stops,
}: {
  form: Form<TripFormValues>;
  stops?: Stop[];
}): ReactNode {
  const { t } = useTranslation();
  const { role, cache } = useWorkspace();
  const { control, getValues, setValue } = form;
  const hasAggregate = useWatch({ control, name: 'aggregateId' }) !== null;

  async function applyAggregate(aggregateId: string | null): Promise<void> {
    if (aggregateId === null) {
      setValue('agreedFreightCents', 0);
      setValue('advanceCents', 0);
      return;
    }
    const aggregate = await cache.findRecord('aggregates', aggregateId);
    if (aggregate && getValues('vehicleId') === null) setValue('vehicleId', aggregate.vehicleId);
  }

  return (
    <>
      <AggregatePickerField
        control={control}
        name="aggregateId"
        label={t('trips.fields.aggregate')}
        hint={hasAggregate ? undefined : t('trips.form.aggregateHint')}
        isOptional
        onChange={applyAggregate}
        create={
          canWrite(role, 'aggregates')
            ? { label: t('trips.aggregates.new'), renderSheet: (props) => <NewAggregateSheet {...props} /> }
            : undefined
        }
      />
      {hasAggregate && (
        <>
          <FieldRow>
            <NumberField
              control={control}
              name="agreedFreightCents"
              kind="money"
              label={t('trips.fields.agreedFreight')}
            />
            <NumberField
              control={control}
              name="advanceCents"
              kind="money"
              label={t('trips.fields.advance')}
              hint={t('trips.form.advanceHint')}
            />
          </FieldRow>
          <LiveMinimumFreight control={control} stops={stops} />
        </>
      )}
    </>
  );
}

function LiveMinimumFreight({
  control,
  stops,
}: {
  control: Control<TripFormValues>;
  stops?: Stop[];
}): ReactNode {
  const [vehicleId, trailerIds, distanceKm, priceCents] = useWatch({
    control,
    name: ['vehicleId', 'trailerIds', 'distanceKm', 'agreedFreightCents'],
  });
  const vehicleIds = [vehicleId, ...trailerIds].filter((id) => id !== null);
  const { data: vehicles = [] } = useLocalQuery(listVehiclesById, vehicleIds);
  return (
    <MinimumFreightNotice
      distanceKm={stops ? getRouteKm(stops) : distanceKm}
      axleCount={getCombinedAxleCount(vehicles)}
      priceCents={priceCents}
    />
  );
}
