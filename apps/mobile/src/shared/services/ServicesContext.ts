import { createContext, useState, useSyncExternalStore } from 'react';

import type { Services } from './services';
import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useIsOnline(): boolean {
  const { connectivity } = useServices();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}

/** An id generated once per mount, so that every retry of a form's write addresses the same record. */
export function useNewId(): string {
  const { createId } = useServices();
  return useState(createId)[0];
}
