import type { PaymentInput } from '@eixo/domain';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, FieldRow, NumberField, TextField } from '@/shared/form';
import { useToday } from '@/shared/session';

export function PaymentFields({ control }: { control: Control<PaymentInput> }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FieldRow>
        <NumberField control={control} name="amountCents" kind="money" label={t('finance.fields.amount')} />
        <DateField
          control={control}
          name="paymentDate"
          label={t('finance.fields.paymentDate')}
          maximumDate={useToday()}
        />
      </FieldRow>
      <TextField control={control} name="note" label={t('finance.fields.note')} isOptional />
    </>
  );
}
