import { calculateWithholdings, centsSchema, MAX_DEDUCTION_COUNT, type SettlementInput } from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import { type Control, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSuggestedCents } from '@/entities/financeEntry';
import { FieldRow, type Form, NumberField, SwitchRow, TextField } from '@/shared/form';
import { useFormatter } from '@/shared/i18n';
import { Column, IconButton, Section, Text } from '@/shared/ui';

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

/** Off by default. While it is on, the amount follows the freight until the user edits it. */
export function WithholdingFields({ form }: { form: Form<SettlementInput> }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const [isWithholding, setIsWithholding] = useState(false);
  const freightCents = useWatch({ control: form.control, name: 'agreedFreightCents' });
  const withholdings = calculateWithholdings(centsSchema.catch(0).parse(freightCents));
  useSuggestedCents(form, 'withholdingCents', isWithholding ? withholdings.totalCents : 0);

  return (
    <Column gap="xs">
      <SwitchRow
        label={t('finance.settlement.withhold')}
        hint={t('finance.settlement.withholdHint')}
        value={isWithholding}
        onChange={(isOn) => {
          setIsWithholding(isOn);
          form.setValue('withholdingCents', 0);
        }}
      />
      {isWithholding && (
        <NumberField
          control={form.control}
          name="withholdingCents"
          kind="money"
          label={t('finance.settlement.withheld')}
          hint={t('finance.settlement.withheldHint', {
            inss: formatAmount(withholdings.inssCents),
            sest: formatAmount(withholdings.sestCents),
            senat: formatAmount(withholdings.senatCents),
          })}
        />
      )}
    </Column>
  );
}
