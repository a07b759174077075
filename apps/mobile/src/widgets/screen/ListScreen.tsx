import { radii, spacing } from '@eixo/design-tokens';
import { FlashList } from '@shopify/flash-list';
import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { QueryState } from '@/shared/session';
import { defineStyles } from '@/shared/theme';
import {
  Button,
  Column,
  EmptyState,
  type EmptyStateProps,
  IconButton,
  NoResultsState,
  QueryView,
  SearchField,
} from '@/shared/ui';

import { Screen, type ScreenProps } from './Screen';
import { useRefreshControl } from './useRefreshControl';

/** Lets the last card scroll clear of the floating button. */
const LIST_BOTTOM_PADDING = 96;

interface ListScreenProps<Item>
  extends Omit<ScreenProps, 'isScrollable' | 'headerContent' | 'refreshControl'>, PropsWithChildren {
  items: QueryState<Item[]> & { loadMore?(): void };
  /** Return a memoized card, so that one changed record renders only its own row. */
  renderItem(item: Item, index: number): ReactElement;
  empty: EmptyStateProps;
  search?: { value: string; onChange(value: string): void; placeholder?: string };
  /** The floating button, which the empty state shows in its place. */
  add?: { label: string; onPress(): void } | false;
  /** `false` for rows that join into one card. */
  hasItemGap?: boolean;
}

/** A virtualized list with search and every list state. `children` scroll above the first item. */
export function ListScreen<Item extends { id: string }>({
  items,
  renderItem,
  empty,
  search,
  add,
  hasItemGap = true,
  headerActions,
  children,
  ...screen
}: ListScreenProps<Item>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const refreshControl = useRefreshControl();
  const insets = useSafeAreaInsets();
  const bottomInset = screen.isTab || screen.bottomBar ? 0 : insets.bottom;
  const [isSearching, setIsSearching] = useState(false);
  const showsEmptyState = items.data?.length === 0 && !search?.value;

  function closeSearch(): void {
    search?.onChange('');
    setIsSearching(false);
  }

  return (
    <Screen
      {...screen}
      isScrollable={false}
      headerContent={search && isSearching ? <SearchField {...search} autoFocus /> : undefined}
      headerActions={
        isSearching ? (
          <IconButton icon="close" label={t('common.actions.closeSearch')} onPress={closeSearch} />
        ) : (
          <>
            {search && (
              <IconButton
                icon="search-outline"
                label={t('common.actions.search')}
                onPress={() => setIsSearching(true)}
              />
            )}
            {headerActions}
          </>
        )
      }
    >
      <FlashList
        data={items.error ? [] : items.data}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <View style={hasItemGap && styles.item}>{renderItem(item, index)}</View>
        )}
        ListHeaderComponent={
          <Column style={children ? styles.listHeader : styles.blankListHeader}>{children}</Column>
        }
        ListEmptyComponent={
          <QueryView query={items}>
            {() =>
              search?.value ? (
                <NoResultsState search={search.value} />
              ) : (
                <EmptyState action={add && { ...add, icon: 'add' }} {...empty} />
              )
            }
          </QueryView>
        }
        onEndReached={items.loadMore}
        onEndReachedThreshold={1}
        // A new record is inserted at the top and must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          paddingHorizontal: spacing.screen,
          paddingBottom: LIST_BOTTOM_PADDING + bottomInset,
        }}
      />
      {add && items.data && !showsEmptyState && (
        <Button {...add} icon="add" style={[styles.floatingButton, { bottom: spacing.lg + bottomInset }]} />
      )}
    </Screen>
  );
}

const useStyles = defineStyles(() => ({
  listHeader: { paddingTop: spacing.lg, paddingBottom: spacing.md },
  blankListHeader: { paddingTop: spacing.lg },
  item: { paddingBottom: spacing.md },
  floatingButton: {
    position: 'absolute',
    right: spacing.screen,
    paddingHorizontal: spacing.screen,
    borderRadius: radii.card,
    boxShadow: '0 6px 16px rgba(17, 24, 39, 0.25)',
  },
}));
