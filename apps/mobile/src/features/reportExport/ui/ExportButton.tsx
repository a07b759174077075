import { normalizeSearchText } from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type LedgerScope, usePeriodText } from '@/entities/report';
import { serializeCsv } from '@/shared/csv';
import { useAction, useFeedback } from '@/shared/feedback';
import { ChoiceSheet } from '@/shared/form';
import { useFormatter, useLocale } from '@/shared/i18n';
import { useServices } from '@/shared/services';
import { useToday, useWorkspace } from '@/shared/session';
import { IconButton } from '@/shared/ui';

import { REPORT_NAMES, REPORT_TABLE_BUILDERS, type ReportName } from '../model/reportTables';

export function ExportButton({ scope }: { scope: LedgerScope }): ReactNode {
  const { t } = useTranslation();
  const { cache, sync } = useWorkspace();
  const { documents } = useServices();
  const { confirm } = useFeedback();
  const formatter = useFormatter();
  const getPeriodText = usePeriodText();
  const locale = useLocale();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  const confirmPartialExport = (): Promise<boolean> =>
    confirm({
      title: t('reports.export.partialTitle'),
      message: t('reports.historyIncomplete'),
      confirmLabel: t('reports.export.partialConfirm'),
    });

  const exportReport = useAction(async (name: ReportName) => {
    if (!sync.status.getState().isHistoryComplete && !(await confirmPartialExport())) return;
    const rows = await REPORT_TABLE_BUILDERS[name]({ cache, scope: { ...scope, today }, t, formatter });
    const title = normalizeSearchText(t(`reports.titles.${name}`)).replace(/ /g, '-');
    const dates = name === 'aging' ? today : `${scope.startDate}_${scope.endDate}`;
    await documents.shareFile({
      fileName: `${title}_${dates}.csv`,
      mimeType: 'text/csv',
      content: serializeCsv(rows, locale),
    });
  });

  return (
    <>
      <IconButton icon="share-outline" label={t('reports.export.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ChoiceSheet
          title={t('reports.export.title')}
          choices={REPORT_NAMES.map((value) => ({
            value,
            label: t(`reports.titles.${value}`),
            description: value === 'aging' ? t('reports.aging.asOfToday') : getPeriodText(scope),
          }))}
          value={null}
          onSelect={exportReport.run}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
