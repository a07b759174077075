import { type FiscalSettingsInput, NEIGHBOURING_STATES, TAX_REGIMES, type TaxRegime } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type Draft, FieldRow, NumberField, SelectField } from '@/shared/form';
import { useErrorMessage } from '@/shared/i18n';
import { Card, Inline, Notice, Section, Text, TextButton } from '@/shared/ui';

import { type SettingsFieldsProps, useFieldProps } from './useFieldProps';

type StateRate = FiscalSettingsInput['icmsOtherStateRates'][number];

const EMPTY_STATE_RATE: Draft<StateRate> = { state: '', ratePct: null };
const STATE_CHOICES = Object.keys(NEIGHBOURING_STATES).map((state) => ({ value: state, label: state }));

export function TaxFields({ control }: SettingsFieldsProps): ReactNode {
  const { t } = useTranslation();
  const bindField = useFieldProps(control);
  const taxRegime = useWatch({ control, name: 'taxRegime' });
  return (
    <>
      <SelectField
        {...bindField('taxRegime')}
        choices={TAX_REGIMES.map((value) => ({
          value,
          label: t(`sefaz.regimes.${value}`),
          description: t(`sefaz.regimeHints.${value}`),
        }))}
      />
      <Notice tone="info" message={t('sefaz.taxes.confirmRates')} />
      {taxRegime === 'normal' ? (
        <IcmsFields control={control} />
      ) : (
        <SimplesFields control={control} taxRegime={taxRegime} />
      )}
      {taxRegime !== 'simples' && <IbsCbsFields control={control} />}
      {taxRegime === 'normal' && <OtherStateRateFields control={control} />}
    </>
  );
}

function IcmsFields({ control }: SettingsFieldsProps): ReactNode {
  const { t } = useTranslation();
  const bindField = useFieldProps(control);
  return (
    <Section title={t('sefaz.taxes.icms')}>
      <NumberField {...bindField('icmsIntrastatePct')} unit="%" hint={t('sefaz.taxes.intrastateHint')} />
      <NumberField {...bindField('icmsInterstatePct')} unit="%" hint={t('sefaz.taxes.interstateHint')} />
      <NumberField {...bindField('icmsReducedInterstatePct')} unit="%" hint={t('sefaz.taxes.reducedHint')} />
    </Section>
  );
}

function SimplesFields({ control, taxRegime }: SettingsFieldsProps & { taxRegime: TaxRegime }): ReactNode {
  const { t } = useTranslation();
  const bindField = useFieldProps(control);
  return (
    <Section title={t('sefaz.taxes.simples')}>
      <Text variant="detail" color="muted">
        {t('sefaz.taxes.simplesHint')}
      </Text>
      {taxRegime === 'simples' ? (
        <FieldRow>
          <NumberField {...bindField('simplesIbsPct')} unit="%" />
          <NumberField {...bindField('simplesCbsPct')} unit="%" />
        </FieldRow>
      ) : (
        <NumberField {...bindField('simplesIcmsPct')} unit="%" hint={t('sefaz.taxes.simplesIcmsHint')} />
      )}
    </Section>
  );
}

function IbsCbsFields({ control }: SettingsFieldsProps): ReactNode {
  const { t } = useTranslation();
  const bindField = useFieldProps(control);
  return (
    <Section title={t('sefaz.taxes.ibsCbs')}>
      <FieldRow>
        <NumberField {...bindField('ibsStatePct')} unit="%" />
        <NumberField {...bindField('ibsCityPct')} unit="%" />
      </FieldRow>
      <NumberField {...bindField('cbsPct')} unit="%" hint={t('sefaz.taxes.cbsHint')} />
    </Section>
  );
}

function OtherStateRateFields({ control }: SettingsFieldsProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { fields, append, remove } = useFieldArray({ control, name: 'icmsOtherStateRates' });
  const listError = useFormState({ control }).errors.icmsOtherStateRates;
  const errorCode = listError?.root?.message ?? listError?.message;
  return (
    <Section
      title={t('sefaz.taxes.otherStates')}
      action={{ label: t('common.actions.add'), onPress: () => append(EMPTY_STATE_RATE as StateRate) }}
    >
      <Text variant="detail" color="muted">
        {t('sefaz.taxes.otherStatesHint')}
      </Text>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <FieldRow>
            <SelectField
              control={control}
              name={`icmsOtherStateRates.${index}.state`}
              label={t('sefaz.fields.state')}
              choices={STATE_CHOICES}
            />
            <NumberField
              control={control}
              name={`icmsOtherStateRates.${index}.ratePct`}
              label={t('sefaz.fields.rate')}
              unit="%"
            />
          </FieldRow>
          <Inline justify="flex-end">
            <TextButton label={t('sefaz.taxes.removeRate')} onPress={() => remove(index)} />
          </Inline>
        </Card>
      ))}
      {errorCode && <Notice tone="danger" message={getErrorMessage(errorCode)} />}
    </Section>
  );
}
