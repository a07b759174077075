import type { ServiceRecord } from '@eixo/domain';

import type { SyncState } from '@/shared/outbox';
import { type PagedQueryState, usePagedQuery } from '@/shared/session';
import { useOutboxItems } from '@/shared/session/useOutbox';

import { listServices, type ServiceFilter } from './queries';

export interface ServiceItem {
  id: string;
  service: ServiceRecord;
  syncState: SyncState;
}

/** A vehicle's services: those that are only on this phone, then the synced ones, each latest first. */
export function useServiceItems(vehicleId: string, filter: ServiceFilter): PagedQueryState<ServiceItem> {
  const { data: services, ...state } = usePagedQuery(listServices, { vehicleId, filter });
  const unsentItems = useOutboxItems('serviceRecords')
    .filter(
      ({ id, record }) => record.vehicleId === vehicleId && !services?.some((service) => service.id === id),
    )
    .filter(({ record }) => filter === 'all' || (filter === 'fuel') === (record.type === 'refuelling'))
    .map(({ id, record, status }): ServiceItem => ({ id, service: record, syncState: status }))
    .reverse();
  return {
    ...state,
    data: services && [
      ...unsentItems,
      ...services.map((service): ServiceItem => ({ id: service.id, service, syncState: 'synced' })),
    ],
  };
}
