import { radii, summaryColors } from '@eixo/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type FinanceSummary, TotalCard } from '@/entities/financeEntry';
import { useFormatter } from '@/shared/i18n';
import { Inline, Text, useHasLargeText } from '@/shared/ui';

const SEGMENTS = [
  { period: 'later', color: summaryColors.success },
  { period: 'dueToday', color: summaryColors.warning },
  { period: 'overdue', color: summaryColors.danger },
] as const;

export function OpenBalanceCard({ summary }: { summary: FinanceSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { overdue, dueToday, later } = summary;
  const separator = useHasLargeText() ? '\n' : ' ';
  const count = overdue.count + dueToday.count + later.count;

  return (
    <TotalCard
      label={`${t('finance.summary.openBalance')} · ${t('finance.entryCount', { count })}`}
      cents={overdue.cents + dueToday.cents + later.cents}
    >
      <View aria-hidden style={styles.bar}>
        {count === 0 && <View style={[styles.segment, styles.emptySegment]} />}
        {SEGMENTS.filter(({ period }) => summary[period].cents > 0).map(({ period, color }) => (
          <View
            key={period}
            style={[styles.segment, { flexGrow: summary[period].cents, backgroundColor: color }]}
          />
        ))}
      </View>
      <Inline gap="xs" justify="space-between" wrap>
        {SEGMENTS.map(({ period }) => (
          <Text key={period} variant="caption" color="muted">
            {t(`finance.summary.${period}`) + separator + formatNumber(summary[period].cents / 100, 0)}
          </Text>
        ))}
      </Inline>
    </TotalCard>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { flexBasis: 8, height: 8, borderRadius: radii.pill },
  emptySegment: { flexGrow: 1, backgroundColor: summaryColors.border },
});
