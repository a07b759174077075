import { fiscalEnvironmentSchema } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddressFields } from '@/entities/address';
import { FieldRow, SelectField, TaxIdField, TextField } from '@/shared/form';
import { Notice, Section } from '@/shared/ui';

import { SeriesFields } from './SeriesFields';
import { type SettingsFieldsProps, useFieldProps } from './useFieldProps';

export function RegistrationFields({ control }: SettingsFieldsProps): ReactNode {
  const { t } = useTranslation();
  const bindField = useFieldProps(control);
  return (
    <>
      <TextField {...bindField('legalName')} kind="name" />
      <FieldRow>
        <TextField {...bindField('stateRegistration')} kind="digits" />
        <TextField {...bindField('rntrc')} kind="digits" />
      </FieldRow>
      <Section title={t('sefaz.registration.address')}>
        <AddressFields control={control} name="address" />
      </Section>
    </>
  );
}

export function NumberingFields({ control }: SettingsFieldsProps): ReactNode {
  const { t } = useTranslation();
  const bindField = useFieldProps(control);
  return (
    <>
      <SelectField
        {...bindField('environment')}
        choices={fiscalEnvironmentSchema.options.map((value) => ({
          value,
          label: t(`sefaz.environments.${value}`),
          description: t(`sefaz.environmentHints.${value}`),
        }))}
      />
      <SeriesFields control={control} kind="transport" />
      <SeriesFields control={control} kind="manifest" />
      <Notice tone="neutral" message={t('sefaz.numbering.hint')} />
    </>
  );
}

export function InsuranceFields({ control }: SettingsFieldsProps): ReactNode {
  const { t } = useTranslation();
  const bindField = useFieldProps(control);
  return (
    <>
      <TextField {...bindField('insurerName')} kind="name" />
      <TaxIdField {...bindField('insurerTaxId')} />
      <TextField {...bindField('policyNumber')} kind="code" />
      <TextField
        {...bindField('endorsementNumber')}
        kind="code"
        hint={t('sefaz.insurance.endorsementHint')}
      />
    </>
  );
}

export function TechnicalContactFields({ control }: SettingsFieldsProps): ReactNode {
  const { t } = useTranslation();
  const bindField = useFieldProps(control);
  return (
    <>
      <Notice tone="neutral" message={t('sefaz.contact.hint')} />
      <TaxIdField {...bindField('technicalContactTaxId')} />
      <TextField {...bindField('technicalContactName')} kind="name" />
      <TextField {...bindField('technicalContactEmail')} kind="email" />
      <TextField {...bindField('technicalContactPhone')} kind="phone" />
    </>
  );
}
