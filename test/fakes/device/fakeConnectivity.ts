import { createStore } from 'zustand/vanilla';

import type { Connectivity } from '@/shared/services';

export interface FakeConnectivity extends Connectivity {
  setOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(isInitiallyOnline = true): FakeConnectivity {
  const store = createStore(() => isInitiallyOnline);
  return {
    isOnline: store.getState,
    subscribe: store.subscribe,
    setOnline: (isOnline) => store.setState(isOnline),
  };
}
