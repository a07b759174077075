import type { FinanceEntry, ReportBasis, ReportPeriod } from '@eixo/domain';

import { type Sql, sql } from '@/shared/database';

export interface LedgerScope extends ReportPeriod {
  basis: ReportBasis;
}

/**
 * The subquery behind every money figure and its drill-down, so that the two agree. A row is an entry or a
 * payment, by `basis`, and never belongs to a cancelled entry. `link` limits it to the entries of one customer
 * or vehicle, and must match the start of an index.
 * Columns: `id`, `entry_id`, `date`, `amount_cents`; by due date also `vehicle_id` and `trip_id`.
 */
export function selectLedger(
  kind: FinanceEntry['kind'],
  { basis, startDate, endDate }: LedgerScope,
  link?: Sql,
): Sql {
  const isInPeriod = sql`BETWEEN ${startDate} AND ${endDate}`;
  // The unary plus leaves SQLite only the index of `link`. Any other would be scanned once per customer or vehicle.
  const isCounted = link
    ? sql`${link} AND +entry.kind = ${kind} AND +is_cancelled = 0`
    : sql`entry.kind = ${kind} AND is_cancelled = 0`;

  if (basis === 'dueDate') {
    return sql`
      SELECT entry.rowid AS id, id AS entry_id, due_date AS date, amount_cents, vehicle_id, trip_id
      FROM financeEntries AS entry WHERE ${isCounted} AND due_date ${isInPeriod}`;
  }
  const paymentColumns = sql`payments.rowid AS id, entry_id, payment_date AS date, payments.amount_cents AS amount_cents`;
  // CROSS JOIN fixes the entries as the outer loop. Without a link, no entry is looked up.
  return link
    ? sql`
      SELECT ${paymentColumns} FROM financeEntries AS entry CROSS JOIN payments ON entry_id = entry.id
      WHERE ${isCounted} AND payment_date ${isInPeriod}`
    : sql`
      SELECT ${paymentColumns} FROM payments WHERE kind = ${kind} AND payment_date ${isInPeriod}
        AND entry_id NOT IN (SELECT id FROM financeEntries WHERE kind = ${kind} AND is_cancelled = 1)`;
}

/** The receivables of one customer, or with `null` those of none. */
export function selectCustomerLedger(customerId: Sql | string | null, scope: LedgerScope): Sql {
  return selectLedger('receivable', scope, sql`customer_id IS ${customerId}`);
}

/** The payables that name the vehicle, and those of its trips that name none. */
export function selectVehicleLedger(vehicleId: Sql | string, scope: LedgerScope): Sql {
  const tripIds = sql`SELECT trips.id FROM trips WHERE trips.vehicle_id = ${vehicleId}`;
  return sql`
    ${selectLedger('payable', scope, sql`entry.vehicle_id = ${vehicleId}`)}
    UNION ALL ${selectLedger('payable', scope, sql`entry.vehicle_id IS NULL AND trip_id IN (${tripIds})`)}`;
}
