import type { FinanceEntry, ReportBasis, ReportPeriod } from '@eixo/domain';

import { matchAll, type Sql, sql } from '@/shared/database';

export interface LedgerScope extends ReportPeriod {
  basis: ReportBasis;
}

/**
 * The addends of a figure, which its drill-down lists. Queries select from `rows` directly: older SQLite versions
 * read every column that a subquery names, and so lose the covering index.
 */
export interface Addends {
  /** The FROM and WHERE clauses. */
  rows: Sql;
  /** The column that holds the id of the record behind a row. */
  recordId: Sql;
  date: Sql;
  amount: Sql;
}

const LEDGER_TABLES: Record<ReportBasis, { table: Sql; recordId: Sql; date: Sql }> = {
  dueDate: { table: sql`financeEntries`, recordId: sql`id`, date: sql`due_date` },
  paymentDate: { table: sql`payments`, recordId: sql`entry_id`, date: sql`payment_date` },
};

/**
 * What counts in every money figure: the entries or payments of the period, by `basis`, and nothing of a cancelled
 * entry. `subjectId` limits it to one customer's receivables or one vehicle's payables, or with `null` to those of none.
 */
export function getLedger(
  kind: FinanceEntry['kind'],
  { basis, startDate, endDate }: LedgerScope,
  subjectId?: Sql | string | null,
): Addends {
  const { table, recordId, date } = LEDGER_TABLES[basis];
  const condition = matchAll(
    sql`kind = ${kind} AND is_cancelled = 0 AND ${date} BETWEEN ${startDate} AND ${endDate}`,
    subjectId !== undefined && sql`subject_id IS ${subjectId}`,
  );
  return { rows: sql`FROM ${table} WHERE ${condition}`, recordId, date, amount: sql`amount_cents` };
}

/** A scalar subquery, which is NULL without addends. */
export function selectSum({ rows, amount }: Addends): Sql {
  return sql`(SELECT SUM(${amount}) ${rows})`;
}
