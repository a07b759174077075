import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/shared/i18n';
import { useSyncStatus } from '@/shared/session';
import { Notice } from '@/shared/ui';

export function HistoryProgress(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const recordCount = useSyncStatus((status) =>
    status.isHistoryComplete ? null : status.historyRecordCount,
  );
  if (recordCount === null) return null;

  const title = t('common.states.loadingHistory');
  const countText = t('common.states.historyRecordCount', { recordCount: formatNumber(recordCount) });
  return (
    <Notice
      tone="info"
      icon="cloud-download-outline"
      message={recordCount > 1 ? `${title} · ${countText}` : title}
    />
  );
}
