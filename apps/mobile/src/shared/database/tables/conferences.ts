import type { Conference } from '@eixo/domain';

import type { TableDefinition } from '../tableDefinition';

export const conferences: TableDefinition<Conference> = {
  columns: { load_id: (conference) => conference.loadId, checked_at: (conference) => conference.checkedAt },
  indexes: ['load_id, checked_at', 'checked_at'],
  openFilters: [],
};
