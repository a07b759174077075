import { ENTRY_KINDS } from '@eixo/domain';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ENTRY_FILTERS,
  type EntryFilter,
  getEntryGroup,
  getFinanceSummary,
  GroupedEntryRow,
  listEntries,
} from '@/entities/financeEntry';
import { useRouteFilter } from '@/shared/navigation';
import { useLocalQuery, usePagedQuery, useToday } from '@/shared/session';
import { FilterChips, IconButton, type IconName, SegmentedControl } from '@/shared/ui';
import { OpenBalanceCard, PaidTotalCard, UnsettledTrips } from '@/widgets/finance';
import { ListScreen } from '@/widgets/screen';

const EMPTY_ICONS: Record<EntryFilter, IconName> = {
  open: 'wallet-outline',
  due: 'checkmark-done-outline',
  overdue: 'checkmark-done-outline',
  paid: 'receipt-outline',
  cancelled: 'close-circle-outline',
};

export function FinancePage(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [search, setSearch] = useState('');
  const [kind, setKind] = useRouteFilter('kind', ENTRY_KINDS);
  const [filter, setFilter] = useRouteFilter('filter', ENTRY_FILTERS);
  const entries = usePagedQuery(listEntries, { kind, filter, search, today });
  const summary = useLocalQuery(getFinanceSummary, { kind, today }).data;
  const counts: Partial<Record<EntryFilter, number>> | undefined = summary && {
    open: summary.overdue.count + summary.dueToday.count + summary.later.count,
    due: summary.overdue.count + summary.dueToday.count,
    overdue: summary.overdue.count,
  };

  const getGroupAt = (index: number): string | undefined => {
    const entry = entries.data?.[index];
    return entry && getEntryGroup(entry, today);
  };

  return (
    <ListScreen
      isTab
      title={t('common.tabs.finance')}
      headerActions={
        <IconButton
          icon="bar-chart-outline"
          label={t('finance.list.reports')}
          onPress={() => router.push('/reports')}
        />
      }
      items={entries}
      hasItemGap={false}
      renderItem={(entry, index) => (
        <GroupedEntryRow
          entry={entry}
          isFirst={getGroupAt(index - 1) !== getGroupAt(index)}
          isLast={getGroupAt(index + 1) !== getGroupAt(index)}
        />
      )}
      search={{ value: search, onChange: setSearch, placeholder: t('finance.list.searchPlaceholder') }}
      add={{ label: t('finance.form.new'), onPress: () => router.push(`/finance/new?kind=${kind}`) }}
      empty={{
        icon: EMPTY_ICONS[filter],
        title: t(`finance.list.empty.${filter}.title`),
        hint:
          filter === 'open' ? t(`finance.list.empty.open.${kind}`) : t(`finance.list.empty.${filter}.hint`),
      }}
    >
      <SegmentedControl
        choices={ENTRY_KINDS.map((value) => ({ value, label: t(`finance.kinds.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      {search === '' &&
        (filter === 'paid' ? (
          <PaidTotalCard kind={kind} />
        ) : (
          summary && <OpenBalanceCard summary={summary} />
        ))}
      <FilterChips
        // Only a link from Home selects `due`.
        choices={ENTRY_FILTERS.filter((value) => value !== 'due' || filter === 'due').map((value) => ({
          value,
          label: t(`finance.filters.${value}`),
          count: counts?.[value],
        }))}
        value={filter}
        onChange={setFilter}
      />
      {kind === 'payable' && filter === 'open' && search === '' && <UnsettledTrips />}
    </ListScreen>
  );
}
