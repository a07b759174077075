import type { ReactNode } from 'react';

import { PersonListScreen } from '@/widgets/people';

export function DriverListPage(): ReactNode {
  return <PersonListScreen initialCollection="drivers" />;
}
