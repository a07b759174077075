import {
  type CollectionNote,
  type FinanceEntry,
  getHistoryDate,
  getOpenBalanceCents,
  getPartyKey,
  isOpenEntry,
  type Payment,
} from '@eixo/domain';

import type { TableDefinition } from '../tableDefinition';

export const financeEntries: TableDefinition<FinanceEntry> = {
  columns: {
    kind: (entry) => entry.kind,
    status: (entry) => entry.status,
    is_open: (entry) => Number(isOpenEntry(entry)),
    is_cancelled: (entry) => Number(entry.status === 'cancelled'),
    due_date: (entry) => entry.dueDate,
    history_date: getHistoryDate,
    amount_cents: (entry) => entry.amountCents,
    paid_cents: (entry) => entry.paidCents,
    balance_cents: getOpenBalanceCents,
    party_key: getPartyKey,
    customer_id: (entry) => entry.customerId,
    load_id: (entry) => entry.loadId,
    trip_id: (entry) => entry.tripId,
    vehicle_id: (entry) => entry.vehicleId,
    // What reports group by: a receivable's customer, and a payable's vehicle or else that of its trip.
    subject_id: (entry) => (entry.kind === 'receivable' ? entry.customerId : entry.vehicleId),
  },
  copiedColumns: {
    source: 'trips',
    idColumn: 'trip_id',
    sourceColumns: { subject_id: 'vehicle_id' },
    // The unary plus keeps SQLite from scanning every payable.
    condition: "+kind = 'payable' AND vehicle_id IS NULL",
  },
  indexes: [
    'kind, is_open, due_date, balance_cents, party_key, search_text',
    'kind, status, history_date, paid_cents, search_text',
    'party_key, kind, is_open, due_date',
    'customer_id, is_open, due_date',
    'load_id',
    'trip_id',
    'kind, is_cancelled, due_date, amount_cents, vehicle_id, trip_id',
    'subject_id, kind, is_cancelled, due_date, amount_cents',
  ],
  getSearchTerms: (entry) => [entry.partyName, entry.reference, entry.description, String(entry.amountCents)],
  openFilters: [['status', ['open', 'partial']]],
};

export const payments: TableDefinition<Payment> = {
  columns: {
    entry_id: (payment) => payment.entryId,
    kind: (payment) => payment.kind,
    payment_date: (payment) => payment.paymentDate,
    amount_cents: (payment) => payment.amountCents,
    created_at: (payment) => payment.createdAt,
    is_cancelled: () => null,
    subject_id: () => null,
  },
  copiedColumns: {
    source: 'financeEntries',
    idColumn: 'entry_id',
    sourceColumns: { is_cancelled: 'is_cancelled', subject_id: 'subject_id' },
  },
  indexes: [
    'entry_id',
    'kind, is_cancelled, payment_date, amount_cents',
    'subject_id, kind, is_cancelled, payment_date, amount_cents',
  ],
  openFilters: [],
};

export const collectionNotes: TableDefinition<CollectionNote> = {
  columns: {
    entry_id: (note) => note.entryId,
    customer_id: (note) => note.customerId,
    created_at: (note) => note.createdAt,
  },
  indexes: ['entry_id, created_at', 'customer_id, created_at'],
  openFilters: [],
};
