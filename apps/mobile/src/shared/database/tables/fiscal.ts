import type { FiscalSettings, TaxDocument } from '@eixo/domain';

import type { TableDefinition } from '../tableDefinition';

export const taxDocuments: TableDefinition<TaxDocument> = {
  columns: {
    status: (document) => document.status,
    load_id: (document) => document.loadId,
    trip_id: (document) => document.tripId,
    created_at: (document) => document.createdAt,
    issued_date: (document) => document.issuedDate,
  },
  indexes: ['status, created_at', 'load_id, created_at', 'trip_id, created_at', 'issued_date'],
  openFilters: [['status', ['pending', 'rejected']]],
};

export const fiscalSettings: TableDefinition<FiscalSettings> = {};
