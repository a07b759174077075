import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '@/shared/session';
import { Notice } from '@/shared/ui';

/** Shown while the first sync has not loaded every past record. */
export function HistoryNotice(): ReactNode {
  const { t } = useTranslation();
  const isHistoryComplete = useSyncStatus((status) => status.isHistoryComplete);
  return isHistoryComplete ? null : <Notice tone="warning" message={t('reports.historyIncomplete')} />;
}
