import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { describeCustomer, listCustomers } from '@/entities/customer';
import { type CreateSheetProps, FormSheet, PickerField, type PickerFieldProps } from '@/shared/form';

import { useCustomerForm } from '../model/useCustomerForm';
import { CustomerFields } from './CustomerFields';

export function CustomerPickerField<Values extends FieldValues>(props: PickerFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <PickerField
      {...props}
      collection="customers"
      getValueText={(customer) => customer.name}
      query={listCustomers}
      describeItem={describeCustomer}
      empty={{
        icon: 'business-outline',
        title: t('customers.list.emptyTitle'),
        hint: t('customers.list.emptyHint'),
      }}
      create={{
        label: t('customers.new'),
        renderSheet: (sheetProps) => <NewCustomerSheet {...sheetProps} />,
      }}
    />
  );
}

function NewCustomerSheet({ initialText, onCreated, onDismiss }: CreateSheetProps): ReactNode {
  const { t } = useTranslation();
  const { form, submit } = useCustomerForm({ initialName: initialText, onSaved: onCreated });
  return (
    <FormSheet
      title={t('customers.new')}
      form={form}
      submit={submit}
      submitLabel={t('customers.save')}
      onDismiss={onDismiss}
    >
      <CustomerFields control={form.control} />
    </FormSheet>
  );
}
