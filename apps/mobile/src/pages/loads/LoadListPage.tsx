import { canRead, canWrite } from '@eixo/domain';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { countOpenLoads, listLoads, LOAD_FILTERS, LoadCard, type LoadFilter } from '@/entities/load';
import { useRouteFilter } from '@/shared/navigation';
import { useCurrentUser, useLocalQuery, usePagedQuery } from '@/shared/session';
import { FilterChips, IconButton } from '@/shared/ui';
import { ListScreen } from '@/widgets/screen';

export function LoadListPage(): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useRouteFilter('filter', LOAD_FILTERS);
  const loads = usePagedQuery(listLoads, { filter, search });
  const counts = useLocalQuery(countOpenLoads, undefined).data;
  const canEdit = canWrite(role, 'loads');

  function getFilterLabel(value: LoadFilter): string {
    if (value === 'all') return t('loads.list.all');
    return value === 'unbilled' ? t('loads.billing.unbilled') : t(`loads.statuses.${value}`);
  }

  const choices = LOAD_FILTERS.filter((value) => value !== 'unbilled' || canRead(role, 'loadCharges')).map(
    (value) => ({
      value,
      label: getFilterLabel(value),
      count: counts?.[value],
    }),
  );

  return (
    <ListScreen
      title={t('loads.list.title')}
      items={loads}
      renderItem={(load) => <LoadCard load={load} />}
      search={{ value: search, onChange: setSearch, placeholder: t('loads.list.searchPlaceholder') }}
      add={canEdit && { label: t('loads.new'), onPress: () => router.push('/loads/new') }}
      headerActions={
        canEdit && (
          <IconButton
            icon="document-attach-outline"
            label={t('loads.actions.importInvoices')}
            onPress={() => router.push('/invoices/import')}
          />
        )
      }
      empty={{
        icon: 'cube-outline',
        title: t(filter === 'all' ? 'loads.list.emptyTitle' : 'loads.list.emptyFilterTitle'),
        hint: t(filter === 'all' ? 'loads.list.emptyHint' : 'loads.list.emptyFilterHint'),
      }}
    >
      <FilterChips choices={choices} value={filter} onChange={setFilter} />
    </ListScreen>
  );
}
