import type { FiscalSettings, TaxDocument } from '@eixo/domain';

import type { TableDefinition } from '../tableDefinition';

export const taxDocuments: TableDefinition<TaxDocument> = {
  columns: {
    status: (document) => document.status,
    is_waiting: (document) => Number(document.status === 'pending' || document.pendingEvent !== null),
    environment: (document) => document.environment,
    load_id: (document) => document.loadId,
    trip_id: (document) => document.tripId,
    created_at: (document) => document.createdAt,
    issued_date: (document) => document.issuedDate,
  },
  indexes: [
    'created_at, search_text',
    'status, created_at, search_text',
    'is_waiting, created_at',
    'load_id, created_at',
    'trip_id, created_at',
    'environment, issued_date',
  ],
  getSearchTerms: (document) => [
    document.kind === 'transport' ? 'CT-e' : 'MDF-e',
    String(document.number),
    document.reference,
    document.subjectName,
    document.accessKey ?? '',
  ],
  openFilters: [
    ['status', ['pending', 'rejected']],
    ['pendingEvent', ['cancel', 'close']],
  ],
};

export const fiscalSettings: TableDefinition<FiscalSettings> = {};
