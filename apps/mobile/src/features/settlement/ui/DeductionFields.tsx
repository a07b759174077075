import { MAX_DEDUCTION_COUNT, type SettlementInput } from '@eixo/domain';
import type { ReactNode } from 'react';
import { type Control, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow, NumberField, TextField } from '@/shared/form';
import { IconButton, Section, Text } from '@/shared/ui';

export function DeductionFields({ control }: { control: Control<SettlementInput> }): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'deductions' });
  return (
    <Section
      title={t('finance.settlement.deductions')}
      action={
        fields.length < MAX_DEDUCTION_COUNT && {
          label: t('finance.settlement.addDeduction'),
          onPress: () => append({ description: '', amountCents: 0 }),
        }
      }
    >
      {fields.length === 0 && (
        <Text variant="detail" color="muted">
          {t('finance.settlement.deductionsHint')}
        </Text>
      )}
      {fields.map((field, index) => (
        <FieldRow key={field.id}>
          <TextField
            control={control}
            name={`deductions.${index}.description`}
            label={t('finance.settlement.deduction', { number: index + 1 })}
          />
          <NumberField
            control={control}
            name={`deductions.${index}.amountCents`}
            kind="money"
            label={t('finance.fields.amount')}
            unit={undefined}
            accessory={
              <IconButton
                icon="trash-outline"
                color="muted"
                label={t('finance.settlement.removeDeduction', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            }
          />
        </FieldRow>
      ))}
    </Section>
  );
}
