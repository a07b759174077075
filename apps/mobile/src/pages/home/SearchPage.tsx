import type { Load } from '@eixo/domain';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeCustomer } from '@/entities/customer';
import { LoadRow } from '@/entities/load';
import { QuoteRow } from '@/entities/quote';
import { searchRecords, type SearchResults } from '@/entities/search';
import { TripRow } from '@/entities/trip';
import { VehicleRow } from '@/entities/vehicle';
import { canOpenRoute } from '@/shared/navigation';
import { useLocalQuery, useToday, useWorkspace } from '@/shared/session';
import { EmptyState, NoResultsState, QueryView, Row, RowGroup, SearchField, Section } from '@/shared/ui';
import { HistoryProgress } from '@/widgets/home';
import { Screen } from '@/widgets/screen';

export function SearchPage(): ReactNode {
  const { t } = useTranslation();
  const { role } = useWorkspace();
  const [search, setSearch] = useState('');
  const query = useLocalQuery(searchRecords, { role, search, today: useToday() });

  return (
    <Screen
      title={t('common.actions.search')}
      headerContent={<SearchField value={search} onChange={setSearch} autoFocus />}
    >
      <HistoryProgress />
      <QueryView query={query}>
        {(results) =>
          results ? (
            <ResultSections results={results} search={search} />
          ) : (
            <EmptyState
              icon="search-outline"
              title={t('home.search.title')}
              hint={t(`home.search.hints.${role}`)}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function ResultSections({ results, search }: { results: SearchResults; search: string }): ReactNode {
  const { t } = useTranslation();
  const { role } = useWorkspace();
  const openLoad = ({ id }: Load): void =>
    router.push(canOpenRoute(role, 'loads') ? `/loads/${id}` : `/conference/${id}`);

  const sections = [
    {
      title: t('home.shortcuts.customers'),
      rows: results.customers.map((customer) => (
        <Row
          key={customer.id}
          {...describeCustomer(customer)}
          onPress={() => router.push(`/customers/${customer.id}`)}
        />
      )),
    },
    {
      title: t('common.tabs.fleet'),
      rows: results.vehicles.map((vehicle) => <VehicleRow key={vehicle.id} vehicle={vehicle} />),
    },
    {
      title: t('home.shortcuts.loads'),
      rows: results.loads.map((load) => <LoadRow key={load.id} load={load} onPress={() => openLoad(load)} />),
    },
    {
      title: t('common.tabs.trips'),
      rows: results.trips.map((trip) => <TripRow key={trip.id} trip={trip} />),
    },
    {
      title: t('common.tabs.quotes'),
      rows: results.quotes.map((quote) => <QuoteRow key={quote.id} quote={quote} />),
    },
  ].filter(({ rows }) => rows.length > 0);
  if (sections.length === 0) return <NoResultsState search={search} />;

  return sections.map(({ title, rows }) => (
    <Section key={title} title={title}>
      <RowGroup>{rows}</RowGroup>
    </Section>
  ));
}
