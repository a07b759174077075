import type { MaintenancePlan, ServiceRecord, Vehicle } from '@eixo/domain';

import type { TableDefinition } from '../tableDefinition';

export const vehicles: TableDefinition<Vehicle> = {
  columns: {
    archived: (vehicle) => Number(vehicle.archived),
    plate: (vehicle) => vehicle.plate,
    odometer_km: (vehicle) => vehicle.odometerKm,
  },
  indexes: ['archived, plate', 'plate, id'],
  getSearchTerms: (vehicle) => [vehicle.plate, vehicle.plateKey, vehicle.model],
};

export const maintenancePlans: TableDefinition<MaintenancePlan> = {
  columns: { vehicle_id: (plan) => plan.vehicleId },
  indexes: ['vehicle_id'],
};

export const serviceRecords: TableDefinition<ServiceRecord> = {
  columns: {
    vehicle_id: (service) => service.vehicleId,
    service_date: (service) => service.date,
    odometer_km: (service) => service.odometerKm,
    type: (service) => service.type,
    cost_cents: (service) => service.costCents,
    voided: (service) => Number(service.voidedAt !== null),
  },
  indexes: ['vehicle_id, service_date, odometer_km, type, voided, cost_cents'],
  openFilters: [],
};
