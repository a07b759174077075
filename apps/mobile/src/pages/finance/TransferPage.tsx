import {
  allocateTransfer,
  createPaymentInputSchema,
  DomainError,
  ENTRY_KINDS,
  type FinanceEntry,
  getOpenBalanceCents,
  isOverdue,
  MAX_ENTRIES_PER_REQUEST,
  sumOpenBalanceCents,
  type TransferRequest,
} from '@eixo/domain';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { describeEntry, listOpenPartyEntries, useSuggestedCents } from '@/entities/financeEntry';
import { PaymentFields, useOverpaymentGuard } from '@/features/payments';
import { useFeedback } from '@/shared/feedback';
import { leaveSavedForm, useSubmit, useZodForm } from '@/shared/form';
import { useFormatter } from '@/shared/i18n';
import { useRouteFilter } from '@/shared/navigation';
import { useNewId } from '@/shared/services';
import { useLocalQuery, useToday, useWorkspace } from '@/shared/session';
import { DetailHeader, Icon, Notice, Row, RowGroup, Section, Text, Touchable, ValueRow } from '@/shared/ui';
import { FormScreen, RecordScreen } from '@/widgets/screen';

/** Starts with the entry in the `entryId` parameter selected, or else with the overdue ones. */
export function TransferPage(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [kind] = useRouteFilter('kind', ENTRY_KINDS);
  const { partyKey = '', entryId } = useLocalSearchParams<{ partyKey?: string; entryId?: string }>();
  const entriesQuery = useLocalQuery(listOpenPartyEntries, { kind, partyKey });
  return (
    <RecordScreen title={t('finance.transfer.title')} query={entriesQuery}>
      {(entries) => (
        <TransferForm
          entries={entries}
          initialEntries={entries.filter((entry) =>
            entryId ? entry.id === entryId : isOverdue(entry, today),
          )}
        />
      )}
    </RecordScreen>
  );
}

function TransferForm({
  entries,
  initialEntries,
}: Record<'entries' | 'initialEntries', FinanceEntry[]>): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { showMessage } = useFeedback();
  const workspace = useWorkspace();
  const today = useToday();
  const transferId = useNewId();
  const guardOverpayment = useOverpaymentGuard();
  // Records and not ids, so that a retry repeats the request after sync has closed its entries.
  const [selectedEntries, setSelectedEntries] = useState(initialEntries);
  const selectedIds = selectedEntries.map(({ id }) => id);
  const selectedCents = sumOpenBalanceCents(selectedEntries);

  const form = useZodForm(createPaymentInputSchema(today), {
    amountCents: selectedCents,
    paymentDate: today,
    note: '',
  });
  useSuggestedCents(form, 'amountCents', selectedCents);
  const shares = allocateTransfer(
    selectedEntries,
    useWatch({ control: form.control, name: 'amountCents' }) || 0,
  );

  const submit = useSubmit(form, async (input) => {
    if (selectedIds.length === 0) throw new DomainError('finance.noEntrySelected');
    const isSaved = await guardOverpayment((allowsOverpayment) => {
      const request: TransferRequest = { ...input, transferId, entryIds: selectedIds, allowsOverpayment };
      return workspace.call('recordTransfer', request);
    });
    if (!isSaved) return;
    showMessage(t('finance.payment.saved', { amount: formatMoney(input.amountCents) }));
    leaveSavedForm(form);
  });

  const toggleEntry = (entryId: string): void =>
    setSelectedEntries(entries.filter(({ id }) => selectedIds.includes(id) !== (id === entryId)));

  return (
    <FormScreen
      title={t('finance.transfer.title')}
      form={form}
      submits={[{ label: t('finance.transfer.save'), action: submit }]}
      summary={
        <ValueRow
          label={t('finance.transfer.selected', { count: selectedIds.length })}
          value={formatMoney(selectedCents)}
        />
      }
    >
      <DetailHeader
        headline={entries[0]?.partyName ?? t('finance.list.empty.open.title')}
        subtitle={t('finance.transfer.hint')}
      />
      <PaymentFields control={form.control} />
      {entries.length > 0 && (
        <Section
          title={t('finance.transfer.entries')}
          action={
            selectedIds.length < entries.length
              ? { label: t('finance.transfer.selectAll'), onPress: () => setSelectedEntries(entries) }
              : { label: t('common.actions.clear'), onPress: () => setSelectedEntries([]) }
          }
        >
          <RowGroup>
            {entries.map((entry) => (
              <SelectableEntry
                key={entry.id}
                entry={entry}
                shareCents={shares[selectedIds.indexOf(entry.id)]}
                onToggle={() => toggleEntry(entry.id)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {entries.length === MAX_ENTRIES_PER_REQUEST && (
        <Notice tone="info" message={t('finance.oldestEntriesOnly', { limit: MAX_ENTRIES_PER_REQUEST })} />
      )}
    </FormScreen>
  );
}

interface SelectableEntryProps {
  entry: FinanceEntry;
  /** The part of the transfer that the entry gets. `undefined` while it is not selected. */
  shareCents: number | undefined;
  onToggle(): void;
}

function SelectableEntry({ entry, shareCents, onToggle }: SelectableEntryProps): ReactNode {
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
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onToggle}>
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
}
