import { type Role, SYSTEM_USER_ID, type User } from '@eixo/domain';

import { CompanyBuilder } from './CompanyBuilder';
import { addHistory } from './history';
import { addOpenWork, type Examples } from './openWork';
import { addRegistry } from './registry';
import type { RecordSet } from './writeRecords';

export interface CompanyOptions {
  companyId: string;
  seed: number;
  dayCount: number;
  /** A trip with its loads, documents and payments adds about 16 records. */
  tripsPerDay: number;
  /** At least 6. */
  truckCount: number;
  customerCount: number;
  emailDomain: string;
}

export interface GeneratedCompany {
  id: string;
  users: Record<Role, User>;
  examples: Examples;
  records: RecordSet;
}

export function generateCompany(options: CompanyOptions): GeneratedCompany {
  const { companyId } = options;
  const builder = new CompanyBuilder(companyId, options.seed);
  const registry = addRegistry(builder, -options.dayCount, options);
  addHistory(builder, registry, options);
  const examples = addOpenWork(builder, registry);

  const metadata = { companyId, createdAt: builder.getInstant(0), updatedBy: SYSTEM_USER_ID };
  const { quotes, loads, trips } = builder.lastNumbers;
  const counters = Object.entries({ quotes, loads, trips, transport_production_1: loads }).map(
    ([sequence, lastNumber]) => ({ ...metadata, id: `${companyId}_${sequence}`, lastNumber }),
  );
  const plateReservations = registry.crews.map(({ vehicle }) => ({
    ...metadata,
    id: `${companyId}_${vehicle.plateKey}`,
    vehicleId: vehicle.id,
  }));
  return {
    id: companyId,
    users: registry.users,
    examples,
    records: { ...builder.records, counters, plateReservations },
  };
}
