import { formatReference, type Load, type LoadCharge } from '@eixo/domain';

import type { TableDefinition } from '../tableDefinition';

export const loads: TableDefinition<Load> = {
  columns: {
    number: (load) => load.number,
    status: (load) => load.status,
    customer_id: (load) => load.customerId,
    trip_id: (load) => load.trip?.id ?? null,
    trip_status: (load) => load.trip?.status ?? null,
    tax_document_status: (load) => load.taxDocument?.status ?? null,
  },
  indexes: [
    'number, search_text',
    'status, number, search_text',
    'customer_id, number',
    'trip_id',
    'trip_status, number',
    'tax_document_status',
  ],
  getSearchTerms: (load) => [
    formatReference('loads', load.number),
    load.customerName,
    load.description,
    load.origin,
    load.destination,
  ],
  childTables: [
    {
      name: 'invoice_keys',
      columns: ['access_key'],
      indexes: ['access_key, parent_id'],
      getRows: (load) => load.invoiceKeys.map((key) => [key]),
    },
  ],
  openFilters: [
    ['status', ['draft', 'ready', 'awaitingCheck', 'checked', 'discrepancy', 'inTransit']],
    ['trip.status', ['delivered']],
  ],
};

export const loadCharges: TableDefinition<LoadCharge> = {
  columns: { amount_cents: (charge) => charge.amountCents, receivable_id: (charge) => charge.receivableId },
  indexes: ['receivable_id, id'],
  openFilters: [],
};
