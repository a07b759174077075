import { spacing } from '@eixo/design-tokens';
import type { RecordOf } from '@eixo/domain';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { CachedCollection, LocalQuery, PageParams } from '../database';
import { usePagedQuery, useRecord } from '../session';
import {
  ButtonRow,
  Divider,
  EmptyState,
  type EmptyStateProps,
  NoResultsState,
  QueryView,
  Row,
  type RowProps,
  SearchField,
  Sheet,
} from '../ui';
import { ButtonField } from './FieldFrame';
import type { FieldProps } from './useZodForm';

export interface SearchParams extends PageParams {
  search: string;
}

interface PickerListProps<Item> {
  query: LocalQuery<SearchParams, Item[]>;
  describeItem(item: Item): RowProps;
  empty: EmptyStateProps;
}

interface PickerSheetProps<Item> extends PickerListProps<Item> {
  title: string;
  onSelect(item: Item): void;
  onDismiss(): void;
  renderFooter?(search: string): ReactNode;
}

/** A searchable, paged list in a sheet. */
export function PickerSheet<Item extends { id: string }>({
  title,
  query,
  describeItem,
  empty,
  onSelect,
  onDismiss,
  renderFooter,
}: PickerSheetProps<Item>): ReactNode {
  const [search, setSearch] = useState('');
  const items = usePagedQuery(query, { search });
  return (
    <Sheet
      isList
      title={title}
      onDismiss={onDismiss}
      header={<SearchField value={search} onChange={setSearch} />}
      footer={renderFooter?.(search)}
    >
      <FlashList
        data={items.data}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <Row trailing={null} {...describeItem(item)} onPress={() => onSelect(item)} />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <QueryView query={items}>
            {() => (search ? <NoResultsState search={search} /> : <EmptyState {...empty} />)}
          </QueryView>
        }
        onEndReached={items.loadMore}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: spacing.screen }}
      />
    </Sheet>
  );
}

/** The props of a sheet that creates the record that a picker lacks. */
export interface CreateSheetProps {
  /** What the user had searched for. */
  initialText: string;
  onCreated(id: string): void;
  onDismiss(): void;
}

export type PickerFieldProps<Values extends FieldValues> = FieldProps<Values> & {
  /** Called after the field's value changes. */
  onChange?(id: string | null): void;
  create?: { label: string; renderSheet(props: CreateSheetProps): ReactNode };
};

/** A field that stores the id of a record in `collection`. An optional one can be cleared. */
export function PickerField<
  Values extends FieldValues,
  C extends CachedCollection,
  Item extends { id: string },
>({
  control,
  name,
  collection,
  getValueText,
  query,
  describeItem,
  empty,
  create,
  onChange,
  ...frame
}: PickerFieldProps<Values> &
  PickerListProps<Item> & { collection: C; getValueText(record: RecordOf<C>): string }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const selectedRecord = useRecord(collection, field.value ?? null).data;
  const [sheet, setSheet] = useState<{ kind: 'list' } | { kind: 'create'; initialText: string } | null>(null);
  const closeSheet = (): void => setSheet(null);

  function selectId(id: string | null): void {
    closeSheet();
    field.onChange(id);
    onChange?.(id);
  }

  return (
    <>
      <ButtonField
        {...frame}
        valueText={selectedRecord ? getValueText(selectedRecord) : null}
        errorCode={fieldState.error?.message}
        onPress={() => {
          Keyboard.dismiss();
          setSheet({ kind: 'list' });
        }}
      />
      {sheet?.kind === 'list' && (
        <PickerSheet
          title={frame.label}
          query={query}
          describeItem={describeItem}
          empty={empty}
          onSelect={(item) => selectId(item.id)}
          onDismiss={closeSheet}
          renderFooter={(search) => (
            <ButtonRow
              buttons={[
                Boolean(frame.isOptional && field.value) && {
                  label: t('common.actions.clear'),
                  variant: 'secondary',
                  onPress: () => selectId(null),
                },
                create !== undefined && {
                  label: create.label,
                  icon: 'add',
                  variant: 'secondary',
                  onPress: () => setSheet({ kind: 'create', initialText: search }),
                },
              ]}
            />
          )}
        />
      )}
      {sheet?.kind === 'create' &&
        create?.renderSheet({ initialText: sheet.initialText, onCreated: selectId, onDismiss: closeSheet })}
    </>
  );
}
