import { canWrite, formatTaxId } from '@eixo/domain';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactRows, type Person, type PersonCollection } from '@/entities/person';
import { listRecentPersonTrips, TripRow } from '@/entities/trip';
import { useAnonymizeAction } from '@/features/anonymization';
import { useRemovalActions } from '@/features/removal';
import { useLocalQuery, useWorkspace } from '@/shared/session';
import {
  ActionMenu,
  Badge,
  Button,
  Card,
  DetailHeader,
  QueryView,
  RowGroup,
  Section,
  Text,
  ValueRow,
} from '@/shared/ui';
import { Screen } from '@/widgets/screen';

const TRIP_COLUMNS = { aggregates: 'aggregate_id', drivers: 'driver_id' } as const;

interface PersonDetailScreenProps extends PropsWithChildren {
  collection: PersonCollection;
  person: Person;
}

/** An aggregate or driver with their recent trips. `children` go between the two. */
export function PersonDetailScreen({ collection, person, children }: PersonDetailScreenProps): ReactNode {
  const { t } = useTranslation();
  const canEdit = canWrite(useWorkspace().role, collection);
  const removalActions = useRemovalActions(collection, person, person.name);
  const anonymizeAction = useAnonymizeAction(collection, person);
  const recentTrips = useLocalQuery(listRecentPersonTrips, {
    column: TRIP_COLUMNS[collection],
    id: person.id,
  });

  return (
    <Screen
      title={t(`trips.${collection}.detailTitle`)}
      headerActions={canEdit && <ActionMenu actions={[...removalActions, anonymizeAction]} />}
      bottomBar={
        canEdit && (
          <Button
            label={t('common.actions.edit')}
            variant="secondary"
            onPress={() => router.push(`/${collection}/${person.id}/edit`)}
          />
        )
      }
    >
      <DetailHeader
        badges={person.archived ? <Badge label={t('trips.people.archived')} tone="neutral" /> : undefined}
        headline={person.name}
      />
      <Card>
        <ValueRow label={t(`trips.${collection}.taxId`)} value={formatTaxId(person.taxId)} />
        {'rntrc' in person && <ValueRow label={t('trips.aggregates.rntrc')} value={person.rntrc || '—'} />}
      </Card>
      <ContactRows phone={person.phone} />
      {children}
      <Section title={t('trips.people.recentTrips')}>
        <QueryView query={recentTrips}>
          {(trips) =>
            trips.length > 0 ? (
              <RowGroup>
                {trips.map((trip) => (
                  <TripRow key={trip.id} trip={trip} />
                ))}
              </RowGroup>
            ) : (
              <Card>
                <Text variant="detail" color="muted">
                  {t('trips.people.noTrips')}
                </Text>
              </Card>
            )
          }
        </QueryView>
      </Section>
    </Screen>
  );
}
