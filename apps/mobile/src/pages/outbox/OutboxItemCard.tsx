import { DomainError } from '@eixo/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncBadge } from '@/entities/outbox';
import { useAction, useFeedback } from '@/shared/feedback';
import { useErrorMessage, useFormatter } from '@/shared/i18n';
import type { OutboxItem } from '@/shared/outbox';
import { useWorkspace } from '@/shared/session';
import { useOutboxState } from '@/shared/session/useOutbox';
import { Badge, ButtonRow, Card, Inline, Notice, ProgressBar, Row, Text } from '@/shared/ui';

const KIND_ICONS = { conferences: 'scan-outline', serviceRecords: 'construct-outline' } as const;

export function OutboxItemCard({ item }: { item: OutboxItem }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const getErrorMessage = useErrorMessage();
  const { confirm, showMessage } = useFeedback();
  const { outbox } = useWorkspace();
  const { id, collection, title, status, error, record, uploadedPhotoCount } = item;
  const isSending = useOutboxState(({ sendingItemId }) => sendingItemId === id);
  const photoCount = record.photoPaths.length;

  const retry = useAction(() => outbox.retryItem(id));
  const discard = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('conferences.outbox.discardTitle', { title }),
      message: t('conferences.outbox.discardMessage'),
      confirmLabel: t('conferences.outbox.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await outbox.discardItem(id);
    showMessage(t('conferences.outbox.discarded'));
  });

  return (
    <Card>
      <Inline>
        {isSending ? (
          <Badge label={t('conferences.outbox.sending')} tone="info" />
        ) : (
          <SyncBadge status={status} />
        )}
        <Text variant="caption" color="muted" align="right" fill>
          {formatDateTime(record.createdAt)}
        </Text>
      </Inline>
      <Row
        icon={KIND_ICONS[collection]}
        title={title}
        subtitle={t(`conferences.outbox.kinds.${collection}`)}
        onPress={collection === 'conferences' ? () => router.push(`/checks/${id}`) : undefined}
      />
      {status === 'pending' && photoCount > 0 && (
        <>
          <ProgressBar progress={uploadedPhotoCount / photoCount} />
          <Text variant="caption" color="muted">
            {t('conferences.outbox.photoProgress', { uploaded: uploadedPhotoCount, total: photoCount })}
          </Text>
        </>
      )}
      {error && !isSending && (
        <Notice
          tone={status === 'refused' ? 'danger' : 'warning'}
          message={getErrorMessage(new DomainError(error.code, error.params))}
        />
      )}
      {status === 'refused' && (
        <ButtonRow
          buttons={[
            {
              label: t('conferences.outbox.discard'),
              variant: 'danger',
              onPress: discard.run,
            },
            { label: t('common.actions.retry'), variant: 'secondary', onPress: retry.run },
          ]}
        />
      )}
    </Card>
  );
}
