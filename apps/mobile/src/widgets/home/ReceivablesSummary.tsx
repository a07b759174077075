import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFinanceSummary } from '@/entities/financeEntry';
import { useFormatter } from '@/shared/i18n';
import { useLocalQuery, useToday } from '@/shared/session';
import {
  type ColorName,
  Column,
  Divider,
  Icon,
  Inline,
  SummaryCard,
  Text,
  useHasLargeText,
  ValueRow,
} from '@/shared/ui';

export function ReceivablesSummary(): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const hasLargeText = useHasLargeText();
  const today = useToday();
  const receivables = useLocalQuery(getFinanceSummary, { kind: 'receivable', today }).data;
  const payables = useLocalQuery(getFinanceSummary, { kind: 'payable', today }).data;
  const formatTotal = (cents: number | undefined): string => (cents === undefined ? '–' : formatMoney(cents));

  const figures: { label: string; cents: number | undefined; color?: ColorName }[] = [
    {
      label: t('home.summary.overdue'),
      cents: receivables?.overdue.cents,
      color: receivables?.overdue.cents ? 'danger' : 'text',
    },
    { label: t('home.summary.dueToday'), cents: receivables?.dueToday.cents },
    { label: t('home.summary.toPay'), cents: payables && payables.overdue.cents + payables.dueToday.cents },
  ];

  return (
    <SummaryCard onPress={() => router.navigate('/finance?kind=receivable&filter=due')}>
      <Column gap="none">
        <Inline>
          <Text variant="caption" color="muted" fill>
            {t('home.summary.title', {
              entryCount: receivables ? receivables.overdue.count + receivables.dueToday.count : '–',
            })}
          </Text>
          <Icon name="chevron-forward" size={18} />
        </Inline>
        <Text variant="display" fitsWidth>
          {formatTotal(receivables && receivables.overdue.cents + receivables.dueToday.cents)}
        </Text>
      </Column>
      <Divider />
      {hasLargeText ? (
        figures.map(({ label, cents, color }) => (
          <ValueRow key={label} label={label} value={formatTotal(cents)} color={color} />
        ))
      ) : (
        <Inline wrap justify="space-between">
          {figures.map(({ label, cents, color }) => (
            <Column key={label} gap="none">
              <Text variant="caption" color="muted">
                {label}
              </Text>
              <Text variant="detail" weight="semibold" color={color} style={{ letterSpacing: -0.4 }}>
                {formatTotal(cents)}
              </Text>
            </Column>
          ))}
        </Inline>
      )}
    </SummaryCard>
  );
}
