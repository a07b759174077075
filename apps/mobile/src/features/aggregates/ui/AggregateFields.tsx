import type { AggregateInput } from '@eixo/domain';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow, TaxIdField, TextField } from '@/shared/form';

/** The fields that identify an aggregate. */
export function AggregateFields({ control }: { control: Control<AggregateInput> }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField control={control} name="name" kind="name" label={t('trips.people.name')} />
      <TaxIdField control={control} name="taxId" label={t('trips.aggregates.taxId')} />
      <FieldRow>
        <TextField
          control={control}
          name="rntrc"
          kind="digits"
          label={t('trips.aggregates.rntrc')}
          isOptional
        />
        <TextField control={control} name="phone" kind="phone" label={t('trips.people.phone')} isOptional />
      </FieldRow>
    </>
  );
}
