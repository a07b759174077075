import { PERIOD_PRESETS, REPORT_BASES, type ReportPeriod, reportPeriodSchema } from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePeriodText } from '@/entities/report';
import { ChoiceSheet, DateField, FieldRow, FormSheet, useSubmit, useZodForm } from '@/shared/form';
import { FilterChips, Inline, Text, TextButton } from '@/shared/ui';

import type { ReportScopeState } from '../model/useReportScope';

export function ScopePicker({ scope, preset, selectPeriod, selectBasis }: ReportScopeState): ReactNode {
  const { t } = useTranslation();
  const getPeriodText = usePeriodText();
  const [sheet, setSheet] = useState<'period' | 'basis' | null>(null);
  const closeSheet = (): void => setSheet(null);

  return (
    <>
      <FilterChips
        choices={[...PERIOD_PRESETS, 'custom' as const].map((value) => ({
          value,
          label: t(`reports.presets.${value}`),
        }))}
        value={preset}
        onChange={(value) => (value === 'custom' ? setSheet('period') : selectPeriod(value))}
      />
      <Inline>
        <Text variant="caption" color="muted" fill>
          {getPeriodText(scope)}
        </Text>
        <TextButton label={t(`reports.bases.${scope.basis}.label`)} onPress={() => setSheet('basis')} />
      </Inline>
      {sheet === 'period' && <PeriodSheet period={scope} onSelect={selectPeriod} onDismiss={closeSheet} />}
      {sheet === 'basis' && (
        <ChoiceSheet
          title={t('reports.basisTitle')}
          choices={REPORT_BASES.map((value) => ({
            value,
            label: t(`reports.bases.${value}.label`),
            description: t(`reports.bases.${value}.description`),
          }))}
          value={scope.basis}
          onSelect={selectBasis}
          onDismiss={closeSheet}
        />
      )}
    </>
  );
}

interface PeriodSheetProps {
  period: ReportPeriod;
  onSelect(period: ReportPeriod): void;
  onDismiss(): void;
}

function PeriodSheet({ period, onSelect, onDismiss }: PeriodSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(reportPeriodSchema, period);
  const submit = useSubmit(form, async (selectedPeriod) => {
    onSelect(selectedPeriod);
    onDismiss();
  });
  return (
    <FormSheet
      title={t('reports.period.title')}
      form={form}
      submit={submit}
      submitLabel={t('reports.period.apply')}
      onDismiss={onDismiss}
    >
      <FieldRow>
        <DateField control={form.control} name="startDate" label={t('reports.period.startDate')} />
        <DateField control={form.control} name="endDate" label={t('reports.period.endDate')} />
      </FieldRow>
    </FormSheet>
  );
}
