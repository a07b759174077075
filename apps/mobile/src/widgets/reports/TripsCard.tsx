import { spacing } from '@eixo/design-tokens';
import { calculateTrailingMean, type ReportPeriod, sumNumbers } from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LineChart } from 'react-native-chart-kit/v2';

import { type DayTripCount, openFigure } from '@/entities/report';
import { useFormatter } from '@/shared/i18n';
import { usePalette } from '@/shared/theme';
import { Divider, Text } from '@/shared/ui';

import { ChartFrame } from './ChartFrame';
import { FigureRow } from './FigureRow';
import { PointStepper } from './PointStepper';
import { ReportCard } from './ReportCard';

const CHART_HEIGHT = 150;
/** Over a longer period the daily line is too dense to read, so a trend line is drawn over it. */
const MAX_PLAIN_DAY_COUNT = 31;
/** Below this, the library places ticks at fractions of a trip. */
const MIN_AXIS_TRIP_COUNT = 4;

export function TripsCard({ days, period }: { days: DayTripCount[]; period: ReportPeriod }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDayAndMonth, formatNumber } = useFormatter();
  const color = usePalette().tones.info.text;
  const [selectedDate, setSelectedDate] = useState<string>();
  const selectedDay = days.find((day) => day.date === selectedDate);
  const selectedIndex = selectedDay ? days.indexOf(selectedDay) : null;
  const selectIndex = (index: number | null): void =>
    setSelectedDate(index === null ? undefined : days[index]?.date);

  const tripCounts = days.map((day) => day.tripCount);
  const totalCount = sumNumbers(tripCounts);
  const showsTrend = days.length > MAX_PLAIN_DAY_COUNT;
  const maxCount = Math.max(0, ...tripCounts);
  const { startDate, endDate } = selectedDay
    ? { startDate: selectedDay.date, endDate: selectedDay.date }
    : period;

  return (
    <ReportCard
      title={t('reports.titles.trips')}
      summary={t('reports.trips.average', {
        value: formatNumber(totalCount / days.length, totalCount < days.length ? 2 : 1),
      })}
      emptyHint={totalCount === 0 && t('reports.trips.empty')}
    >
      <ChartFrame>
        {(frame) => (
          <LineChart
            {...frame}
            height={CHART_HEIGHT}
            accessibilityLabel={t('reports.trips.description', { totalCount, maxCount })}
            data={days.map((day, index) => ({ ...day, trend: calculateTrailingMean(tripCounts, index) }))}
            xKey="date"
            series={
              showsTrend
                ? [
                    { yKey: 'tripCount', color, strokeWidth: 1, strokeOpacity: 0.25 },
                    { yKey: 'trend', color, strokeWidth: 2 },
                  ]
                : [{ yKey: 'tripCount', color, strokeWidth: 2 }]
            }
            legend={false}
            showDots={!showsTrend}
            showHorizontalGridLines
            yDomain={{ min: 0, max: Math.max(MIN_AXIS_TRIP_COUNT, maxCount), nice: true }}
            labelStrategy="skip"
            labelMinGap={16}
            formatXLabel={(date) => formatDayAndMonth(String(date))}
            formatYLabel={(count) => formatNumber(count)}
            crosshair
            // An index outside the data keeps the selection controlled while no day is selected.
            selectedIndex={selectedIndex ?? -1}
            interaction={{
              mode: 'tap',
              onSelect: ({ index }) => selectIndex(index === selectedIndex ? null : index),
            }}
          />
        )}
      </ChartFrame>
      {showsTrend && (
        <Text variant="caption" color="muted" style={{ marginBottom: spacing.md }}>
          {t('reports.trips.trend')}
        </Text>
      )}
      <Divider />
      {days.length > 1 && (
        <PointStepper
          pointCount={days.length}
          selectedIndex={selectedIndex}
          selectedLabel={selectedDay && formatDate(selectedDay.date)}
          onSelect={selectIndex}
        />
      )}
      <FigureRow
        label={t('reports.figures.trips')}
        value={formatNumber(selectedDay?.tripCount ?? totalCount)}
        onPress={() => openFigure({ figure: 'trips', startDate, endDate })}
      />
    </ReportCard>
  );
}
