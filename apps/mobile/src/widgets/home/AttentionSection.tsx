import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AttentionRow, listAttentionItems } from '@/entities/attention';
import { useLocalQuery, useToday, useWorkspace } from '@/shared/session';
import { QueryView, Row, RowGroup, Section } from '@/shared/ui';

const VISIBLE_ITEM_COUNT = 5;

export function AttentionSection(): ReactNode {
  const { t } = useTranslation();
  const { role } = useWorkspace();
  const query = useLocalQuery(listAttentionItems, { role, today: useToday(), limit: VISIBLE_ITEM_COUNT + 1 });
  const hasMoreItems = (query.data?.length ?? 0) > VISIBLE_ITEM_COUNT;

  return (
    <Section
      title={t('home.attention.title')}
      action={hasMoreItems && { label: t('common.actions.seeAll'), onPress: () => router.push('/attention') }}
    >
      <QueryView query={query}>
        {(items) => (
          <RowGroup>
            {items.length === 0 && (
              <Row
                icon="checkmark-circle"
                tone="success"
                title={t('home.attention.emptyTitle')}
                subtitle={t('home.attention.emptyHint')}
              />
            )}
            {items.slice(0, VISIBLE_ITEM_COUNT).map((item) => (
              <AttentionRow key={item.id} item={item} />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  );
}
