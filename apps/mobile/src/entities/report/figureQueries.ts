import type { CalendarDate, FinanceEntry, Quote, ReportFigure, Trip } from '@eixo/domain';

import { defineQuery, type PageParams, Sql, sql } from '@/shared/database';

import { selectLedger } from './ledger';
import { matchAgingBucket, matchQuoteOutcome, matchStartedTrips, selectVehicleDistances } from './queries';

interface FigureSource {
  collection: 'financeEntries' | 'trips' | 'quotes';
  /** One row per addend of the figure. Columns: `id`, `record_id`, `date`, `amount`. */
  rows: Sql;
}

function selectLedgerRows(ledger: Sql): FigureSource {
  return {
    collection: 'financeEntries',
    rows: sql`SELECT id, entry_id AS record_id, date, amount_cents AS amount FROM (${ledger})`,
  };
}

function getFigureSource(target: ReportFigure, today: CalendarDate): FigureSource {
  switch (target.figure) {
    case 'revenue':
      return selectLedgerRows(selectLedger('receivable', target));
    case 'costs':
      return selectLedgerRows(selectLedger('payable', target));
    case 'unlinkedRevenue':
      return selectLedgerRows(selectLedger('receivable', target, null));
    case 'customerRevenue':
      return selectLedgerRows(selectLedger('receivable', target, target.customerId));
    case 'vehicleCosts':
      return selectLedgerRows(selectLedger('payable', target, target.vehicleId));
    case 'vehicleDistance':
      return {
        collection: 'trips',
        rows: sql`
          SELECT trip_id AS id, trip_id AS record_id, delivered_date AS date, total_km AS amount
          FROM (${selectVehicleDistances(target.vehicleId, target)})`,
      };
    case 'trips':
      return {
        collection: 'trips',
        rows: sql`
          SELECT id, id AS record_id, started_date AS date, total_km AS amount FROM trips
          WHERE ${matchStartedTrips(target)}`,
      };
    case 'quotes':
      return {
        collection: 'quotes',
        rows: sql`
          SELECT id, id AS record_id, quote_date AS date, total_cents AS amount
          FROM quotes WHERE ${matchQuoteOutcome(target.outcome, { ...target, today })}`,
      };
    case 'aging':
      return {
        collection: 'financeEntries',
        rows: sql`
          SELECT id, id AS record_id, due_date AS date, balance_cents AS amount FROM financeEntries
          WHERE ${matchAgingBucket(target.bucket, today)}`,
      };
  }
}

interface FigureParams {
  target: ReportFigure;
  today: CalendarDate;
}

export interface FigureTotal {
  rowCount: number;
  total: number;
  unit: 'cents' | 'km';
}

export const getFigureTotal = defineQuery(
  'getFigureTotal',
  ['financeEntries', 'payments', 'trips', 'quotes'],
  async (cache, { target, today }: FigureParams): Promise<FigureTotal> => {
    const { collection, rows } = getFigureSource(target, today);
    const [sums] = await cache.selectRows<Omit<FigureTotal, 'unit'>>(
      sql`SELECT COUNT(*) AS rowCount, TOTAL(amount) AS total FROM (${rows})`,
    );
    return {
      rowCount: sums?.rowCount ?? 0,
      total: sums?.total ?? 0,
      unit: collection === 'trips' ? 'km' : 'cents',
    };
  },
);

/** `amount` is what the row adds to the figure: km for a trip, otherwise cents. */
export type FigureLine = { id: string; date: CalendarDate; amount: number } & (
  | { collection: 'financeEntries'; record: FinanceEntry }
  | { collection: 'trips'; record: Trip }
  | { collection: 'quotes'; record: Quote }
);

/** The records behind a figure, latest first. */
export const listFigureLines = defineQuery(
  'listFigureLines',
  getFigureTotal.collections,
  async (cache, { target, today, limit }: FigureParams & PageParams): Promise<FigureLine[]> => {
    const { collection, rows } = getFigureSource(target, today);
    const lines = await cache.selectRows<{
      id: string;
      date: CalendarDate;
      amount: number;
      json: string;
    }>(sql`
      SELECT CAST(line.id AS TEXT) AS id, date, amount, json
      FROM (SELECT * FROM (${rows}) ORDER BY date DESC, id LIMIT ${limit}) AS line
      CROSS JOIN ${new Sql(collection)} AS record ON record.id = line.record_id
      ORDER BY date DESC, line.id`);
    return lines.map(({ json, ...line }) => ({ ...line, collection, record: JSON.parse(json) }));
  },
);
