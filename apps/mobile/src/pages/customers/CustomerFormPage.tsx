import type { Customer } from '@eixo/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddressFields } from '@/entities/address';
import { CustomerFields, useCustomerForm } from '@/features/customers';
import { FieldRow, leaveSavedForm, NumberField, TextField } from '@/shared/form';
import { goBack } from '@/shared/navigation';
import { useCompany, useRecord } from '@/shared/session';
import { Section } from '@/shared/ui';
import { FormScreen, RecordScreen } from '@/widgets/screen';

export function NewCustomerPage(): ReactNode {
  return <CustomerForm />;
}

export function EditCustomerPage(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen title={t('customers.edit')} query={useRecord('customers', id)}>
      {(customer) => <CustomerForm customer={customer} />}
    </RecordScreen>
  );
}

function CustomerForm({ customer }: { customer?: Customer }): ReactNode {
  const { t } = useTranslation();
  const company = useCompany();
  const { form, submit } = useCustomerForm({
    customer,
    onSaved: (id) => leaveSavedForm(form, customer ? goBack : () => router.replace(`/customers/${id}`)),
  });
  const { control } = form;

  return (
    <FormScreen
      title={t(customer ? 'customers.edit' : 'customers.new')}
      form={form}
      submits={[{ label: t('customers.save'), action: submit }]}
    >
      <CustomerFields control={control} />
      <Section title={t('customers.sections.billing')}>
        <TextField
          control={control}
          name="email"
          kind="email"
          label={t('customers.fields.email')}
          isOptional
        />
        <FieldRow>
          <TextField
            control={control}
            name="phone"
            kind="phone"
            label={t('customers.fields.phone')}
            isOptional
          />
          <NumberField
            control={control}
            name="paymentTermsDays"
            kind="integer"
            label={t('customers.fields.paymentTerms')}
            unit={t('customers.fields.daysUnit')}
            placeholder={String(company.paymentTermsDays)}
          />
        </FieldRow>
      </Section>
      <Section title={t('customers.sections.fiscal')}>
        <TextField
          control={control}
          name="stateRegistration"
          kind="code"
          label={t('customers.fields.stateRegistration')}
          isOptional
        />
        <AddressFields control={control} name="address" />
      </Section>
    </FormScreen>
  );
}
