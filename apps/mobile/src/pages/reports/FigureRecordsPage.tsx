import { type ReportFigure, reportFigureSchema } from '@eixo/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FigureLineCard,
  getFigureTotal,
  HistoryNotice,
  listFigureLines,
  usePeriodText,
} from '@/entities/report';
import { useFormatter } from '@/shared/i18n';
import { useLocalQuery, usePagedQuery, useRecord, useToday } from '@/shared/session';
import { SegmentedControl, SummaryCard, Text } from '@/shared/ui';
import { ListScreen, NotFoundState, Screen } from '@/widgets/screen';

const VEHICLE_FIGURES = ['vehicleCosts', 'vehicleDistance'] as const;

export function FigureRecordsPage(): ReactNode {
  const { t } = useTranslation();
  const { data: target } = reportFigureSchema.safeParse(useLocalSearchParams());
  if (target) return <FigureRecords target={target} />;
  return (
    <Screen title={t('reports.title')}>
      <NotFoundState />
    </Screen>
  );
}

/** What the figure is limited to, apart from its period. */
function useFigureSubject(target: ReportFigure): string | undefined {
  const { t } = useTranslation();
  const customer = useRecord('customers', 'customerId' in target ? target.customerId : null).data;
  const vehicle = useRecord('vehicles', 'vehicleId' in target ? target.vehicleId : null).data;
  if (target.figure === 'aging') return t(`reports.aging.buckets.${target.bucket}`);
  if (target.figure === 'quotes') return t(`reports.quotes.outcomes.${target.outcome}`);
  if (target.figure === 'unlinkedRevenue') return t('reports.customers.unlinked');
  return vehicle ? `${vehicle.plate} · ${vehicle.model}` : customer?.name;
}

function FigureRecords({ target }: { target: ReportFigure }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatMoney, formatNumber } = useFormatter();
  const getPeriodText = usePeriodText();
  const today = useToday();
  const subject = useFigureSubject(target);
  const lines = usePagedQuery(listFigureLines, { target, today });
  const summary = useLocalQuery(getFigureTotal, { target, today }).data;
  const showsBasis = 'basis' in target && target.figure !== 'vehicleDistance';

  return (
    <ListScreen
      title={t(`reports.figures.${target.figure}`)}
      items={lines}
      renderItem={(line) => <FigureLineCard line={line} />}
      empty={{
        icon: 'bar-chart-outline',
        tone: 'neutral',
        title: t('reports.records.emptyTitle'),
        hint: t('reports.records.emptyHint'),
      }}
    >
      {'vehicleId' in target && (
        <SegmentedControl
          choices={VEHICLE_FIGURES.map((value) => ({ value, label: t(`reports.figures.${value}`) }))}
          value={target.figure}
          onChange={(figure) => router.setParams({ figure })}
        />
      )}
      <HistoryNotice />
      {summary && (
        <SummaryCard>
          {subject && <Text weight="semibold">{subject}</Text>}
          <Text variant="display" fitsWidth>
            {summary.unit === 'km' ? formatDistance(summary.total) : formatMoney(summary.total)}
          </Text>
          <Text variant="caption" color="muted">
            {[
              t('reports.records.count', { count: summary.rowCount, value: formatNumber(summary.rowCount) }),
              showsBasis && t(`reports.bases.${target.basis}.label`),
            ]
              .filter(Boolean)
              .join(' · ')}
            {'\n'}
            {'startDate' in target ? getPeriodText(target) : t('reports.aging.asOfToday')}
          </Text>
        </SummaryCard>
      )}
    </ListScreen>
  );
}
