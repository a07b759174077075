import type { Aggregate, AggregateBankAccount } from '@eixo/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getAggregateWithAccount } from '@/entities/aggregate';
import { PixKeyField } from '@/entities/pix';
import { VehiclePickerField } from '@/entities/vehicle';
import { AggregateFields, useAggregateForm } from '@/features/aggregates';
import { NewVehicleSheet } from '@/features/vehicles';
import { leaveSavedForm, TextField } from '@/shared/form';
import { goBack } from '@/shared/navigation';
import { useLocalQuery } from '@/shared/session';
import { Section } from '@/shared/ui';
import { FormScreen, RecordScreen } from '@/widgets/screen';

export function NewAggregatePage(): ReactNode {
  return <AggregateForm />;
}

export function EditAggregatePage(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen title={t('trips.aggregates.edit')} query={useLocalQuery(getAggregateWithAccount, id)}>
      {(records) => <AggregateForm {...records} />}
    </RecordScreen>
  );
}

function AggregateForm({
  aggregate,
  bankAccount,
}: {
  aggregate?: Aggregate;
  bankAccount?: AggregateBankAccount | null;
}): ReactNode {
  const { t } = useTranslation();
  const { form, submit } = useAggregateForm({
    aggregate,
    bankAccount,
    onSaved: (id) => leaveSavedForm(form, aggregate ? goBack : () => router.replace(`/aggregates/${id}`)),
  });
  const { control } = form;

  return (
    <FormScreen
      title={t(aggregate ? 'trips.aggregates.edit' : 'trips.aggregates.new')}
      form={form}
      submits={[{ label: t('trips.aggregates.save'), action: submit }]}
    >
      <AggregateFields control={control} />
      <VehiclePickerField
        control={control}
        name="vehicleId"
        label={t('trips.fields.vehicle')}
        isOptional
        create={{
          label: t('fleet.vehicle.new'),
          renderSheet: (props) => <NewVehicleSheet {...props} owned={false} />,
        }}
      />
      <Section title={t('trips.aggregates.payment')}>
        <TextField
          control={control}
          name="bankInfo"
          label={t('trips.aggregates.bankInfo')}
          placeholder={t('trips.aggregates.bankInfoPlaceholder')}
          isOptional
        />
        <PixKeyField
          control={control}
          name="pixKey"
          label={t('trips.aggregates.pixKey')}
          hint={t('trips.aggregates.paymentHint')}
          isOptional
        />
      </Section>
    </FormScreen>
  );
}
