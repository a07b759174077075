import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { type Services, ServicesContext } from '@/shared/services';

const routes = require.context('../app');

export function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
