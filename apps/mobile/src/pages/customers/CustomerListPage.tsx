import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerCard, listCustomers } from '@/entities/customer';
import { useRouteFilter } from '@/shared/navigation';
import { usePagedQuery } from '@/shared/session';
import { FilterChips } from '@/shared/ui';
import { ListScreen } from '@/widgets/screen';

const FILTERS = ['active', 'archived'] as const;

export function CustomerListPage(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useRouteFilter('filter', FILTERS);
  const archived = filter === 'archived';
  const customers = usePagedQuery(listCustomers, { search, archived });

  return (
    <ListScreen
      title={t('customers.list.title')}
      items={customers}
      renderItem={(customer) => <CustomerCard customer={customer} />}
      search={{ value: search, onChange: setSearch, placeholder: t('customers.list.searchPlaceholder') }}
      add={!archived && { label: t('customers.new'), onPress: () => router.push('/customers/new') }}
      empty={
        archived
          ? {
              icon: 'archive-outline',
              title: t('customers.list.archivedTitle'),
              hint: t('customers.list.archivedHint'),
            }
          : {
              icon: 'business-outline',
              title: t('customers.list.emptyTitle'),
              hint: t('customers.list.emptyHint'),
            }
      }
    >
      <FilterChips
        choices={FILTERS.map((value) => ({ value, label: t(`common.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
    </ListScreen>
  );
}
