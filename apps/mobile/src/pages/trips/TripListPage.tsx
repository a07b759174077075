import { TRIP_STATUSES } from '@eixo/domain';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { countOpenTrips, listTripCards, TripCard } from '@/entities/trip';
import { useRouteFilter } from '@/shared/navigation';
import { useLocalQuery, usePagedQuery, useToday } from '@/shared/session';
import { FilterChips, IconButton } from '@/shared/ui';
import { ListScreen } from '@/widgets/screen';

const FILTERS = ['all', ...TRIP_STATUSES] as const;

export function TripListPage(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useRouteFilter('filter', FILTERS);
  const status = filter === 'all' ? undefined : filter;
  const trips = usePagedQuery(listTripCards, { search, status, today: useToday() });
  const counts = useLocalQuery(countOpenTrips, undefined).data;

  return (
    <ListScreen
      isTab
      title={t('trips.list.title')}
      headerActions={
        <IconButton
          icon="people-outline"
          label={t('trips.drivers.title')}
          onPress={() => router.push('/drivers')}
        />
      }
      items={trips}
      renderItem={(item) => <TripCard item={item} />}
      search={{ value: search, onChange: setSearch, placeholder: t('trips.list.searchPlaceholder') }}
      add={{ label: t('trips.new'), onPress: () => router.push('/trips/new') }}
      empty={{
        icon: 'navigate-outline',
        title: t(status ? 'trips.list.filterEmptyTitle' : 'trips.list.emptyTitle'),
        hint: t(status ? 'trips.list.filterEmptyHint' : 'trips.list.emptyHint'),
      }}
    >
      <FilterChips
        choices={FILTERS.map((value) =>
          value === 'all'
            ? { value, label: t('common.all') }
            : { value, label: t(`trips.statuses.${value}`), count: counts?.[value] },
        )}
        value={filter}
        onChange={setFilter}
      />
    </ListScreen>
  );
}
