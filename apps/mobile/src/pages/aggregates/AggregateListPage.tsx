import type { ReactNode } from 'react';

import { PersonListScreen } from '@/widgets/people';

export function AggregateListPage(): ReactNode {
  return <PersonListScreen initialCollection="aggregates" />;
}
