import type { Tone } from '@eixo/design-tokens';
import { type CalendarDate, countDaysBetween, type FinanceEntry, isOpenEntry } from '@eixo/domain';
import type { TFunction } from 'i18next';

import type { BadgeProps } from '@/shared/ui';

/** An entry that was closed by a write-off alone is stored as `paid`, although nothing was paid. */
export type EntryDisplayStatus = FinanceEntry['status'] | 'writtenOff';

const STATUS_TONES: Record<EntryDisplayStatus, Tone> = {
  open: 'neutral',
  partial: 'info',
  paid: 'success',
  writtenOff: 'neutral',
  cancelled: 'neutral',
};

export function getEntryDisplayStatus(entry: FinanceEntry): EntryDisplayStatus {
  return entry.status === 'paid' && entry.paidCents === 0 && entry.writtenOffCents > 0
    ? 'writtenOff'
    : entry.status;
}

export function getEntryStatusBadge(entry: FinanceEntry, t: TFunction): BadgeProps {
  const status = getEntryDisplayStatus(entry);
  return { label: t(`finance.statuses.${status}`), tone: STATUS_TONES[status] };
}

/** `null` for an entry that is closed or due after `today`. */
export function getEntryDueBadge(entry: FinanceEntry, today: CalendarDate, t: TFunction): BadgeProps | null {
  if (!isOpenEntry(entry) || entry.dueDate > today) return null;
  return entry.dueDate === today
    ? { label: t('finance.row.dueToday'), tone: 'warning' }
    : { label: t('finance.row.daysLate', { count: countDaysBetween(entry.dueDate, today) }), tone: 'danger' };
}

/** A trip's advance and balance share a category, so they are named by their source. */
export function describeEntry({ description, source, category }: FinanceEntry, t: TFunction): string {
  if (description) return description;
  return source === 'advance' || source === 'settlement'
    ? t(`finance.sources.${source}`)
    : t(`finance.categories.${category}`);
}
