import { radii } from '@eixo/design-tokens';
import { sumNumbers } from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type LedgerScope, type MonthResult, openFigure } from '@/entities/report';
import { useFormatter } from '@/shared/i18n';
import { Badge, Card, Column, Divider, Inline, Text } from '@/shared/ui';

import { FigureRow } from './FigureRow';
import { PointStepper } from './PointStepper';
import { ResultChart, useSeriesColors } from './ResultChart';

export function ResultCard({ months, scope }: { months: MonthResult[]; scope: LedgerScope }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatMonth, formatNumber } = useFormatter();
  const colors = useSeriesColors();
  const [selectedDate, setSelectedDate] = useState<string>();
  const selectedMonth = months.find((month) => month.startDate === selectedDate);
  const selectedIndex = selectedMonth ? months.indexOf(selectedMonth) : null;
  const selectIndex = (index: number | null): void =>
    setSelectedDate(index === null ? undefined : months[index]?.startDate);

  const { revenueCents, costCents, ...period } = selectedMonth ?? {
    revenueCents: sumNumbers(months.map((month) => month.revenueCents)),
    costCents: sumNumbers(months.map((month) => month.costCents)),
  };
  const resultCents = revenueCents - costCents;
  const monthLabel =
    selectedMonth && `${formatMonth(selectedMonth.startDate)} ${selectedMonth.startDate.slice(0, 4)}`;

  return (
    <Card>
      <Column gap="none">
        <Text variant="caption" color="muted">
          {[t(`reports.result.captions.${scope.basis}`), monthLabel].filter(Boolean).join(' · ')}
        </Text>
        <Inline>
          <Text variant="display" color={resultCents < 0 ? 'danger' : 'text'} fitsWidth fill>
            {formatMoney(resultCents)}
          </Text>
          {revenueCents > 0 && (
            <Badge
              label={`${formatNumber((resultCents / revenueCents) * 100, 0)}%`}
              tone={resultCents < 0 ? 'danger' : 'success'}
            />
          )}
        </Inline>
        <ResultChart months={months} selectedIndex={selectedIndex} onSelect={selectIndex} />
        <Divider />
        {months.length > 1 && (
          <PointStepper
            pointCount={months.length}
            selectedIndex={selectedIndex}
            selectedLabel={monthLabel}
            onSelect={selectIndex}
          />
        )}
        {(['revenue', 'costs'] as const).map((figure) => (
          <FigureRow
            key={figure}
            label={t(`reports.figures.${figure}`)}
            value={formatMoney(figure === 'revenue' ? revenueCents : costCents)}
            onPress={() => openFigure({ figure, ...scope, ...period })}
          >
            <View
              style={{ width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors[figure] }}
            />
            <Text variant="detail" color="muted" fill>
              {t(`reports.figures.${figure}`)}
            </Text>
          </FigureRow>
        ))}
      </Column>
    </Card>
  );
}
