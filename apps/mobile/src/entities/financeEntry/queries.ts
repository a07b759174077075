import {
  type CalendarDate,
  calculateTripResult,
  type EntryKind,
  type FinanceEntry,
  MAX_ENTRIES_PER_REQUEST,
} from '@eixo/domain';

import { defineQuery, matchSearch, type PageParams, type Sql, sql } from '@/shared/database';

export const ENTRY_FILTERS = ['open', 'due', 'overdue', 'paid', 'cancelled'] as const;
export type EntryFilter = (typeof ENTRY_FILTERS)[number];

const NOTE_ROW_COUNT = 50;

export interface EntryTotal {
  cents: number;
  count: number;
}

export interface FinanceSummary {
  overdue: EntryTotal;
  dueToday: EntryTotal;
  later: EntryTotal;
}

/** The open balance of one `kind`, split by due date. */
export const getFinanceSummary = defineQuery(
  'getFinanceSummary',
  ['financeEntries'],
  async (cache, { kind, today }: { kind: EntryKind; today: CalendarDate }): Promise<FinanceSummary> => {
    const selectTotal = (period: keyof FinanceSummary, condition: Sql): Sql => sql`
      SELECT ${period} AS period, IFNULL(SUM(balance_cents), 0) AS cents, COUNT(*) AS count
      FROM financeEntries WHERE kind = ${kind} AND is_open = 1 AND ${condition}`;
    const rows = await cache.selectRows<EntryTotal & { period: keyof FinanceSummary }>(sql`
      ${selectTotal('overdue', sql`due_date < ${today}`)}
      UNION ALL ${selectTotal('dueToday', sql`due_date = ${today}`)}
      UNION ALL ${selectTotal('later', sql`due_date > ${today}`)}`);
    const totals = Object.fromEntries(rows.map(({ period, ...total }) => [period, total]));
    return totals as Record<keyof FinanceSummary, EntryTotal>;
  },
);

/** The entries that were paid in full on or after `startDate`. */
export const getPaidTotal = defineQuery(
  'getPaidTotal',
  ['financeEntries'],
  async (cache, { kind, startDate }: { kind: EntryKind; startDate: CalendarDate }): Promise<EntryTotal> => {
    const paidEntries = sql`FROM financeEntries
      WHERE kind = ${kind} AND status = 'paid' AND history_date >= ${startDate} AND paid_cents > 0`;
    const [cents, count] = await Promise.all([
      cache.selectNumber(sql`SELECT SUM(paid_cents) ${paidEntries}`),
      cache.selectNumber(sql`SELECT COUNT(*) ${paidEntries}`),
    ]);
    return { cents, count };
  },
);

interface EntryListParams extends PageParams {
  kind: EntryKind;
  filter: EntryFilter;
  search: string;
  today: CalendarDate;
}

/** Open entries by due date; paid and cancelled ones newest first. */
export const listEntries = defineQuery(
  'listEntries',
  ['financeEntries'],
  (cache, { kind, filter, search, today, limit }: EntryListParams) => {
    const clauses: Record<EntryFilter, Sql> = {
      open: sql`is_open = 1 ORDER BY due_date`,
      due: sql`is_open = 1 AND due_date <= ${today} ORDER BY due_date`,
      overdue: sql`is_open = 1 AND due_date < ${today} ORDER BY due_date`,
      paid: sql`status = 'paid' ORDER BY history_date DESC`,
      cancelled: sql`status = 'cancelled' ORDER BY history_date DESC`,
    };
    return cache.listRecords(
      'financeEntries',
      sql`WHERE kind = ${kind} AND ${matchSearch(search)} AND ${clauses[filter]} LIMIT ${limit}`,
    );
  },
);

/** One party's open entries, oldest first, up to the number that one transfer or reminder takes. */
export const listOpenPartyEntries = defineQuery(
  'listOpenPartyEntries',
  ['financeEntries'],
  (cache, { kind, partyKey }: { kind: EntryKind; partyKey: string }) =>
    cache.listRecords(
      'financeEntries',
      sql`WHERE party_key = ${partyKey} AND kind = ${kind} AND is_open = 1
        ORDER BY due_date, id LIMIT ${MAX_ENTRIES_PER_REQUEST}`,
    ),
);

