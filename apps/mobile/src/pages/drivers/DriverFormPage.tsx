import type { Driver } from '@eixo/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DriverFields, useDriverForm } from '@/features/drivers';
import { leaveSavedForm } from '@/shared/form';
import { goBack } from '@/shared/navigation';
import { useRecord } from '@/shared/session';
import { FormScreen, RecordScreen } from '@/widgets/screen';

export function NewDriverPage(): ReactNode {
  return <DriverForm />;
}

export function EditDriverPage(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen title={t('trips.drivers.edit')} query={useRecord('drivers', id)}>
      {(driver) => <DriverForm driver={driver} />}
    </RecordScreen>
  );
}

function DriverForm({ driver }: { driver?: Driver }): ReactNode {
  const { t } = useTranslation();
  const { form, submit } = useDriverForm({
    driver,
    onSaved: (id) => leaveSavedForm(form, driver ? goBack : () => router.replace(`/drivers/${id}`)),
  });
  return (
    <FormScreen
      title={t(driver ? 'trips.drivers.edit' : 'trips.drivers.new')}
      form={form}
      submits={[{ label: t('trips.drivers.save'), action: submit }]}
    >
      <DriverFields control={form.control} />
    </FormScreen>
  );
}
