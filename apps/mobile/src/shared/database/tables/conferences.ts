import { type Conference, formatReference } from '@eixo/domain';

import type { TableDefinition } from '../tableDefinition';

export const conferences: TableDefinition<Conference> = {
  columns: {
    load_id: (conference) => conference.loadId,
    stage: (conference) => conference.stage,
    result: (conference) => conference.result,
    checked_at: (conference) => conference.checkedAt,
  },
  indexes: ['load_id, checked_at, stage, result', 'checked_at, search_text'],
  getSearchTerms: (conference) => [formatReference('loads', conference.loadNumber), conference.customerName],
  openFilters: [],
};
