import {
  addCalendarDays,
  AGING_BUCKETS,
  type AgingBucket,
  calculateCentsPerKm,
  type CalendarDate,
  type FinanceEntry,
  getAgingDueDates,
  listElapsedDates,
  QUOTE_OUTCOMES,
  type QuoteOutcome,
  type ReportPeriod,
  splitPeriodByMonth,
  sumNumbers,
} from '@eixo/domain';

import { type CacheDatabase, defineQuery, type Sql, sql } from '@/shared/database';

import { type LedgerScope, selectLedger } from './ledger';

const COMPANY_COST_DAY_COUNT = 90;

/** Runs a query whose columns are `name` and `total`. */
async function selectTotals(cache: CacheDatabase, query: Sql): Promise<Map<string, number>> {
  const rows = await cache.selectRows<{ name: string; total: number }>(query);
  return new Map(rows.map(({ name, total }) => [name, total]));
}

export interface MonthResult extends ReportPeriod {
  revenueCents: number;
  costCents: number;
}

export const listMonthResults = defineQuery(
  'listMonthResults',
  ['financeEntries', 'payments'],
  async (cache, scope: LedgerScope): Promise<MonthResult[]> => {
    // Grouping by date first follows the index order, which leaves only one row a day to sort.
    const sumByMonth = (kind: FinanceEntry['kind']): Promise<Map<string, number>> =>
      selectTotals(
        cache,
        sql`
        SELECT substr(date, 1, 7) AS name, SUM(day_cents) AS total
        FROM (SELECT date, SUM(amount_cents) AS day_cents FROM (${selectLedger(kind, scope)}) GROUP BY date)
        GROUP BY name`,
      );
    const [revenues, costs] = await Promise.all([sumByMonth('receivable'), sumByMonth('payable')]);
    return splitPeriodByMonth(scope).map((month) => ({
      ...month,
      revenueCents: revenues.get(month.startDate.slice(0, 7)) ?? 0,
      costCents: costs.get(month.startDate.slice(0, 7)) ?? 0,
    }));
  },
);

export interface DayTripCount {
  date: CalendarDate;
  tripCount: number;
}

export function matchStartedTrips({ startDate, endDate }: ReportPeriod): Sql {
  return sql`started_date BETWEEN ${startDate} AND ${endDate} AND status <> 'cancelled'`;
}

export const listDayTripCounts = defineQuery(
  'listDayTripCounts',
  ['trips'],
  async (cache, { today, ...period }: ReportPeriod & { today: CalendarDate }): Promise<DayTripCount[]> => {
    const counts = await selectTotals(
      cache,
      sql`
      SELECT started_date AS name, COUNT(*) AS total FROM trips
      WHERE ${matchStartedTrips(period)} GROUP BY started_date`,
    );
    return listElapsedDates(period, today).map((date) => ({ date, tripCount: counts.get(date) ?? 0 }));
  },
);

export interface AgingTotal {
  bucket: AgingBucket;
  entryCount: number;
  balanceCents: number;
}

export function matchAgingBucket(bucket: AgingBucket, today: CalendarDate): Sql {
  const { startDate, endDate } = getAgingDueDates(bucket, today);
  return sql`kind = 'receivable' AND is_open = 1 AND due_date BETWEEN ${startDate} AND ${endDate}`;
}

export const listAgingTotals = defineQuery(
  'listAgingTotals',
  ['financeEntries'],
  async (cache, { today }: { today: CalendarDate }): Promise<AgingTotal[]> => {
    const totals = AGING_BUCKETS.map((bucket) =>
      cache.selectRows<AgingTotal>(sql`
        SELECT ${bucket} AS bucket, COUNT(*) AS entryCount, IFNULL(SUM(balance_cents), 0) AS balanceCents
        FROM financeEntries WHERE ${matchAgingBucket(bucket, today)}`),
    );
    return (await Promise.all(totals)).flat();
  },
);

export interface VehicleCost {
  vehicleId: string;
  plate: string;
  costCents: number;
  distanceKm: number;
  centsPerKm: number | null;
}

