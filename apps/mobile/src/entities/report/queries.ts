import {
  addCalendarDays,
  AGING_BUCKETS,
  type AgingBucket,
  calculateCentsPerKm,
  type CalendarDate,
  type FinanceEntry,
  getAgingDueDates,
  listElapsedDates,
  OPEN_QUOTE_STATUSES,
  QUOTE_OUTCOMES,
  type QuoteOutcome,
  type ReportPeriod,
  splitPeriodByMonth,
} from '@eixo/domain';

import { type CacheDatabase, defineQuery, type Sql, sql } from '@/shared/database';

import { type Addends, getLedger, type LedgerScope, selectSum } from './ledger';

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
    // Grouping by date follows the index order, so SQLite sorts nothing.
    async function sumByMonth(kind: FinanceEntry['kind']): Promise<Map<string, number>> {
      const { rows, date, amount } = getLedger(kind, scope);
      const dayTotals = await selectTotals(
        cache,
        sql`SELECT ${date} AS name, SUM(${amount}) AS total ${rows} GROUP BY ${date}`,
      );
      const monthTotals = new Map<string, number>();
      for (const [day, total] of dayTotals) {
        const month = day.slice(0, 7);
        monthTotals.set(month, (monthTotals.get(month) ?? 0) + total);
      }
      return monthTotals;
    }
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

function matchDeliveryDate({ startDate, endDate }: ReportPeriod): Sql {
  return sql`delivered_date BETWEEN ${startDate} AND ${endDate}`;
}

/** The km of the trips that a vehicle or trailer delivered in `period`. */
export function getVehicleDistances(vehicleId: Sql | string, period: ReportPeriod): Addends {
  return {
    rows: sql`FROM vehicle_distances WHERE vehicle_id = ${vehicleId} AND ${matchDeliveryDate(period)}`,
    recordId: sql`parent_id`,
    date: sql`delivered_date`,
    amount: sql`total_km`,
  };
}

/** Vehicles with a cost or a delivered trip in the period, highest cost per km first. */
export const listVehicleCosts = defineQuery(
  'listVehicleCosts',
  ['financeEntries', 'payments', 'trips', 'vehicles'],
  async (cache, scope: LedgerScope): Promise<VehicleCost[]> => {
    const rows = await cache.selectRows<{
      vehicleId: string;
      plate: string;
      costCents: number | null;
      distanceKm: number | null;
    }>(sql`
      SELECT id AS vehicleId, plate,
        ${selectSum(getLedger('payable', scope, sql`vehicles.id`))} AS costCents,
        ${selectSum(getVehicleDistances(sql`vehicles.id`, scope))} AS distanceKm
      FROM vehicles ORDER BY plate`);
    return rows
      .filter((row) => row.costCents !== null || row.distanceKm !== null)
      .map((row) => {
        const costCents = row.costCents ?? 0;
        // Rounding to metres removes the binary error of the sum.
        const distanceKm = Number((row.distanceKm ?? 0).toFixed(3));
        return { ...row, costCents, distanceKm, centsPerKm: calculateCentsPerKm(costCents, distanceKm) };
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
  ['financeEntries', 'trips'],
  async (cache, { today }: { today: CalendarDate }): Promise<number | null> => {
    const period = { startDate: addCalendarDays(today, 1 - COMPANY_COST_DAY_COUNT), endDate: today };
    const { rows, amount } = getLedger('payable', { ...period, basis: 'dueDate' });
    const [costCents, distanceKm] = await Promise.all([
      cache.selectNumber(sql`SELECT SUM(${amount}) ${rows} AND COALESCE(vehicle_id, trip_id) IS NOT NULL`),
      cache.selectNumber(sql`SELECT SUM(total_km) FROM trips WHERE ${matchDeliveryDate(period)}`),
    ]);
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
    // One index range per customer, which is several times faster than sorting the ledger by customer.
    const sumRevenue = (customerId: Sql | null): Sql => selectSum(getLedger('receivable', scope, customerId));
    const rows = await cache.selectRows<{
      customerId: string | null;
      revenueCents: number | null;
      json: string | null;
    }>(sql`
      SELECT id AS customerId, ${sumRevenue(sql`customers.id`)} AS revenueCents, json FROM customers
      UNION ALL SELECT NULL, ${sumRevenue(null)}, NULL`);
    return rows
      .flatMap(({ customerId, revenueCents, json }) =>
        revenueCents === null
          ? []
          : [{ customerId, revenueCents, customerName: json && JSON.parse(json).name }],
      )
      .sort((first, second) => second.revenueCents - first.revenueCents);
  },
);

export interface QuoteOutcomeTotal {
  outcome: QuoteOutcome;
  quoteCount: number;
  totalCents: number;
}

export type QuoteScope = ReportPeriod & { today: CalendarDate };

/** A draft or sent quote past its validity counts as expired before `expireQuotes` persists that. */
export function matchQuoteOutcome(outcome: QuoteOutcome, { startDate, endDate, today }: QuoteScope): Sql {
  const conditions: Record<QuoteOutcome, Sql> = {
    accepted: sql`status = 'accepted'`,
    rejected: sql`status = 'rejected'`,
    expired: sql`status IN ${['expired', ...OPEN_QUOTE_STATUSES]} AND (+status = 'expired' OR valid_until < ${today})`,
    open: sql`status IN ${OPEN_QUOTE_STATUSES} AND valid_until >= ${today}`,
  };
  return sql`${conditions[outcome]} AND quote_date BETWEEN ${startDate} AND ${endDate}`;
}

export const listQuoteOutcomeTotals = defineQuery(
  'listQuoteOutcomeTotals',
  ['quotes'],
  async (cache, scope: QuoteScope): Promise<QuoteOutcomeTotal[]> => {
    const totals = QUOTE_OUTCOMES.map((outcome) =>
      cache.selectRows<QuoteOutcomeTotal>(sql`
        SELECT ${outcome} AS outcome, COUNT(*) AS quoteCount, IFNULL(SUM(total_cents), 0) AS totalCents
        FROM quotes WHERE ${matchQuoteOutcome(outcome, scope)}`),
    );
    return (await Promise.all(totals)).flat();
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
