import { radii, spacing } from '@eixo/design-tokens';
import { type CalendarDate, type FinanceEntry, getHistoryDate, isOpenEntry } from '@eixo/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/shared/i18n';
import { useToday } from '@/shared/session';
import { defineStyles } from '@/shared/theme';
import { Divider, Inline, memoizeRow, Text, TextButton } from '@/shared/ui';

import { EntryRow } from './EntryRow';

/** `overdue`, `today`, or the `YYYY-MM` in which the entry is due or was closed. */
export function getEntryGroup(entry: FinanceEntry, today: CalendarDate): string {
  if (!isOpenEntry(entry)) return getHistoryDate(entry).slice(0, 7);
  if (entry.dueDate > today) return entry.dueDate.slice(0, 7);
  return entry.dueDate === today ? 'today' : 'overdue';
}

interface GroupedEntryRowProps {
  entry: FinanceEntry;
  isFirst: boolean;
  isLast: boolean;
}

/** One slice of a group's card, so that the list can virtualize a group of any length. */
export const GroupedEntryRow = memoizeRow(function GroupedEntryRow({
  entry,
  isFirst,
  isLast,
}: GroupedEntryRowProps) {
  const styles = useStyles();
  return (
    <>
      {isFirst && <GroupHeading entry={entry} />}
      <View style={[styles.slice, isFirst && styles.firstSlice, isLast && styles.lastSlice]}>
        {!isFirst && <Divider />}
        <EntryRow entry={entry} />
      </View>
    </>
  );
});

function GroupHeading({ entry }: { entry: FinanceEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const styles = useStyles();
  const group = getEntryGroup(entry, useToday());
  return (
    <Inline style={styles.heading}>
      <Text role="heading" variant="caption" color="muted" fill style={styles.headingText}>
        {group === 'overdue' || group === 'today'
          ? t(`finance.list.groups.${group}`)
          : `${formatMonth(`${group}-01`)} ${group.slice(0, 4)}`}
      </Text>
      {group === 'overdue' && entry.kind === 'receivable' && (
        <TextButton label={t('finance.list.collect')} onPress={() => router.push('/finance/collection')} />
      )}
    </Inline>
  );
}

const useStyles = defineStyles((palette) => ({
  heading: { paddingBottom: spacing.md },
  headingText: { textTransform: 'uppercase' },
  slice: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  firstSlice: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastSlice: {
    marginBottom: spacing.md,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
