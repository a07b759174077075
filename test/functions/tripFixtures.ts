import type { Load, Trip, User } from '@eixo/domain';

import { callFunctionAs } from '../support/callFunctionAs';
import type { TestCompany } from '../support/testCompany';

export const OK_CHECK: Load['check'] = {
  conferenceId: 'conference',
  checkedAt: '2027-01-11T12:00:00.000Z',
  result: 'ok',
  volumesCounted: 10,
  acceptance: null,
};

export function runCommand(user: User, trip: Trip, action: string, fields: object = {}) {
  return callFunctionAs(user, 'runTripCommand', { action, tripId: trip.id, ...fields });
}

/** A planned trip with a vehicle of its own and two stops, 500 km apart. */
export async function addRoutedTrip(company: TestCompany, fields: Partial<Trip> = {}): Promise<Trip> {
  const vehicle = await company.add('vehicles');
  return company.add('trips', { vehicleId: vehicle.id, vehiclePlate: vehicle.plate, ...fields });
}

/** A routed trip with an aggregate, R$ 5,000 of freight and an advance of R$ 2,000. */
export async function addAggregateTrip(company: TestCompany, fields: Partial<Trip> = {}): Promise<Trip> {
  const { id: aggregateId, name: aggregateName } = await company.add('aggregates');
  return addRoutedTrip(company, {
    aggregateId,
    aggregateName,
    agreedFreightCents: 500_000,
    advanceCents: 200_000,
    ...fields,
  });
}

export async function addCheckedLoad(
  company: TestCompany,
  trip: Trip,
  fields: Partial<Load> = {},
): Promise<Load> {
  const load = await company.add('loads', { status: 'checked', check: OK_CHECK, ...fields });
  await runCommand(company.manager, trip, 'addLoads', { loadIds: [load.id] });
  return load;
}
