import { formatReference } from '@eixo/domain';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';

import { ActivitySection } from '@/entities/activity';
import { getTripOverview, TRIP_STATUS_POLICIES, type TripOverview } from '@/entities/trip';
import { useCiotRequest } from '@/features/ciot';
import { TripLoadsSection } from '@/features/tripLoads';
import { RouteSection } from '@/features/trips';
import { useLocalQuery, useRecord, useToday } from '@/shared/session';
import { RecordScreen, Screen } from '@/widgets/screen';
import { ManifestSection } from '@/widgets/taxDocuments';
import {
  DepartureChecklistCard,
  TripActionBar,
  TripFacts,
  TripHeader,
  TripMenu,
  type TripSheet,
  TripSheets,
} from '@/widgets/tripDetail';
import { TripFinanceSection } from '@/widgets/tripFinance';

export function TripDetailPage(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  // `useRecord` fetches a trip that the history sync has not reached yet.
  const isTripLoading = useRecord('trips', id).data === undefined;
  const query = useLocalQuery(getTripOverview, { tripId: id, today: useToday() });
  return (
    <RecordScreen
      title={t('trips.detail.title')}
      query={isTripLoading ? { ...query, data: undefined } : query}
    >
      {(overview) => <TripDetail overview={overview} />}
    </RecordScreen>
  );
}

function TripDetail({ overview }: { overview: TripOverview }): ReactNode {
  const { t } = useTranslation();
  const { trip } = overview;
  const { nextAction } = TRIP_STATUS_POLICIES[trip.status];
  const ciotRequest = useCiotRequest(trip.id);
  const [sheet, setSheet] = useState<TripSheet | null>(null);
  const scrollRef = useRef<ScrollView>(null);
  const manifestRef = useRef<View>(null);

  function scrollToManifest(): void {
    manifestRef.current?.measure((_x, y) => scrollRef.current?.scrollTo({ y }));
  }

  return (
    <Screen
      title={t('trips.detail.numberedTitle', { reference: formatReference('trips', trip.number) })}
      headerActions={<TripMenu overview={overview} onOpenSheet={setSheet} />}
      scrollRef={scrollRef}
      bottomBar={
        nextAction && (
          <TripActionBar
            overview={overview}
            action={nextAction}
            ciotRequest={ciotRequest}
            onOpenSheet={setSheet}
          />
        )
      }
    >
      <TripHeader overview={overview} />
      {trip.status === 'planned' && (
        <DepartureChecklistCard
          overview={overview}
          onOpenSheet={setSheet}
          onRequestCiot={ciotRequest.run}
          onShowManifest={scrollToManifest}
        />
      )}
      {trip.status === 'closed' && <TripFinanceSection trip={trip} />}
      <RouteSection trip={trip} onEditStop={(stopId) => setSheet({ kind: 'stop', stopId })} />
      {trip.status !== 'cancelled' && <TripLoadsSection overview={overview} />}
      <TripFacts overview={overview} />
      <View ref={manifestRef} collapsable={false}>
        <ManifestSection trip={trip} />
      </View>
      {trip.status !== 'closed' && <TripFinanceSection trip={trip} />}
      <ActivitySection collection="trips" recordId={trip.id} />
      {sheet && <TripSheets overview={overview} sheet={sheet} onDismiss={() => setSheet(null)} />}
    </Screen>
  );
}
