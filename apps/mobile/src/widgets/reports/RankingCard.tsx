import { spacing } from '@eixo/design-tokens';
import { FlashList } from '@shopify/flash-list';
import { Fragment, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Sheet, TextButton } from '@/shared/ui';

import { ReportCard } from './ReportCard';

const TOP_ROW_COUNT = 5;

interface RankingCardProps<Item> {
  title: string;
  emptyHint: string;
  items: Item[];
  getKey(item: Item): string;
  /** A row calls `closeSheet` before it navigates, since a sheet covers every route. */
  renderRow(item: Item, closeSheet: () => void): ReactElement;
}

/** The first rows of a ranking, and a sheet with all of them. */
export function RankingCard<Item>({
  title,
  emptyHint,
  items,
  getKey,
  renderRow,
}: RankingCardProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <ReportCard title={title} emptyHint={items.length === 0 && emptyHint}>
      {items.slice(0, TOP_ROW_COUNT).map((item) => (
        <Fragment key={getKey(item)}>{renderRow(item, closeSheet)}</Fragment>
      ))}
      {items.length > TOP_ROW_COUNT && (
        <Column style={{ paddingTop: spacing.md }}>
          <TextButton
            label={t('reports.seeAll', { rowCount: items.length })}
            onPress={() => setIsOpen(true)}
          />
        </Column>
      )}
      {isOpen && (
        <Sheet isList title={title} onDismiss={closeSheet}>
          <FlashList
            data={items}
            keyExtractor={getKey}
            renderItem={({ item }) => renderRow(item, closeSheet)}
            contentContainerStyle={{ paddingHorizontal: spacing.screen }}
          />
        </Sheet>
      )}
    </ReportCard>
  );
}
