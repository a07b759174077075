import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AttentionRow, listAttentionItems, useAttentionParams } from '@/entities/attention';
import { usePagedQuery } from '@/shared/session';
import { RowGroup } from '@/shared/ui';
import { ListScreen } from '@/widgets/screen';

export function AttentionPage(): ReactNode {
  const { t } = useTranslation();
  const items = usePagedQuery(listAttentionItems, useAttentionParams());
  return (
    <ListScreen
      title={t('home.attention.title')}
      items={items}
      renderItem={(item) => (
        <RowGroup>
          <AttentionRow item={item} />
        </RowGroup>
      )}
      empty={{
        icon: 'checkmark-circle-outline',
        tone: 'success',
        title: t('home.attention.emptyTitle'),
        hint: t('home.attention.emptyHint'),
      }}
    />
  );
}
