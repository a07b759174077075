import {
  type ConnectionTestResult,
  FISCAL_SETTING_SECTIONS,
  type FiscalSettingsFields,
  formatTaxId,
  listMissingSettings,
} from '@eixo/domain';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCertificateStatus, useFiscalSettings } from '@/entities/fiscalSettings';
import { ActionError, useInlineAction } from '@/shared/feedback';
import { useServices } from '@/shared/services';
import { useCompany, useWorkspace } from '@/shared/session';
import { Badge, Button, DetailHeader, Notice, Row, RowGroup, Section } from '@/shared/ui';
import { RecordScreen, Screen } from '@/widgets/screen';

const SECTION_ICONS = {
  certificate: 'key-outline',
  registration: 'business-outline',
  taxes: 'calculator-outline',
  insurance: 'shield-checkmark-outline',
  numbering: 'list-outline',
  contact: 'construct-outline',
} as const;
type SectionName = keyof typeof SECTION_ICONS;

export function FiscalSettingsPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordScreen title={t('sefaz.title')} query={useFiscalSettings()}>
      {(settings) => <FiscalOverview settings={settings} />}
    </RecordScreen>
  );
}

function FiscalOverview({ settings }: { settings: FiscalSettingsFields }): ReactNode {
  const { t } = useTranslation();
  const company = useCompany();
  const { clock } = useServices();
  const certificateStatus = useCertificateStatus(settings.certificate);
  const { environment, stateRegistration, rntrc, insurerName, policyNumber } = settings;
  const { transportSeries, manifestSeries } = settings;
  const incompleteSections = new Set<SectionName>(
    (['transport', 'manifest'] as const)
      .flatMap((kind) => listMissingSettings(settings, kind, clock.now()))
      .map((name) => FISCAL_SETTING_SECTIONS[name]),
  );

  const summaries: Record<SectionName, string> = {
    certificate: certificateStatus?.label ?? '',
    registration: t('sefaz.overview.registrationSummary', { stateRegistration, rntrc }),
    taxes: t(`sefaz.regimes.${settings.taxRegime}`),
    insurance: t('sefaz.overview.insuranceSummary', { insurerName, policyNumber }),
    numbering: t('sefaz.overview.numberingSummary', { transportSeries, manifestSeries }),
    contact: settings.technicalContactName,
  };
  const renderRow = (section: SectionName): ReactNode => {
    const isIncomplete = incompleteSections.has(section);
    const hasSummary = summaries[section] !== '' && (!isIncomplete || section === 'certificate');
    const completeTone = section === 'certificate' ? certificateStatus?.tone : 'success';
    return (
      <Row
        key={section}
        icon={SECTION_ICONS[section]}
        tone={isIncomplete ? 'warning' : hasSummary ? completeTone : 'neutral'}
        title={t(`sefaz.sections.${section}`)}
        subtitle={hasSummary ? summaries[section] : t(`sefaz.sectionHints.${section}`)}
        badge={isIncomplete ? <Badge label={t('sefaz.overview.toDo')} tone="warning" /> : undefined}
        onPress={() => router.push(`/company/fiscal/${section}`)}
      />
    );
  };

  return (
    <Screen title={t('sefaz.title')} bottomBar={<ConnectionTest key={JSON.stringify(settings)} />}>
      <DetailHeader
        badges={
          <Badge
            label={t(`sefaz.environments.${environment}`)}
            tone={environment === 'test' ? 'info' : 'success'}
          />
        }
        headline={
          incompleteSections.size > 0
            ? t('sefaz.overview.incompleteHeadline', { count: incompleteSections.size })
            : t(`sefaz.overview.${environment}Headline`)
        }
        subtitle={`${settings.legalName || company.name}\n${formatTaxId(company.taxId)}`}
      />
      <Section title={t('sefaz.overview.company')}>
        <RowGroup>{(['certificate', 'registration', 'taxes', 'insurance'] as const).map(renderRow)}</RowGroup>
      </Section>
      <Section title={t('sefaz.overview.issuing')}>
        <RowGroup>{(['numbering', 'contact'] as const).map(renderRow)}</RowGroup>
      </Section>
    </Screen>
  );
}

/** Keyed by the settings, so that a result disappears when what it tested changes. */
function ConnectionTest(): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [result, setResult] = useState<ConnectionTestResult | null>(null);
  const testConnection = useInlineAction(async () => {
    setResult(null);
    setResult(await workspace.call<ConnectionTestResult>('testFiscalConnection', {}));
  });
  return (
    <>
      <ActionError action={testConnection} />
      {result?.status === 'available' && <Notice tone="success" message={t('sefaz.overview.available')} />}
      {result?.status === 'unavailable' && (
        <Notice tone="warning" message={t('sefaz.overview.unavailable', { reason: result.reason })} />
      )}
      <Button
        label={t('sefaz.overview.testConnection')}
        isLoading={testConnection.isRunning}
        onPress={testConnection.run}
      />
    </>
  );
}
