import { calculateFreight, type Rates, ratesSchema } from '@eixo/domain';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSettingsForm } from '@/features/companySettings';
import { FieldRow, NumberField } from '@/shared/form';
import { useFormatter } from '@/shared/i18n';
import { useCompany, useRecord } from '@/shared/session';
import { SummaryCard, Text } from '@/shared/ui';
import { FormScreen, RecordScreen } from '@/widgets/screen';

const EXAMPLE_FREIGHT = { distanceKm: 500, weightKg: 10_000, cargoValueCents: 10_000_000, tollsCents: 0 };

export function CompanyRatesPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordScreen title={t('team.rates.title')} query={useRecord('companyRates', useCompany().id)}>
      {(rates) => <RatesForm rates={rates} />}
    </RecordScreen>
  );
}

function RatesForm({ rates }: { rates: Rates }): ReactNode {
  const { t } = useTranslation();
  const { form, submits } = useSettingsForm('companyRates', ratesSchema, rates);
  const { control } = form;

  return (
    <FormScreen title={t('team.rates.title')} form={form} submits={submits}>
      <Text variant="detail" color="muted">
        {t('team.rates.intro')}
      </Text>
      <FieldRow>
        <NumberField
          control={control}
          name="ratePerKm"
          kind="rate"
          unit="R$"
          label={t('team.rates.ratePerKm')}
        />
        <NumberField
          control={control}
          name="ratePerTon"
          kind="rate"
          unit="R$"
          label={t('team.rates.ratePerTon')}
        />
      </FieldRow>
      <FieldRow>
        <NumberField control={control} name="adValoremPct" unit="%" label={t('team.rates.adValorem')} />
        <NumberField control={control} name="feesCents" kind="money" label={t('team.rates.fees')} />
      </FieldRow>
      <ExampleFreightCard control={control} />
    </FormScreen>
  );
}

/** Shows a misplaced decimal separator as a price before any quote uses it. */
function ExampleFreightCard({ control }: { control: Control<Rates> }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatMoney, formatWeight } = useFormatter();
  const rates = ratesSchema.safeParse(useWatch({ control })).data;
  return (
    <SummaryCard>
      <Text variant="caption" color="muted">
        {t('team.rates.example', {
          distance: formatDistance(EXAMPLE_FREIGHT.distanceKm),
          weight: formatWeight(EXAMPLE_FREIGHT.weightKg),
          cargoValue: formatMoney(EXAMPLE_FREIGHT.cargoValueCents),
        })}
      </Text>
      <Text variant="display" fitsWidth>
        {rates ? formatMoney(calculateFreight({ ...EXAMPLE_FREIGHT, ...rates }).totalCents) : '—'}
      </Text>
    </SummaryCard>
  );
}
