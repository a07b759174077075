import { randomUUID } from 'node:crypto';

import type { Load, TaxDocument, Trip } from '@eixo/domain';

import { adminFirestore } from '../../dev/admin';
import { type GatewayReply, setGatewayReply } from '../fakes/gatewayReplies';
import type { TestCompany } from './testCompany';

export const CANCELLATION_REASON = 'O cliente desistiu do frete';

export function setFiscalReply(company: TestCompany, reply: GatewayReply<'fiscal'>): Promise<void> {
  return setGatewayReply(adminFirestore, company.id, 'fiscal', reply);
}

/** A load that meets the issuance rules, with its customer and a charge of R$ 3,070.00. */
export async function addIssuableLoad(company: TestCompany, overrides: Partial<Load> = {}): Promise<Load> {
  const customer = await company.add('customers');
  const load = await company.add('loads', { customerId: customer.id, ...overrides });
  await company.add('loadCharges', { id: load.id, amountCents: 307_000 });
  return load;
}

/** A trip that can get a manifest: an aggregate hauls one load for R$ 5,432.10. */
export async function addManifestableTrip(
  company: TestCompany,
  status: Trip['status'] = 'planned',
): Promise<{ trip: Trip; load: Load }> {
  const vehicle = await company.add('vehicles');
  const aggregate = await company.add('aggregates');
  const summary = { id: randomUUID(), number: 318, plate: vehicle.plate, status };
  const load = await addIssuableLoad(company, {
    trip: summary,
    status: status === 'planned' ? 'checked' : 'inTransit',
  });
  const trip = await company.add('trips', {
    ...summary,
    vehicleId: vehicle.id,
    vehiclePlate: vehicle.plate,
    aggregateId: aggregate.id,
    aggregateName: aggregate.name,
    agreedFreightCents: 543_210,
    loadIds: [load.id],
  });
  return { trip, load };
}

export function buildIssueRequest(kind: TaxDocument['kind'], { id }: Load | Trip) {
  return { kind, subjectId: id, documentId: randomUUID() };
}
