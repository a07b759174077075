import {
  allocateTransfer,
  type FinanceEntry,
  getOpenBalanceCents,
  MAX_ENTRIES_PER_REQUEST,
  type PaymentInput,
} from '@eixo/domain';
import { memo, type ReactNode, useCallback } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { describeEntry } from '@/entities/financeEntry';
import { useFormatter } from '@/shared/i18n';
import { Icon, Notice, Row, RowGroup, Section, Text, Touchable } from '@/shared/ui';

interface TransferEntriesProps {
  control: Control<PaymentInput>;
  entries: FinanceEntry[];
  /** In the order of `entries`. */
  selectedEntries: FinanceEntry[];
  onSelect(entries: FinanceEntry[]): void;
}

/** A party's open entries, each with what the typed amount leaves open of it. */
export function TransferEntries({
  control,
  entries,
  selectedEntries,
  onSelect,
}: TransferEntriesProps): ReactNode {
  const { t } = useTranslation();
  const shares = allocateTransfer(selectedEntries, useWatch({ control, name: 'amountCents' }) || 0);
  const sharesById = new Map(selectedEntries.map(({ id }, index) => [id, shares[index]]));
  const toggleEntry = useCallback(
    (entryId: string): void => {
      const selectedIds = new Set(selectedEntries.map(({ id }) => id));
      onSelect(entries.filter(({ id }) => selectedIds.has(id) !== (id === entryId)));
    },
    [entries, selectedEntries, onSelect],
  );

  return (
    <Section
      title={t('finance.transfer.entries')}
      action={
        selectedEntries.length < entries.length
          ? { label: t('finance.transfer.selectAll'), onPress: () => onSelect(entries) }
          : { label: t('common.actions.clear'), onPress: () => onSelect([]) }
      }
    >
      <RowGroup>
        {entries.map((entry) => (
          <SelectableEntry
            key={entry.id}
            entry={entry}
            shareCents={sharesById.get(entry.id)}
            onToggle={toggleEntry}
          />
        ))}
      </RowGroup>
      {entries.length === MAX_ENTRIES_PER_REQUEST && (
        <Notice tone="info" message={t('finance.oldestEntriesOnly', { limit: MAX_ENTRIES_PER_REQUEST })} />
      )}
    </Section>
  );
}

interface SelectableEntryProps {
  entry: FinanceEntry;
  /** The part of the transfer that the entry gets. `undefined` while it is not selected. */
  shareCents: number | undefined;
  onToggle(entryId: string): void;
}

/** Memoized, so that typing an amount renders only the rows whose share changes. */
const SelectableEntry = memo(function SelectableEntry({ entry, shareCents, onToggle }: SelectableEntryProps) {
  const { t } = useTranslation();
  const { formatMoney, formatDayAndMonth } = useFormatter();
  const isSelected = shareCents !== undefined;
  const balanceCents = getOpenBalanceCents(entry);
  const details = [
    t('finance.row.dueOn', { date: formatDayAndMonth(entry.dueDate) }),
    isSelected &&
      shareCents < balanceCents &&
      t('finance.transfer.remainder', { amount: formatMoney(balanceCents - shareCents) }),
  ];
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={() => onToggle(entry.id)}>
      <Row
        leading={
          <Icon
            name={isSelected ? 'checkbox' : 'square-outline'}
            size={24}
            color={isSelected ? 'primary' : 'muted'}
          />
        }
        title={[entry.reference, describeEntry(entry, t)].filter(Boolean).join(' · ')}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={
          <Text variant="detail" weight="semibold" tabular>
            {formatMoney(balanceCents)}
          </Text>
        }
      />
    </Touchable>
  );
});
