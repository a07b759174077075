import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOutboxState } from '@/shared/session/useOutbox';
import { Notice } from '@/shared/ui';

/** Links to the outbox while it holds anything. */
export function OutboxNotice(): ReactNode {
  const { t } = useTranslation();
  const items = useOutboxState((state) => state.items);
  if (items.length === 0) return null;

  const refusedCount = items.filter(({ status }) => status === 'refused').length;
  const action = { label: t('conferences.outbox.view'), onPress: () => router.push('/outbox') };
  return refusedCount > 0 ? (
    <Notice
      tone="danger"
      message={t('conferences.outbox.refusedCount', { count: refusedCount })}
      action={action}
    />
  ) : (
    <Notice
      tone="info"
      icon="cloud-upload-outline"
      message={t('conferences.outbox.pendingCount', { count: items.length })}
      action={action}
    />
  );
}
