import type { FinanceEntry, ReportBasis, ReportPeriod } from '@eixo/domain';

import { type Sql, sql } from '@/shared/database';

export interface LedgerScope extends ReportPeriod {
  basis: ReportBasis;
}

/**
 * The subquery behind every money figure and its drill-down, so that the two agree. A row is an entry or a
 * payment, by `basis`, and never belongs to a cancelled entry.
 * Columns: `id`, `entry_id`, `date`, `amount_cents`, `customer_id`, `vehicle_id`, `trip_id`.
 */
export function selectLedger(kind: FinanceEntry['kind'], { basis, startDate, endDate }: LedgerScope): Sql {
  if (basis === 'dueDate') {
    return sql`
      SELECT id, id AS entry_id, due_date AS date, amount_cents, customer_id, vehicle_id, trip_id
      FROM financeEntries
      WHERE kind = ${kind} AND due_date BETWEEN ${startDate} AND ${endDate} AND status <> 'cancelled'`;
  }
  // CROSS JOIN fixes the join order: the date range on payments first, then one entry per payment.
  return sql`
    SELECT payment.id AS id, entry_id, payment_date AS date, payment.amount_cents AS amount_cents,
      entry.customer_id AS customer_id, entry.vehicle_id AS vehicle_id, entry.trip_id AS trip_id
    FROM payments AS payment CROSS JOIN financeEntries AS entry ON entry.id = entry_id
    WHERE payment.kind = ${kind} AND payment_date BETWEEN ${startDate} AND ${endDate}
      AND entry.status <> 'cancelled'`;
}

/** For a row of `(…) AS ledger`: the entry's vehicle, or else its trip's. */
export const LEDGER_VEHICLE_ID = sql`
  COALESCE(ledger.vehicle_id, (SELECT vehicle_id FROM trips WHERE trips.id = ledger.trip_id))`;
