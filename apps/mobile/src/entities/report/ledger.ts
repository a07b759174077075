import type { FinanceEntry, ReportBasis, ReportPeriod } from '@eixo/domain';

import { matchAll, type Sql, sql } from '@/shared/database';

export interface LedgerScope extends ReportPeriod {
  basis: ReportBasis;
}

const LEDGER_SOURCES: Record<ReportBasis, { table: Sql; entryId: Sql; date: Sql }> = {
  dueDate: { table: sql`financeEntries`, entryId: sql`id`, date: sql`due_date` },
  paymentDate: { table: sql`payments`, entryId: sql`entry_id`, date: sql`payment_date` },
};

/** What counts in a money figure: the entries or payments of the period, and nothing of a cancelled entry. */
export function matchLedger(kind: FinanceEntry['kind'], { basis, startDate, endDate }: LedgerScope): Sql {
  return sql`kind = ${kind} AND is_cancelled = 0 AND ${LEDGER_SOURCES[basis].date} BETWEEN ${startDate} AND ${endDate}`;
}

/**
 * The subquery behind a money figure and its drill-down, so that the two agree. `subjectId` limits it to one
 * customer's receivables or one vehicle's payables, or with `null` to those of none.
 * Columns: `id`, `entry_id`, `date`, `amount_cents`.
 */
export function selectLedger(
  kind: FinanceEntry['kind'],
  scope: LedgerScope,
  subjectId?: Sql | string | null,
): Sql {
  const { table, entryId, date } = LEDGER_SOURCES[scope.basis];
  return sql`
    SELECT rowid AS id, ${entryId} AS entry_id, ${date} AS date, amount_cents FROM ${table}
    WHERE ${matchAll(matchLedger(kind, scope), subjectId !== undefined && sql`subject_id IS ${subjectId}`)}`;
}
