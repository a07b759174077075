import { type Customer, formatReference, getRouteKey, normalizeSearchText, type Quote } from '@eixo/domain';

import type { TableDefinition } from '../tableDefinition';

export const customers: TableDefinition<Customer> = {
  columns: {
    archived: (customer) => Number(customer.archived),
    sort_name: (customer) => normalizeSearchText(customer.name),
    tax_id: (customer) => customer.taxId,
  },
  indexes: ['archived, sort_name, search_text', 'tax_id'],
  getSearchTerms: (customer) => [customer.name, customer.taxId, customer.city],
};

export const quotes: TableDefinition<Quote> = {
  columns: {
    number: (quote) => quote.number,
    status: (quote) => quote.status,
    customer_id: (quote) => quote.customerId,
    route_key: getRouteKey,
    quote_date: (quote) => quote.quoteDate,
    valid_until: (quote) => quote.validUntil,
    total_cents: (quote) => quote.totalCents,
  },
  indexes: [
    'number, search_text',
    'status, number, valid_until, search_text',
    'customer_id, number',
    'customer_id, route_key, number',
    'status, quote_date, valid_until, total_cents',
  ],
  getSearchTerms: (quote) => [
    formatReference('quotes', quote.number),
    quote.customerName,
    quote.origin,
    quote.destination,
  ],
  openFilters: [['status', ['draft', 'sent']]],
};
