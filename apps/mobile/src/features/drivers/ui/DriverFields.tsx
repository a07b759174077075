import type { DriverInput } from '@eixo/domain';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TaxIdField, TextField } from '@/shared/form';

export function DriverFields({ control }: { control: Control<DriverInput> }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField control={control} name="name" kind="name" label={t('trips.people.name')} />
      <TaxIdField control={control} name="taxId" isCpf label={t('trips.drivers.taxId')} />
      <TextField control={control} name="phone" kind="phone" label={t('trips.people.phone')} isOptional />
    </>
  );
}
