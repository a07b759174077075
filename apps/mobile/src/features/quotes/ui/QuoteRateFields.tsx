import { hasChangedFields, type Rates, ratesSchema, toFreightInput } from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow, type Form, NumberField, SwitchField } from '@/shared/form';
import { useFormatter } from '@/shared/i18n';
import { Row, TextButton } from '@/shared/ui';

import type { QuoteFormValues } from '../model/useQuoteForm';

/** A summary of the rates that opens into their fields. Without any rate, the fields show at once. */
export function QuoteRateFields({
  form,
  companyRates,
}: {
  form: Form<QuoteFormValues>;
  companyRates: Rates;
}): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatNumber } = useFormatter();
  const { control } = form;
  const [initialRates] = useState(() => ratesSchema.parse(toFreightInput(form.getValues())));
  const [isEditing, setIsEditing] = useState(Object.values(initialRates).every((rate) => rate === 0));

  if (!isEditing) {
    return (
      <Row
        icon="options-outline"
        title={t(
          hasChangedFields(companyRates, initialRates) ? 'quotes.rates.custom' : 'quotes.rates.company',
        )}
        subtitle={t('quotes.rates.summary', {
          ratePerKm: formatNumber(initialRates.ratePerKm, 6, 2),
          ratePerTon: formatNumber(initialRates.ratePerTon, 6, 2),
          adValorem: formatNumber(initialRates.adValoremPct, 6),
          fees: formatAmount(initialRates.feesCents),
        })}
        trailing={
          <TextButton
            label={t('common.actions.edit')}
            accessibilityLabel={t('quotes.rates.edit')}
            onPress={() => setIsEditing(true)}
          />
        }
      />
    );
  }
  return (
    <>
      <FieldRow>
        <NumberField
          control={control}
          name="ratePerKm"
          kind="rate"
          label={t('quotes.fields.ratePerKm')}
          unit="R$/km"
        />
        <NumberField
          control={control}
          name="ratePerTon"
          kind="rate"
          label={t('quotes.fields.ratePerTon')}
          unit="R$/t"
        />
      </FieldRow>
      <FieldRow>
        <NumberField control={control} name="adValoremPct" label={t('quotes.fields.adValorem')} unit="%" />
        <NumberField control={control} name="feesCents" kind="money" label={t('quotes.fields.fees')} />
      </FieldRow>
      <SwitchField
        control={control}
        name="savesCompanyRates"
        label={t('quotes.rates.saveAsDefault')}
        hint={t('quotes.rates.saveAsDefaultHint')}
      />
    </>
  );
}
