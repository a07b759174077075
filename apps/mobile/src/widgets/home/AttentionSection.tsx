import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AttentionRow, listAttentionItems, useAttentionParams } from '@/entities/attention';
import { useLocalQuery } from '@/shared/session';
import { QueryView, Row, RowGroup, Section } from '@/shared/ui';

const VISIBLE_ITEM_COUNT = 5;

export function AttentionSection(): ReactNode {
  const { t } = useTranslation();
  const params = useAttentionParams();
  const query = useLocalQuery(listAttentionItems, { ...params, limit: VISIBLE_ITEM_COUNT + 1 });
  const hasMoreItems = (query.data?.length ?? 0) > VISIBLE_ITEM_COUNT;
  if (params.isHistoryLoading && query.data?.length === 0) return null;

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
