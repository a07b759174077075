import { useEffect } from 'react';

import { useIsOnline } from '@/shared/services';
import { useWorkspace } from '@/shared/session';

/** Asks the server to store the expiry of the `lapsedCount` quotes that only show as expired so far. */
export function useQuoteExpiry(lapsedCount: number): void {
  const workspace = useWorkspace();
  const isOnline = useIsOnline();
  const hasLapsedQuotes = lapsedCount > 0;

  useEffect(() => {
    if (!hasLapsedQuotes || !isOnline) return;
    // No screen depends on the stored status, and the next reconnect or start tries again.
    workspace.call('expireQuotes', {}).catch(() => undefined);
  }, [hasLapsedQuotes, isOnline, workspace]);
}