/** Vehicles with a cost or a delivered trip in the period, highest cost per km first. */
export const listVehicleCosts = defineQuery(
  'listVehicleCosts',
  ['financeEntries', 'payments', 'trips', 'vehicles'],
  async (cache, scope: LedgerScope): Promise<VehicleCost[]> => {
    const [vehicles, costs, distances] = await Promise.all([
      cache.selectRows<{ vehicleId: string; plate: string }>(
        sql`SELECT id AS vehicleId, plate FROM vehicles ORDER BY plate`,
      ),
      selectTotals(
        cache,
        sql`
        SELECT +vehicle_id AS name, SUM(amount_cents) AS total
        FROM (${selectLedger('payable', scope)}) GROUP BY name`,
      ),
      selectTotals(
        cache,
        sql`
        SELECT vehicle_id AS name, ROUND(SUM(total_km), 3) AS total FROM trips
        WHERE delivered_date BETWEEN ${scope.startDate} AND ${scope.endDate} GROUP BY +vehicle_id`,
      ),
    ]);
    return vehicles
      .filter(({ vehicleId }) => costs.has(vehicleId) || distances.has(vehicleId))
      .map((vehicle) => {
        const costCents = costs.get(vehicle.vehicleId) ?? 0;
        const distanceKm = distances.get(vehicle.vehicleId) ?? 0;
        return { ...vehicle, costCents, distanceKm, centsPerKm: calculateCentsPerKm(costCents, distanceKm) };
      })
      .sort(
        (first, second) =>
          (second.centsPerKm ?? Number.MIN_SAFE_INTEGER) - (first.centsPerKm ?? Number.MIN_SAFE_INTEGER),
      );
  },
);

/** Cents per km of all vehicles over the last 90 days, or `null` without both a cost and a distance. */
export const getCompanyCostPerKm = defineQuery(
  'getCompanyCostPerKm',
  listVehicleCosts.collections,
  async (cache, { today }: { today: CalendarDate }): Promise<number | null> => {
    const startDate = addCalendarDays(today, 1 - COMPANY_COST_DAY_COUNT);
    const vehicles = await listVehicleCosts.run(cache, { basis: 'dueDate', startDate, endDate: today });
    const costCents = sumNumbers(vehicles.map((vehicle) => vehicle.costCents));
    const distanceKm = sumNumbers(vehicles.map((vehicle) => vehicle.distanceKm));
    return costCents > 0 ? calculateCentsPerKm(costCents, distanceKm) : null;
  },
);

export interface CustomerRevenue {
  /** Both `null` for the receivables that are linked to no customer. */
  customerId: string | null;
  customerName: string | null;
  revenueCents: number;
}

export const listCustomerRevenues = defineQuery(
  'listCustomerRevenues',
  ['financeEntries', 'payments', 'customers'],
  async (cache, scope: LedgerScope): Promise<CustomerRevenue[]> => {
    const rows = await cache.selectRows<{
      customerId: string | null;
      revenueCents: number;
      json: string | null;
    }>(sql`
      SELECT customerId, revenueCents, json FROM (
        SELECT +customer_id AS customerId, SUM(amount_cents) AS revenueCents
        FROM (${selectLedger('receivable', scope)}) GROUP BY customerId
      ) LEFT JOIN customers ON customers.id = customerId
      ORDER BY revenueCents DESC, sort_name`);
    return rows.map(({ json, ...revenue }) => ({ ...revenue, customerName: json && JSON.parse(json).name }));
  },
);

export interface QuoteOutcomeTotal {
  outcome: QuoteOutcome;
  quoteCount: number;
  totalCents: number;
}

export type QuoteScope = ReportPeriod & { today: CalendarDate };

/** A draft or sent quote past its validity counts as expired before `expireQuotes` persists that. */
export function selectQuoteOutcomes({ startDate, endDate, today }: QuoteScope): Sql {
  return sql`
    SELECT id, quote_date, total_cents, CASE
      WHEN status NOT IN ('draft', 'sent') THEN status WHEN valid_until < ${today} THEN 'expired' ELSE 'open'
    END AS outcome
    FROM quotes WHERE quote_date BETWEEN ${startDate} AND ${endDate}`;
}

export const listQuoteOutcomeTotals = defineQuery(
  'listQuoteOutcomeTotals',
  ['quotes'],
  async (cache, scope: QuoteScope): Promise<QuoteOutcomeTotal[]> => {
    const totals = await cache.selectRows<QuoteOutcomeTotal>(sql`
      SELECT outcome, COUNT(*) AS quoteCount, SUM(total_cents) AS totalCents
      FROM (${selectQuoteOutcomes(scope)}) GROUP BY outcome`);
    return QUOTE_OUTCOMES.map(
      (outcome) =>
        totals.find((total) => total.outcome === outcome) ?? { outcome, quoteCount: 0, totalCents: 0 },
    );
  },
);

/** All six reports with the scope that they were computed for, so that the screen never mixes two periods. */
export const getReports = defineQuery(
  'getReports',
  ['financeEntries', 'payments', 'trips', 'vehicles', 'customers', 'quotes'],
  async (cache, { scope, today }: { scope: LedgerScope; today: CalendarDate }) => {
    const [months, days, vehicles, aging, customers, quotes] = await Promise.all([
      listMonthResults.run(cache, scope),
      listDayTripCounts.run(cache, { ...scope, today }),
      listVehicleCosts.run(cache, scope),
      listAgingTotals.run(cache, { today }),
      listCustomerRevenues.run(cache, scope),
      listQuoteOutcomeTotals.run(cache, { ...scope, today }),
    ]);
    return { scope, months, days, vehicles, aging, customers, quotes };
  },
);
