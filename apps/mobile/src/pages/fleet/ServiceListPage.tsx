import type { Vehicle } from '@eixo/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openServiceForm, SERVICE_FILTERS, ServiceRow, useServiceItems } from '@/entities/service';
import { useRouteFilter } from '@/shared/navigation';
import { useRecord } from '@/shared/session';
import { FilterChips, RowGroup } from '@/shared/ui';
import { ListScreen, RecordScreen } from '@/widgets/screen';

export function ServiceListPage(): ReactNode {
  const { t } = useTranslation();
  const { vehicleId = null } = useLocalSearchParams<{ vehicleId?: string }>();
  return (
    <RecordScreen title={t('fleet.service.history')} query={useRecord('vehicles', vehicleId)}>
      {(vehicle) => <ServiceList vehicle={vehicle} />}
    </RecordScreen>
  );
}

function ServiceList({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useRouteFilter('filter', SERVICE_FILTERS);
  return (
    <ListScreen
      title={t('fleet.service.listTitle', { plate: vehicle.plate })}
      items={useServiceItems(vehicle.id, filter)}
      renderItem={(item) => (
        <RowGroup>
          <ServiceRow item={item} />
        </RowGroup>
      )}
      add={
        !vehicle.archived && {
          label: t('fleet.service.log'),
          onPress: () => openServiceForm(vehicle.id, filter === 'fuel' ? 'refuelling' : undefined),
        }
      }
      empty={{
        icon: 'construct-outline',
        title: t('fleet.service.emptyTitle'),
        hint: t('fleet.service.emptyHint'),
      }}
    >
      <FilterChips
        choices={SERVICE_FILTERS.map((value) => ({ value, label: t(`fleet.service.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
    </ListScreen>
  );
}
