import type { MaintenancePlan, ServiceRecord, Vehicle } from '@eixo/domain';

import type { TableDefinition } from '../tableDefinition';

export const vehicles: TableDefinition<Vehicle> = {
  columns: { archived: (vehicle) => Number(vehicle.archived), plate: (vehicle) => vehicle.plate },
  indexes: ['archived, plate'],
  getSearchTerms: (vehicle) => [vehicle.plate, vehicle.plateKey, vehicle.model],
};

export const maintenancePlans: TableDefinition<MaintenancePlan> = {
  columns: { vehicle_id: (plan) => plan.vehicleId },
  indexes: ['vehicle_id'],
};

export const serviceRecords: TableDefinition<ServiceRecord> = {
  columns: { vehicle_id: (service) => service.vehicleId, service_date: (service) => service.date },
  indexes: ['vehicle_id, service_date'],
  openFilters: [],
};
