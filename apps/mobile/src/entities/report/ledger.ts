import type { FinanceEntry, ReportBasis, ReportPeriod } from '@eixo/domain';

import { type Sql, sql } from '@/shared/database';

export interface LedgerScope extends ReportPeriod {
  basis: ReportBasis;
}

/** The entry's vehicle, or else its trip's. */
const ENTRY_VEHICLE_ID = sql`COALESCE(entry.vehicle_id, (SELECT vehicle_id FROM trips WHERE trips.id = entry.trip_id))`;

/** With `=`, SQLite prefers the primary key and reads the whole row. A range uses the covering index on `id`, at half the cost. */
const FROM_PAYMENT_ENTRY = sql`FROM financeEntries AS entry WHERE entry.id BETWEEN entry_id AND entry_id`;

/**
 * The subquery behind every money figure and its drill-down, so that the two agree. A row is an entry or a
 * payment, by `basis`, and never belongs to a cancelled entry.
 * Columns: `id`, `entry_id`, `date`, `amount_cents`, `customer_id`, `vehicle_id`.
 */
export function selectLedger(kind: FinanceEntry['kind'], { basis, startDate, endDate }: LedgerScope): Sql {
  if (basis === 'dueDate') {
    return sql`
      SELECT id, id AS entry_id, due_date AS date, amount_cents, customer_id, ${ENTRY_VEHICLE_ID} AS vehicle_id
      FROM financeEntries AS entry
      WHERE kind = ${kind} AND due_date BETWEEN ${startDate} AND ${endDate} AND status <> 'cancelled'`;
  }
  // The links are scalar subqueries, which SQLite drops from a query that does not use them. A join would
  // look up every payment's entry for every figure.
  return sql`
    SELECT id, entry_id, payment_date AS date, amount_cents,
      (SELECT customer_id ${FROM_PAYMENT_ENTRY}) AS customer_id,
      (SELECT ${ENTRY_VEHICLE_ID} ${FROM_PAYMENT_ENTRY}) AS vehicle_id
    FROM payments
    WHERE kind = ${kind} AND payment_date BETWEEN ${startDate} AND ${endDate}
      AND entry_id NOT IN (SELECT id FROM financeEntries WHERE kind = ${kind} AND status = 'cancelled')`;
}
