import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/shared/services';
import { useSyncStatus } from '@/shared/session';
import { Notice } from '@/shared/ui';

export function ConnectionBanner({ offlineMessage }: { offlineMessage?: string }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasSyncError = useSyncStatus((status) => status.error !== null);
  if (isOnline && !hasSyncError) return null;

  const message = offlineMessage ?? t(isOnline ? 'common.states.syncFailed' : 'common.states.offline');
  return <Notice isBanner tone="warning" icon="cloud-offline-outline" message={message} />;
}
