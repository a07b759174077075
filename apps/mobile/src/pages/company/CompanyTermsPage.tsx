import { companyTermsInputSchema } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettingsForm } from '@/features/companySettings';
import { NumberField } from '@/shared/form';
import { useCompany } from '@/shared/session';
import { FormScreen } from '@/widgets/screen';

export function CompanyTermsPage(): ReactNode {
  const { t } = useTranslation();
  const { form, submits } = useSettingsForm('companies', companyTermsInputSchema, useCompany());
  const dayField = { control: form.control, kind: 'integer', unit: t('team.terms.daysUnit') } as const;

  return (
    <FormScreen title={t('team.terms.title')} form={form} submits={submits}>
      <NumberField
        {...dayField}
        name="quoteValidityDays"
        label={t('team.terms.quoteValidity')}
        hint={t('team.terms.quoteValidityHint')}
      />
      <NumberField
        {...dayField}
        name="paymentTermsDays"
        label={t('team.terms.paymentTerms')}
        hint={t('team.terms.paymentTermsHint')}
      />
    </FormScreen>
  );
}
