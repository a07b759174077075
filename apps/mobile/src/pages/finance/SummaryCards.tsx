import { radii, summaryColors } from '@eixo/design-tokens';
import { addCalendarDays, type EntryKind } from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type FinanceSummary, getPaidTotal, TotalCard } from '@/entities/financeEntry';
import { ChoiceSheet } from '@/shared/form';
import { useFormatter } from '@/shared/i18n';
import { useLocalQuery, useToday } from '@/shared/session';
import { Icon, Inline, Text } from '@/shared/ui';

const SEGMENTS = [
  { period: 'later', color: summaryColors.success },
  { period: 'dueToday', color: summaryColors.warning },
  { period: 'overdue', color: summaryColors.danger },
] as const;

const PAID_PERIOD_DAY_COUNTS = [7, 30, 90, 365];
const DEFAULT_PAID_PERIOD_DAY_COUNT = 30;

export function OpenBalanceCard({ summary }: { summary: FinanceSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { overdue, dueToday, later } = summary;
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
            {t(`finance.summary.${period}`)} {formatNumber(summary[period].cents / 100, 0)}
          </Text>
        ))}
      </Inline>
    </TotalCard>
  );
}

export function PaidTotalCard({ kind }: { kind: EntryKind }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const [dayCount, setDayCount] = useState(DEFAULT_PAID_PERIOD_DAY_COUNT);
  const [isChoosingPeriod, setIsChoosingPeriod] = useState(false);
  const startDate = addCalendarDays(useToday(), 1 - dayCount);
  const { cents, count } = useLocalQuery(getPaidTotal, { kind, startDate }).data ?? { cents: 0, count: 0 };

  return (
    <>
      <TotalCard
        label={`${t(`finance.summary.paid.${kind}`)} · ${t('finance.entryCount', { count })}`}
        cents={cents}
        onPress={() => setIsChoosingPeriod(true)}
      >
        <Inline gap="xs" wrap style={styles.period}>
          <Text variant="detail" weight="semibold">
            {t('finance.summary.lastDays', { count: dayCount })}
          </Text>
          <Icon name="chevron-down" size={16} />
          <Text variant="caption" color="muted" align="right" fill>
            {t('finance.summary.since', { date: formatDate(startDate) })}
          </Text>
        </Inline>
      </TotalCard>
      {isChoosingPeriod && (
        <ChoiceSheet
          title={t('finance.summary.period')}
          choices={PAID_PERIOD_DAY_COUNTS.map((value) => ({
            value,
            label: t('finance.summary.lastDays', { count: value }),
          }))}
          value={dayCount}
          onSelect={setDayCount}
          onDismiss={() => setIsChoosingPeriod(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { flexBasis: 8, height: 8, borderRadius: radii.pill },
  emptySegment: { flexGrow: 1, backgroundColor: summaryColors.border },
  // As tall as the open card's bar and legend, so that the chips do not move between filters.
  period: { minHeight: 32 },
});
