import { formatReference, isLiveTaxDocument, type Load, type Trip } from '@eixo/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CrossedStatesField, InitialRouteFields, useTripForm } from '@/features/trips';
import { DateField, leaveSavedForm } from '@/shared/form';
import { goBack } from '@/shared/navigation';
import { useRecord } from '@/shared/session';
import { Notice, Section } from '@/shared/ui';
import { FormScreen, RecordScreen } from '@/widgets/screen';
import { AggregateTermsFields, CrewFields } from '@/widgets/tripForm';

export function NewTripPage(): ReactNode {
  const { t } = useTranslation();
  const { loadId = null } = useLocalSearchParams<{ loadId?: string }>();
  const loadQuery = useRecord('loads', loadId);
  if (loadId === null) return <TripForm />;
  return (
    <RecordScreen title={t('trips.new')} query={loadQuery}>
      {(load) => <TripForm load={load} />}
    </RecordScreen>
  );
}

export function EditTripPage(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen title={t('trips.edit')} query={useRecord('trips', id)}>
      {(trip) => <TripForm trip={trip} />}
    </RecordScreen>
  );
}

function TripForm({ trip, load }: { trip?: Trip; load?: Load }): ReactNode {
  const { t } = useTranslation();
  const { form, submit } = useTripForm({
    trip,
    load,
    onSaved: (id) => leaveSavedForm(form, trip ? goBack : () => router.replace(`/trips/${id}`)),
  });

  return (
    <FormScreen
      title={t(trip ? 'trips.edit' : 'trips.new')}
      form={form}
      submits={[{ label: t('trips.save'), action: submit }]}
    >
      {trip && isLiveTaxDocument(trip.manifest) && (
        <Notice tone="warning" message={t('trips.errors.liveManifest')} />
      )}
      {load && (
        <Notice
          tone="info"
          icon="cube-outline"
          message={t('trips.form.withLoad', { reference: formatReference('loads', load.number) })}
        />
      )}
      <DateField control={form.control} name="plannedDate" label={t('trips.fields.plannedDate')} />
      <CrewFields form={form} />
      <AggregateTermsFields form={form} stops={trip?.stops} />
      <Section title={t('trips.route.title')}>
        {!trip && <InitialRouteFields form={form} />}
        <CrossedStatesField control={form.control} />
      </Section>
    </FormScreen>
  );
}