export interface Debtor extends EntryTotal {
  /** The party key. */
  id: string;
  oldestEntry: FinanceEntry;
}

/** Overdue receivables by party, largest total first. */
export const listDebtors = defineQuery(
  'listDebtors',
  ['financeEntries'],
  async (
    cache,
    { search, today, limit }: PageParams & { search: string; today: CalendarDate },
  ): Promise<Debtor[]> => {
    // With MIN(), SQLite takes `entry_rowid` and `is_match` from the row that holds the minimum.
    const rows = await cache.selectRows<EntryTotal & { id: string; json: string }>(sql`
      SELECT debtors.party_key AS id, cents, count, json FROM (
        SELECT party_key, SUM(balance_cents) AS cents, COUNT(*) AS count, MIN(due_date),
          rowid AS entry_rowid, ${matchSearch(search)} AS is_match
        FROM financeEntries WHERE kind = 'receivable' AND is_open = 1 AND due_date < ${today}
        GROUP BY +party_key HAVING is_match ORDER BY cents DESC, party_key LIMIT ${limit}
      ) AS debtors JOIN financeEntries ON financeEntries.rowid = entry_rowid ORDER BY cents DESC, debtors.party_key`);
    return rows.map(({ json, ...debtor }) => ({ ...debtor, oldestEntry: JSON.parse(json) }));
  },
);

/** The receivables linked to a load that are not cancelled: its freight, then any extra charges. */
export const listLoadEntries = defineQuery(
  'listLoadEntries',
  ['financeEntries'],
  async (cache, loadId: string) => {
    const entries = await cache.listRecords(
      'financeEntries',
      sql`WHERE load_id = ${loadId} AND +kind = 'receivable' AND status != 'cancelled' ORDER BY +due_date, id`,
    );
    return {
      freightEntries: entries.filter(({ source }) => source === 'load'),
      extraEntries: entries.filter(({ source }) => source !== 'load'),
    };
  },
);

export const listEntryPayments = defineQuery('listEntryPayments', ['payments'], (cache, entryId: string) =>
  cache.listRecords('payments', sql`WHERE entry_id = ${entryId} ORDER BY created_at DESC`),
);

/** The latest notes about `entryIds`, and those about the customer as a whole. */
export const listCollectionNotes = defineQuery(
  'listCollectionNotes',
  ['collectionNotes'],
  (cache, { customerId, entryIds }: { customerId: string | null; entryIds: string[] }) =>
    cache.listRecords(
      'collectionNotes',
      sql`WHERE entry_id IN ${entryIds} OR (customer_id = ${customerId} AND +entry_id IS NULL)
        ORDER BY created_at DESC LIMIT ${NOTE_ROW_COUNT}`,
    ),
);

/** Closed trips whose aggregate is still to be paid, oldest first. */
export const listUnsettledTrips = defineQuery(
  'listUnsettledTrips',
  ['trips'],
  (cache, { limit }: PageParams) =>
    cache.listRecords('trips', sql`WHERE awaits_settlement = 1 ORDER BY +number LIMIT ${limit}`),
);

export const getTripResult = defineQuery(
  'getTripResult',
  ['trips', 'loadCharges', 'financeEntries'],
  async (cache, tripId: string) => {
    const trip = await cache.findRecord('trips', tripId);
    if (!trip) return null;
    const listPayables = (condition: Sql): Promise<FinanceEntry[]> =>
      cache.listRecords(
        'financeEntries',
        sql`WHERE ${condition} AND +kind = 'payable' AND status != 'cancelled' ORDER BY +due_date, id`,
      );
    const [charges, tripPayables, loadPayables] = await Promise.all([
      cache.listRecords('loadCharges', sql`WHERE id IN ${trip.loadIds}`),
      listPayables(sql`trip_id = ${tripId}`),
      // SQLite can scan the whole table for an empty IN list.
      trip.loadIds.length > 0 ? listPayables(sql`load_id IN ${trip.loadIds} AND +trip_id IS NULL`) : [],
    ]);
    const payables = [...tripPayables, ...loadPayables];
    return { ...calculateTripResult(trip, charges, payables), payables };
  },
);
