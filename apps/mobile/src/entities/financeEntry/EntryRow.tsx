import { spacing } from '@eixo/design-tokens';
import {
  type FinanceEntry,
  getBusinessDate,
  getHistoryDate,
  getOpenBalanceCents,
  isOpenEntry,
} from '@eixo/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatter } from '@/shared/i18n';
import { useCompany, useToday } from '@/shared/session';
import { Badge, memoizeRow, ProgressBar, Text, Touchable } from '@/shared/ui';

import { CaptionLine, PartyLine } from './EntryLines';
import { describeEntry, getEntryDueBadge, getEntryStatusBadge } from './status';

/** The open balance, what was paid, or the amount that was cancelled or written off. */
export function getEntryDisplayCents(entry: FinanceEntry): number {
  if (isOpenEntry(entry)) return getOpenBalanceCents(entry);
  return entry.paidCents > 0 ? entry.paidCents : entry.amountCents + entry.writtenOffCents;
}

function useEntrySubtitle(entry: FinanceEntry): string {
  const { t } = useTranslation();
  const { formatAmount, formatDayAndMonth } = useFormatter();
  const { timeZone } = useCompany();

  function describeProgress(): string {
    if (entry.status === 'partial') {
      return t('finance.row.paidOf', {
        paid: formatAmount(entry.paidCents),
        amount: formatAmount(entry.amountCents),
      });
    }
    if (entry.status === 'open' && entry.reminderAt) {
      const date = formatDayAndMonth(getBusinessDate(entry.reminderAt, timeZone));
      return t('finance.row.reminded', { date });
    }
    return describeEntry(entry, t);
  }
  return [entry.reference, describeProgress()].filter(Boolean).join(' · ');
}

/** A row for a `RowGroup`. It opens the entry. */
export const EntryRow = memoizeRow(function EntryRow({ entry }: { entry: FinanceEntry }) {
  const { t } = useTranslation();
  const { formatDayAndMonth } = useFormatter();
  const subtitle = useEntrySubtitle(entry);
  const dueBadge = getEntryDueBadge(entry, useToday(), t);

  return (
    <Touchable onPress={() => router.push(`/finance/${entry.id}`)} style={styles.row}>
      <PartyLine
        partyName={entry.partyName}
        cents={getEntryDisplayCents(entry)}
        amountColor={entry.status === 'cancelled' ? 'muted' : 'text'}
      />
      <CaptionLine caption={subtitle}>
        {!dueBadge && (
          <Text variant="caption" color="muted">
            {isOpenEntry(entry)
              ? t('finance.row.dueOn', { date: formatDayAndMonth(entry.dueDate) })
              : formatDayAndMonth(getHistoryDate(entry))}
          </Text>
        )}
        {entry.status !== 'open' && <Badge {...getEntryStatusBadge(entry, t)} />}
        {dueBadge && <Badge {...dueBadge} />}
      </CaptionLine>
      {entry.status === 'partial' && (
        <ProgressBar progress={entry.paidCents / entry.amountCents} tone="success" />
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md, gap: 6 } });
