import { canRead } from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/shared/services';
import { useWorkspace } from '@/shared/session';
import { Button, Column, EmptyState, Notice, QueryView, Row, RowGroup, Sheet } from '@/shared/ui';

import { ActivityItem } from './ActivityItem';
import { type ActivitySubject, useActivity } from './useActivity';

/** The row that opens a record's history, which is read from the server only then. */
export function ActivitySection(subject: ActivitySubject): ReactNode {
  const { t } = useTranslation();
  const { role } = useWorkspace();
  const [isOpen, setIsOpen] = useState(false);
  if (!canRead(role, 'auditEvents')) return null;

  return (
    <>
      <RowGroup>
        <Row
          icon="time-outline"
          title={t('team.activity.title')}
          subtitle={t('team.activity.subtitle')}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && (
        <Sheet title={t('team.activity.title')} onDismiss={() => setIsOpen(false)}>
          <ActivityTimeline {...subject} />
        </Sheet>
      )}
    </>
  );
}

function ActivityTimeline(subject: ActivitySubject): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const activity = useActivity(subject);
  if (!isOnline && !activity.data) {
    return <Notice tone="warning" icon="cloud-offline-outline" message={t('common.errors.offline')} />;
  }

  return (
    <QueryView query={activity}>
      {(events) =>
        events.length === 0 ? (
          <EmptyState
            icon="time-outline"
            tone="neutral"
            title={t('team.activity.emptyTitle')}
            hint={t('team.activity.emptyHint')}
          />
        ) : (
          <Column gap="none">
            {events.map((event, index) => (
              <ActivityItem key={event.id} event={event} isOldest={index === events.length - 1} />
            ))}
            {activity.loadMore && (
              <Button label={t('team.activity.showOlder')} variant="secondary" onPress={activity.loadMore} />
            )}
          </Column>
        )
      }
    </QueryView>
  );
}
