import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';

import type { MonthResult } from '@/entities/report';
import { useFormatter } from '@/shared/i18n';
import { usePalette } from '@/shared/theme';

import { ChartFrame } from './ChartFrame';

const CHART_HEIGHT = 176;
const EMPTY_AXIS_MAX_CENTS = 100_000;
const UNSELECTED_BAR_OPACITY = 0.35;

export function useSeriesColors(): { revenue: string; costs: string } {
  const { accent, mutedText } = usePalette();
  return { revenue: accent, costs: mutedText };
}

interface ResultChartProps {
  months: MonthResult[];
  selectedIndex: number | null;
  onSelect(index: number | null): void;
}

export function ResultChart({ months, selectedIndex, onSelect }: ResultChartProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatMonth, formatNumber } = useFormatter();
  const colors = useSeriesColors();
  const isEmpty = months.every((month) => month.revenueCents === 0 && month.costCents === 0);

  function formatAxisAmount(cents: number): string {
    const reais = cents / 100;
    if (Math.abs(reais) >= 1e6) return t('reports.chart.millions', { value: formatNumber(reais / 1e6, 2) });
    if (Math.abs(reais) >= 1e3) return t('reports.chart.thousands', { value: formatNumber(reais / 1e3, 1) });
    return formatNumber(reais, 2);
  }

  function formatAxisMonth(date: string): string {
    const name = formatMonth(date).slice(0, 3);
    return months.length > 12 ? `${name}/${date.slice(2, 4)}` : name;
  }

  const description = months
    .map(({ startDate, revenueCents, costCents }) =>
      t('reports.result.monthDescription', {
        month: formatMonth(startDate),
        revenue: formatMoney(revenueCents),
        costs: formatMoney(costCents),
      }),
    )
    .join(' ');

  return (
    <ChartFrame>
      {(frame) => (
        <BarChart
          {...frame}
          height={CHART_HEIGHT}
          accessibilityLabel={description}
          data={months.map((month) => ({ ...month }))}
          xKey="startDate"
          series={[
            { yKey: 'revenueCents', color: colors.revenue },
            { yKey: 'costCents', color: colors.costs },
          ]}
          legend={false}
          yDomain={isEmpty ? [0, EMPTY_AXIS_MAX_CENTS] : undefined}
          yTickCount={3}
          // With few months, a fixed ratio would stretch the bars across the card.
          barWidthRatio={Math.min(0.84, months.length * 0.24)}
          barGapRatio={0.06}
          formatXLabel={(date) => formatAxisMonth(String(date))}
          formatYLabel={formatAxisAmount}
          interaction={{
            onSelect: ({ dataIndex }) => onSelect(dataIndex === selectedIndex ? null : dataIndex),
            onDeselect: () => onSelect(null),
          }}
          selectionAnimation={false}
          renderBar={({ bar }) => (
            <Rect
              testID={`bar-${bar.key}`}
              x={bar.x}
              y={bar.y}
              width={bar.width}
              height={bar.height}
              rx={Math.min(4, bar.height / 2, bar.width / 2)}
              fill={bar.color}
              opacity={selectedIndex === null || selectedIndex === bar.dataIndex ? 1 : UNSELECTED_BAR_OPACITY}
            />
          )}
        />
      )}
    </ChartFrame>
  );
}
