import type { CalendarDate, FinanceEntry, Quote, ReportFigure, Trip } from '@eixo/domain';

import { defineQuery, type PageParams, Sql, sql } from '@/shared/database';

import { type Addends, getLedger } from './ledger';
import { getVehicleDistances, matchAgingBucket, matchQuoteOutcome, matchStartedTrips } from './queries';

interface FigureSource extends Addends {
  collection: 'financeEntries' | 'trips' | 'quotes';
}

function getFigureSource(target: ReportFigure, today: CalendarDate): FigureSource {
  switch (target.figure) {
    case 'revenue':
      return { collection: 'financeEntries', ...getLedger('receivable', target) };
    case 'costs':
      return { collection: 'financeEntries', ...getLedger('payable', target) };
    case 'unlinkedRevenue':
      return { collection: 'financeEntries', ...getLedger('receivable', target, null) };
    case 'customerRevenue':
      return { collection: 'financeEntries', ...getLedger('receivable', target, target.customerId) };
    case 'vehicleCosts':
      return { collection: 'financeEntries', ...getLedger('payable', target, target.vehicleId) };
    case 'vehicleDistance':
      return { collection: 'trips', ...getVehicleDistances(target.vehicleId, target) };
    case 'trips':
      return {
        collection: 'trips',
        rows: sql`FROM trips WHERE ${matchStartedTrips(target)}`,
        recordId: sql`id`,
        date: sql`started_date`,
        amount: sql`total_km`,
      };
    case 'quotes':
      return {
        collection: 'quotes',
        rows: sql`FROM quotes WHERE ${matchQuoteOutcome(target.outcome, { ...target, today })}`,
        recordId: sql`id`,
        date: sql`quote_date`,
        amount: sql`total_cents`,
      };
    case 'aging':
      return {
        collection: 'financeEntries',
        rows: sql`FROM financeEntries WHERE ${matchAgingBucket(target.bucket, today)}`,
        recordId: sql`id`,
        date: sql`due_date`,
        amount: sql`balance_cents`,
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
    const { collection, rows, amount } = getFigureSource(target, today);
    const [sums] = await cache.selectRows<Omit<FigureTotal, 'unit'>>(
      sql`SELECT COUNT(*) AS rowCount, TOTAL(${amount}) AS total ${rows}`,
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
    const { collection, rows, recordId, date, amount } = getFigureSource(target, today);
    const lines = await cache.selectRows<{
      id: string;
      date: CalendarDate;
      amount: number;
      json: string;
    }>(sql`
      SELECT CAST(line_id AS TEXT) AS id, date, amount, json
      FROM (
        SELECT rowid AS line_id, ${recordId} AS record_id, ${date} AS date, ${amount} AS amount ${rows}
        ORDER BY date DESC, line_id LIMIT ${limit}
      ) AS line
      CROSS JOIN ${new Sql(collection)} AS record ON record.id = line.record_id
      ORDER BY date DESC, line_id`);
    return lines.map(({ json, ...line }) => ({ ...line, collection, record: JSON.parse(json) }));
  },
);
