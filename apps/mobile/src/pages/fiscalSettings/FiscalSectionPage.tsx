import { type FiscalSettingsFields, formatTaxId } from '@eixo/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCertificateStatus, useFiscalSettings } from '@/entities/fiscalSettings';
import {
  CertificateFields,
  InsuranceFields,
  NumberingFields,
  RegistrationFields,
  TaxFields,
  TechnicalContactFields,
  useCertificateForm,
  useFiscalSettingsForm,
} from '@/features/fiscalSettings';
import { useFormatter } from '@/shared/i18n';
import { Badge, Card, Inline, Section, Text, ValueRow } from '@/shared/ui';
import { FormScreen, NotFoundState, RecordScreen, Screen } from '@/widgets/screen';

const SECTION_FIELDS = {
  registration: RegistrationFields,
  taxes: TaxFields,
  insurance: InsuranceFields,
  numbering: NumberingFields,
  contact: TechnicalContactFields,
};
type SettingsSection = keyof typeof SECTION_FIELDS;

function isSettingsSection(section: string): section is SettingsSection {
  return Object.keys(SECTION_FIELDS).includes(section);
}

export function FiscalSectionPage(): ReactNode {
  const { t } = useTranslation();
  const { section } = useLocalSearchParams<{ section: string }>();
  return (
    <RecordScreen title={t('sefaz.title')} query={useFiscalSettings()}>
      {(settings) => {
        if (section === 'certificate') return <CertificateForm certificate={settings.certificate} />;
        if (isSettingsSection(section)) return <SettingsForm section={section} settings={settings} />;
        return (
          <Screen title={t('sefaz.title')}>
            <NotFoundState />
          </Screen>
        );
      }}
    </RecordScreen>
  );
}

function SettingsForm({
  section,
  settings,
}: {
  section: SettingsSection;
  settings: FiscalSettingsFields;
}): ReactNode {
  const { t } = useTranslation();
  const { form, submit } = useFiscalSettingsForm(settings);
  const Fields = SECTION_FIELDS[section];
  return (
    <FormScreen
      title={t(`sefaz.sections.${section}`)}
      form={form}
      submits={[{ label: t('common.actions.save'), action: submit }]}
    >
      <Fields control={form.control} />
    </FormScreen>
  );
}

function CertificateForm({ certificate }: Pick<FiscalSettingsFields, 'certificate'>): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const status = useCertificateStatus(certificate);
  const { form, submit } = useCertificateForm();
  const fields = <CertificateFields control={form.control} />;
  return (
    <FormScreen
      title={t('sefaz.sections.certificate')}
      form={form}
      submits={[{ label: t('sefaz.certificate.upload'), action: submit }]}
    >
      {certificate && status ? (
        <>
          <Card>
            <Inline>
              <Badge {...status} />
            </Inline>
            <Text weight="semibold">{certificate.holderName}</Text>
            <ValueRow label={t('sefaz.certificate.taxId')} value={formatTaxId(certificate.taxId)} />
            <ValueRow label={t('sefaz.certificate.expiry')} value={formatDateTime(certificate.expiresAt)} />
          </Card>
          <Section title={t('sefaz.certificate.replace')}>{fields}</Section>
        </>
      ) : (
        fields
      )}
    </FormScreen>
  );
}
