import type { CalendarDate } from '@eixo/domain';

import { countOpenLoads } from '@/entities/load/queries';
import { countOpenQuotes } from '@/entities/quote/queries';
import { countOpenTrips } from '@/entities/trip/queries';
import { countVehicles, listDuePlans } from '@/entities/vehicle/queries';
import { defineQuery, sql } from '@/shared/database';

/** A collection that the role may not read is empty in the cache, so its count is 0. */
export const getHomeCounts = defineQuery(
  'getHomeCounts',
  ['quotes', 'trips', ...countOpenLoads.collections, ...listDuePlans.collections],
  async (cache, params: { today: CalendarDate }) => {
    const [quotes, trips, loads, duePlans, vehicleCount] = await Promise.all([
      countOpenQuotes.run(cache, params),
      countOpenTrips.run(cache),
      countOpenLoads.run(cache),
      listDuePlans.run(cache, params),
      countVehicles.run(cache),
    ]);
    return {
      openQuotes: quotes.open,
      plannedTrips: trips.planned ?? 0,
      tripsInTransit: trips.started ?? 0,
      awaitingCheck: loads.awaitingCheck ?? 0,
      loadsInTransit: loads.inTransit ?? 0,
      serviceDue: duePlans.length,
      vehicles: vehicleCount,
    };
  },
);

export const getSetupProgress = defineQuery(
  'getSetupProgress',
  ['companyRates', 'customers', 'vehicles', 'quotes', 'loads'],
  async (cache) => {
    const [rates] = await cache.listRecords('companyRates');
    const [counts] = await cache.selectRows<Record<'customer' | 'vehicle' | 'quote' | 'load', number>>(sql`
    SELECT EXISTS (SELECT 1 FROM customers) AS customer, EXISTS (SELECT 1 FROM vehicles) AS vehicle,
      EXISTS (SELECT 1 FROM quotes) AS quote, EXISTS (SELECT 1 FROM loads) AS load`);
    return {
      rates: Boolean(rates?.ratePerKm || rates?.ratePerTon),
      customer: Boolean(counts?.customer),
      vehicle: Boolean(counts?.vehicle),
      // A carrier that starts from loads needs no set-up list either.
      quote: Boolean(counts?.quote || counts?.load),
    };
  },
);
