import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { countOpenQuotes, listQuotes, QUOTE_FILTERS, QuoteCard } from '@/entities/quote';
import { useQuoteExpiry } from '@/features/quotes';
import { useRouteFilter } from '@/shared/navigation';
import { useLocalQuery, usePagedQuery, useToday } from '@/shared/session';
import { FilterChips } from '@/shared/ui';
import { ListScreen } from '@/widgets/screen';

export function QuoteListPage(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useRouteFilter('filter', QUOTE_FILTERS);
  const quotes = usePagedQuery(listQuotes, { filter, search, today });
  const counts = useLocalQuery(countOpenQuotes, { today }).data;
  useQuoteExpiry(counts?.lapsed ?? 0);

  const choices = QUOTE_FILTERS
    // Only Home's tile links to `open`, which joins the next two chips.
    .filter((value) => value !== 'open' || filter === 'open')
    .map((value) => ({
      value,
      label: t(`quotes.filters.${value}`),
      count: value === 'open' || value === 'draft' || value === 'sent' ? counts?.[value] : undefined,
    }));

  return (
    <ListScreen
      isTab
      title={t('common.tabs.quotes')}
      items={quotes}
      renderItem={(quote) => <QuoteCard quote={quote} />}
      search={{ value: search, onChange: setSearch, placeholder: t('quotes.list.searchPlaceholder') }}
      add={{ label: t('quotes.new'), onPress: () => router.push('/quotes/new') }}
      empty={{
        icon: 'document-text-outline',
        title: t(filter === 'all' ? 'quotes.list.emptyTitle' : 'quotes.list.emptyFilterTitle'),
        hint: t(filter === 'all' ? 'quotes.list.emptyHint' : 'quotes.list.emptyFilterHint'),
      }}
    >
      <FilterChips choices={choices} value={filter} onChange={setFilter} />
    </ListScreen>
  );
}
