import { spacing } from '@eixo/design-tokens';
import { normalizeIdentifier } from '@eixo/domain';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/shared/i18n';
import { useLocalQuery } from '@/shared/session';
import { Divider, NoResultsState, Notice, Row, RowGroup, SearchField, Sheet } from '@/shared/ui';

import { InvoiceKeyRow, type InvoiceKeyEditing } from './InvoiceKeyRow';
import { hasKeyProblem, reviewInvoiceKeys } from './invoiceKeyReview';
import { findKeysOnOtherLoads } from './queries';

const PREVIEW_ROW_COUNT = 5;

interface InvoiceKeyListProps {
  loadId: string;
  keys: string[];
  /** Absent for a read-only list. */
  editing?: InvoiceKeyEditing;
}

/** The first few keys, those with a problem first. The rest are in a virtualized sheet. */
export function InvoiceKeyList({ loadId, keys, editing }: InvoiceKeyListProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const [search, setSearch] = useState<string | null>(null);
  const keysOnOtherLoads = useLocalQuery(findKeysOnOtherLoads, { keys, loadId }).data;
  const reviews = useMemo(() => reviewInvoiceKeys(keys, new Map(keysOnOtherLoads)), [keys, keysOnOtherLoads]);
  if (keys.length === 0) return null;

  const keyCount = formatNumber(keys.length);
  const problemCount = reviews.filter(hasKeyProblem).length;
  const searchedText = normalizeIdentifier(search ?? '');
  const sheetEditing = editing && {
    ...editing,
    onFix: (key: string) => {
      setSearch(null);
      editing.onFix(key);
    },
  };

  return (
    <>
      {problemCount > PREVIEW_ROW_COUNT && (
        <Notice tone="warning" message={t('loads.keys.problemCount', { count: problemCount })} />
      )}
      <RowGroup>
        {reviews.slice(0, PREVIEW_ROW_COUNT).map((review) => (
          <InvoiceKeyRow key={review.key} review={review} editing={editing} />
        ))}
        {keys.length > PREVIEW_ROW_COUNT && (
          <Row
            title={t('loads.keys.seeAll', { keyCount })}
            titleColor="primary"
            onPress={() => setSearch('')}
          />
        )}
      </RowGroup>
      {search !== null && (
        <Sheet
          isList
          title={t('loads.keys.countedTitle', { keyCount })}
          header={<SearchField value={search} onChange={setSearch} />}
          onDismiss={() => setSearch(null)}
        >
          <FlashList
            data={reviews.filter(({ key }) => key.includes(searchedText))}
            keyExtractor={({ key }) => key}
            renderItem={({ item }) => <InvoiceKeyRow review={item} editing={sheetEditing} />}
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={<NoResultsState search={search} />}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingHorizontal: spacing.screen }}
          />
        </Sheet>
      )}
    </>
  );
}
