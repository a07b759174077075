import { canWrite } from '@eixo/domain';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listAggregates } from '@/entities/aggregate';
import { listDrivers } from '@/entities/driver';
import { describePerson, type Person, type PersonCollection } from '@/entities/person';
import type { LocalQuery } from '@/shared/database';
import type { SearchParams } from '@/shared/form';
import { useRouteFilter } from '@/shared/navigation';
import { usePagedQuery, useWorkspace } from '@/shared/session';
import { FilterChips, memoizeRow, Row, RowGroup, SegmentedControl } from '@/shared/ui';
import { ListScreen } from '@/widgets/screen';

const FILTERS = ['active', 'archived'] as const;
const COLLECTIONS = ['aggregates', 'drivers'] as const;

const QUERIES: Record<PersonCollection, LocalQuery<SearchParams & { archived: boolean }, Person[]>> = {
  aggregates: listAggregates,
  drivers: listDrivers,
};

const PersonCard = memoizeRow(function PersonCard({
  collection,
  person,
}: {
  collection: PersonCollection;
  person: Person;
}) {
  return (
    <RowGroup>
      <Row {...describePerson(person)} onPress={() => router.push(`/${collection}/${person.id}`)} />
    </RowGroup>
  );
});

/** The lists of aggregates and drivers, which switch between each other in place. */
export function PersonListScreen({ initialCollection }: { initialCollection: PersonCollection }): ReactNode {
  const { t } = useTranslation();
  const { role } = useWorkspace();
  const [collection, setCollection] = useState(initialCollection);
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useRouteFilter('filter', FILTERS);
  const archived = filter === 'archived';
  const people = usePagedQuery(QUERIES[collection], { search, archived });

  return (
    <ListScreen
      title={t(`trips.${collection}.title`)}
      items={people}
      renderItem={(person) => <PersonCard collection={collection} person={person} />}
      search={{ value: search, onChange: setSearch, placeholder: t('trips.people.searchPlaceholder') }}
      add={
        !archived &&
        canWrite(role, collection) && {
          label: t(`trips.${collection}.new`),
          onPress: () => router.push(`/${collection}/new`),
        }
      }
      empty={{
        icon: archived ? 'archive-outline' : 'people-outline',
        title: t(archived ? 'trips.people.archivedTitle' : `trips.${collection}.emptyTitle`),
        hint: t(archived ? 'trips.people.archivedHint' : `trips.${collection}.emptyHint`),
      }}
    >
      <SegmentedControl<PersonCollection>
        choices={COLLECTIONS.map((value) => ({ value, label: t(`trips.${value}.title`) }))}
        value={collection}
        onChange={setCollection}
      />
      <FilterChips
        choices={FILTERS.map((value) => ({ value, label: t(`common.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
    </ListScreen>
  );
}
