import { addCalendarDays, type EntryKind } from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getPaidTotal, TotalCard } from '@/entities/financeEntry';
import { HistoryNotice } from '@/entities/report';
import { ChoiceSheet } from '@/shared/form';
import { useFormatter } from '@/shared/i18n';
import { useLocalQuery, useToday } from '@/shared/session';
import { Icon, Inline, Text } from '@/shared/ui';

const PAID_PERIOD_DAY_COUNTS = [7, 30, 90, 365];
const DEFAULT_PAID_PERIOD_DAY_COUNT = 30;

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
      <HistoryNotice />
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
  // As tall as the open card's bar and legend, so that the chips do not move between filters.
  period: { minHeight: 32 },
});
