import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OutboxNotice } from '@/entities/outbox';
import {
  countVehicles,
  FLEET_FILTERS,
  type FleetFilter,
  listDuePlans,
  listFleet,
  VehicleCard,
} from '@/entities/vehicle';
import { useRouteFilter } from '@/shared/navigation';
import { useLocalQuery, usePagedQuery, useToday } from '@/shared/session';
import { type EmptyStateProps, FilterChips } from '@/shared/ui';
import { ListScreen } from '@/widgets/screen';

const EMPTY_STATES: Record<FleetFilter, Omit<EmptyStateProps, 'title' | 'hint'>> = {
  all: { icon: 'truck-outline' },
  due: { icon: 'checkmark-circle-outline', tone: 'success', action: false },
  archived: { icon: 'archive-outline', action: false },
};

export function FleetPage(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [search, setSearch] = useState('');
  const [selectedFilter, setFilter] = useRouteFilter('filter', FLEET_FILTERS);
  const hasVehicles = useLocalQuery(countVehicles, undefined).data !== 0;
  const filter = hasVehicles ? selectedFilter : 'all';
  const items = usePagedQuery(listFleet, { filter, search, today });
  const duePlanCount = useLocalQuery(listDuePlans, { today }).data?.length;

  return (
    <ListScreen
      isTab
      title={t('common.tabs.fleet')}
      items={items}
      renderItem={(item) => <VehicleCard item={item} />}
      search={
        hasVehicles
          ? { value: search, onChange: setSearch, placeholder: t('fleet.list.searchPlaceholder') }
          : undefined
      }
      add={{ label: t('fleet.vehicle.add'), onPress: () => router.push('/vehicles/new') }}
      empty={{
        ...EMPTY_STATES[filter],
        title: t(`fleet.list.empty.${filter}.title`),
        hint: t(`fleet.list.empty.${filter}.hint`),
      }}
    >
      {hasVehicles && (
        <FilterChips
          choices={FLEET_FILTERS.map((value) => ({
            value,
            label: t(`fleet.list.filters.${value}`),
            count: value === 'due' ? duePlanCount : undefined,
          }))}
          value={filter}
          onChange={setFilter}
        />
      )}
      <OutboxNotice />
    </ListScreen>
  );
}
