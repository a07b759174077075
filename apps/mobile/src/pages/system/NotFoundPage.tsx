import type { ReactNode } from 'react';

import { AccountScreen, NotFoundState } from '@/widgets/screen';

export function NotFoundPage(): ReactNode {
  return (
    <AccountScreen>
      <NotFoundState />
    </AccountScreen>
  );
}
