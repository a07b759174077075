import { canRead } from '@eixo/domain';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  countUnsettledTaxDocuments,
  listTaxDocuments,
  TAX_DOCUMENT_FILTERS,
  TaxDocumentCard,
} from '@/entities/taxDocument';
import { MonthArchiveSheet } from '@/features/taxDocuments';
import { useRouteFilter } from '@/shared/navigation';
import { useCurrentUser, useLocalQuery, usePagedQuery } from '@/shared/session';
import { FilterChips, IconButton } from '@/shared/ui';
import { ListScreen } from '@/widgets/screen';

export function TaxDocumentListPage(): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const [search, setSearch] = useState('');
  const [isExporting, setIsExporting] = useState(false);
  const [filter, setFilter] = useRouteFilter('filter', TAX_DOCUMENT_FILTERS);
  const documents = usePagedQuery(listTaxDocuments, { filter, search });
  const counts = useLocalQuery(countUnsettledTaxDocuments, undefined);

  return (
    <>
      <ListScreen
        title={t('fiscal.list.title')}
        headerActions={
          canRead(role, 'taxDocumentContents') && (
            <IconButton
              icon="download-outline"
              label={t('fiscal.archive.action')}
              onPress={() => setIsExporting(true)}
            />
          )
        }
        items={documents}
        renderItem={(document) => <TaxDocumentCard document={document} />}
        search={{ value: search, onChange: setSearch, placeholder: t('fiscal.list.searchPlaceholder') }}
        empty={
          filter === 'all'
            ? {
                icon: 'document-text-outline',
                title: t('fiscal.list.emptyTitle'),
                hint: t('fiscal.list.emptyHint'),
                action: { label: t('fiscal.list.openLoads'), onPress: () => router.push('/loads') },
              }
            : {
                icon: 'document-text-outline',
                tone: 'neutral',
                title: t('fiscal.list.filteredTitle'),
                hint: t('fiscal.list.filteredHint'),
              }
        }
      >
        <FilterChips
          choices={TAX_DOCUMENT_FILTERS.map((value) => ({
            value,
            label: value === 'all' ? t('common.all') : t(`fiscal.stages.${value}`),
            count: counts.data?.[value],
          }))}
          value={filter}
          onChange={setFilter}
        />
      </ListScreen>
      {isExporting && <MonthArchiveSheet onDismiss={() => setIsExporting(false)} />}
    </>
  );
}
