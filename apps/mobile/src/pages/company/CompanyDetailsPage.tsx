import { BRAZILIAN_TIME_ZONES, companyDetailsInputSchema } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PixKeyField } from '@/entities/pix';
import { useSettingsForm } from '@/features/companySettings';
import {
  FieldRow,
  SelectField,
  SwitchField,
  TaxIdField,
  TextField,
  useTaxIdConfirmation,
} from '@/shared/form';
import { useCompany } from '@/shared/session';
import { RowGroup, Section } from '@/shared/ui';
import { FormScreen } from '@/widgets/screen';

export function CompanyDetailsPage(): ReactNode {
  const { t } = useTranslation();
  const confirmTaxId = useTaxIdConfirmation();
  const { form, submits } = useSettingsForm(
    'companies',
    companyDetailsInputSchema,
    useCompany(),
    async ({ taxId }) => taxId === undefined || confirmTaxId(taxId),
  );
  const { control } = form;

  return (
    <FormScreen title={t('team.details.title')} form={form} submits={submits}>
      <TextField control={control} name="name" kind="name" label={t('team.details.name')} />
      <TaxIdField control={control} name="taxId" label={t('team.details.taxId')} />
      <FieldRow>
        <TextField control={control} name="city" kind="name" label={t('team.details.city')} isOptional />
        <TextField control={control} name="phone" kind="phone" label={t('team.details.phone')} isOptional />
      </FieldRow>
      <TextField
        control={control}
        name="email"
        kind="email"
        label={t('team.details.email')}
        hint={t('team.details.emailHint')}
        isOptional
      />
      <Section title={t('team.details.collection')}>
        <PixKeyField control={control} name="pixKey" label={t('team.details.pixKey')} isOptional />
      </Section>
      <Section title={t('team.details.operation')}>
        <SelectField
          control={control}
          name="timeZone"
          label={t('team.details.timeZone')}
          hint={t('team.details.timeZoneHint')}
          choices={BRAZILIAN_TIME_ZONES.map((value) => ({
            value,
            label: t(`team.details.timeZones.${value}`),
          }))}
        />
        <RowGroup>
          <SwitchField
            control={control}
            name="requireCiot"
            label={t('team.details.requireCiot')}
            hint={t('team.details.requireCiotHint')}
          />
        </RowGroup>
      </Section>
    </FormScreen>
  );
}
