import { DomainError } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/shared/feedback';
import { useWorkspace } from '@/shared/session';
import { useOutboxState } from '@/shared/session/useOutbox';
import { Button, GlovedContext } from '@/shared/ui';
import { ListScreen } from '@/widgets/screen';

import { OutboxItemCard } from './OutboxItemCard';

export function OutboxPage(): ReactNode {
  const { t } = useTranslation();
  const { outbox, services } = useWorkspace();
  const items = useOutboxState((state) => state.items);
  const sendNow = useAction(async () => {
    if (!services.connectivity.isOnline()) throw new DomainError('common.offline');
    await outbox.flush();
  });

  return (
    <GlovedContext value>
      <ListScreen
        title={t('conferences.outbox.title')}
        offlineMessage={t('conferences.outbox.offline')}
        items={{ data: items, error: null, refetch: sendNow.run }}
        renderItem={(item) => <OutboxItemCard key={item.id} item={item} />}
        empty={{
          icon: 'cloud-done-outline',
          tone: 'success',
          title: t('conferences.outbox.emptyTitle'),
          hint: t('conferences.outbox.emptyHint'),
        }}
        bottomBar={
          items.some(({ status }) => status === 'pending') && (
            <Button
              label={t('conferences.outbox.sendNow')}
              icon="cloud-upload-outline"
              isLoading={sendNow.isRunning}
              onPress={sendNow.run}
            />
          )
        }
      />
    </GlovedContext>
  );
}
