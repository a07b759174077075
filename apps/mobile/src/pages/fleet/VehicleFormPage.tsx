import type { Vehicle } from '@eixo/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useVehicleForm, VehicleFields, VehicleSpecificationFields } from '@/features/vehicles';
import { leaveSavedForm } from '@/shared/form';
import { goBack } from '@/shared/navigation';
import { useRecord } from '@/shared/session';
import { Section } from '@/shared/ui';
import { FormScreen, RecordScreen } from '@/widgets/screen';

export function NewVehiclePage(): ReactNode {
  return <VehicleForm />;
}

export function EditVehiclePage(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen title={t('fleet.vehicle.edit')} query={useRecord('vehicles', id)}>
      {(vehicle) => <VehicleForm vehicle={vehicle} />}
    </RecordScreen>
  );
}

function VehicleForm({ vehicle }: { vehicle?: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const { form, submit } = useVehicleForm({
    vehicle,
    onSaved: (id) => leaveSavedForm(form, vehicle ? goBack : () => router.replace(`/vehicles/${id}`)),
  });
  return (
    <FormScreen
      title={t(vehicle ? 'fleet.vehicle.edit' : 'fleet.vehicle.new')}
      form={form}
      submits={[{ label: t('fleet.vehicle.save'), action: submit }]}
    >
      <VehicleFields control={form.control} isNew={!vehicle} />
      <Section title={t('fleet.vehicle.specifications')}>
        <VehicleSpecificationFields control={form.control} />
      </Section>
    </FormScreen>
  );
}
