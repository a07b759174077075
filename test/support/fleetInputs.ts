import { randomUUID } from 'node:crypto';

import type { LogServiceRequest, VehicleInput } from '@eixo/domain';

import { getRelativeDate } from '../../dev/seed/recordBuilders';

export function buildVehicleInput(overrides: Partial<VehicleInput> = {}): VehicleInput {
  return {
    plate: 'ABC1234',
    model: 'Scania P 320',
    odometerKm: 50_000,
    owned: true,
    kind: 'truck',
    bodyType: 'closed',
    capacityKg: null,
    tareKg: null,
    axleCount: null,
    licenseState: '',
    ...overrides,
  };
}

export function buildServiceRequest(overrides: Partial<LogServiceRequest> = {}): LogServiceRequest {
  return {
    id: randomUUID(),
    vehicleId: 'vehicle',
    type: 'oilChange',
    date: getRelativeDate(),
    odometerKm: 60_500,
    costCents: 150_000,
    litres: null,
    supplierName: 'Diesel Center',
    isPaid: false,
    dueDate: null,
    note: '',
    photoPaths: [],
    ...overrides,
  };
}
