import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useAction } from '@/shared/feedback';
import { sendRequest } from '@/shared/firebase';
import { useWorkspace } from '@/shared/session';
import { usePalette } from '@/shared/theme';

/** Pull to refresh restarts the sync. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const { services, sync } = useWorkspace();
  const { primary, surface } = usePalette();
  const refresh = useAction(() => sendRequest(services, () => sync.restart()));
  return (
    <RefreshControl
      refreshing={refresh.isRunning}
      onRefresh={refresh.run}
      tintColor={primary}
      colors={[primary]}
      progressBackgroundColor={surface}
    />
  );
}
