import type { CustomerInput } from '@eixo/domain';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TaxIdField, TextField } from '@/shared/form';

/** The fields that every customer needs. */
export function CustomerFields({ control }: { control: Control<CustomerInput> }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField control={control} name="name" kind="name" label={t('customers.fields.name')} />
      <TaxIdField control={control} name="taxId" label={t('customers.fields.taxId')} />
      <TextField control={control} name="city" kind="name" label={t('customers.fields.city')} />
    </>
  );
}
