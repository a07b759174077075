import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, type ReactNode, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../services';
import { useRequiredContext } from '../services/useRequiredContext';
import { Session, type SessionState } from './Session';

const SessionContext = createContext<SessionState | null>(null);

export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const session = useMemo(() => new Session(services), [services]);
  const state = useStore(session.state);
  const [queryClient] = useState(createQueryClient);
  const workspace = state.status === 'ready' ? state.workspace : null;

  useEffect(() => {
    session.start();
    return () => void session.stop();
  }, [session]);

  useEffect(() => {
    if (!workspace) return;
    const unsubscribe = workspace.cache.subscribe((collection) => {
      const filters = {
        predicate: ({ meta }: { meta?: Record<string, unknown> }) => meta?.[collection] === true,
      };
      // Invalidation alone would keep the result of a first run that started before the change.
      void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
    });
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [workspace, queryClient]);

  return (
    <SessionContext value={state}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

export function useSession(): SessionState {
  return useRequiredContext(SessionContext, 'SessionProvider');
}

/** Local queries work offline, are rerun by cache changes only, and are dropped with their last reader. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false } },
  });
}
