import {
  type CalendarDate,
  canRead,
  canWrite,
  type Customer,
  type Load,
  normalizeSearchText,
  type Quote,
  type Role,
  type Trip,
  type Vehicle,
} from '@eixo/domain';

import { listCustomers } from '@/entities/customer/queries';
import { listLoads } from '@/entities/load/queries';
import { listQuotes } from '@/entities/quote/queries';
import { listTrips } from '@/entities/trip/queries';
import { listVehicles } from '@/entities/vehicle/queries';
import { defineQuery } from '@/shared/database';

const RESULTS_PER_COLLECTION = 8;

export interface SearchResults {
  customers: Customer[];
  vehicles: Vehicle[];
  loads: Load[];
  trips: Trip[];
  quotes: Quote[];
}

/** The newest matches in each collection that `role` has screens for. */
export const searchRecords = defineQuery(
  'searchRecords',
  ['customers', 'vehicles', 'loads', 'trips', 'quotes'],
  async (
    cache,
    { role, search, today }: { role: Role; search: string; today: CalendarDate },
  ): Promise<SearchResults | null> => {
    if (normalizeSearchText(search) === '') return null;
    const params = { search, limit: RESULTS_PER_COLLECTION };
    return {
      customers: canWrite(role, 'customers') ? await listCustomers.run(cache, params) : [],
      vehicles: canRead(role, 'vehicles') ? await listVehicles.run(cache, params) : [],
      loads: canRead(role, 'loads') ? await listLoads.run(cache, params) : [],
      trips: canRead(role, 'trips') ? await listTrips.run(cache, params) : [],
      quotes: canRead(role, 'quotes') ? await listQuotes.run(cache, { ...params, filter: 'all', today }) : [],
    };
  },
);
