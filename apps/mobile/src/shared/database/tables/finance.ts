import { type CollectionNote, type FinanceEntry, getOpenBalanceCents, type Payment } from '@eixo/domain';

import type { TableDefinition } from '../tableDefinition';

export const financeEntries: TableDefinition<FinanceEntry> = {
  columns: {
    kind: (entry) => entry.kind,
    status: (entry) => entry.status,
    is_open: (entry) => Number(entry.status === 'open' || entry.status === 'partial'),
    due_date: (entry) => entry.dueDate,
    last_payment_date: (entry) => entry.lastPaymentDate,
    amount_cents: (entry) => entry.amountCents,
    paid_cents: (entry) => entry.paidCents,
    balance_cents: getOpenBalanceCents,
    customer_id: (entry) => entry.customerId,
    aggregate_id: (entry) => entry.aggregateId,
    load_id: (entry) => entry.loadId,
    trip_id: (entry) => entry.tripId,
    vehicle_id: (entry) => entry.vehicleId,
  },
  indexes: [
    'kind, is_open, due_date, balance_cents',
    'kind, status, last_payment_date, paid_cents',
    'kind, due_date, status, amount_cents, customer_id, vehicle_id, trip_id',
    'customer_id, is_open, due_date',
    'load_id',
    'trip_id',
    'vehicle_id, due_date',
  ],
  getSearchTerms: (entry) => [entry.partyName, entry.reference, entry.description],
  openFilters: [['status', ['open', 'partial']]],
};

export const payments: TableDefinition<Payment> = {
  columns: {
    entry_id: (payment) => payment.entryId,
    kind: (payment) => payment.kind,
    payment_date: (payment) => payment.paymentDate,
    amount_cents: (payment) => payment.amountCents,
    created_at: (payment) => payment.createdAt,
  },
  indexes: ['entry_id, created_at', 'kind, payment_date, amount_cents, entry_id'],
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
