import { spacing } from '@eixo/design-tokens';
import { formatReference, getCombinedCapacityKg, getTotalWeightKg, type Load } from '@eixo/domain';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getLoadTitle, LoadRow } from '@/entities/load';
import { sendTripCommand, type TripOverview } from '@/entities/trip';
import { useAction, useFeedback } from '@/shared/feedback';
import { useWorkspace } from '@/shared/session';
import { ActionSheet, Card, RowGroup, Section, Text } from '@/shared/ui';

import { AddLoadsSheet } from './AddLoadsSheet';
import { WeightMeter } from './WeightMeter';

export function TripLoadsSection({ overview }: { overview: TripOverview }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { showMessage } = useFeedback();
  const [isAdding, setIsAdding] = useState(false);
  const [menuLoad, setMenuLoad] = useState<Load | null>(null);
  const { trip, loads, vehicles } = overview;
  const isPlanned = trip.status === 'planned';

  const remove = useAction(async ({ id, number }: Load) => {
    await sendTripCommand(workspace, { action: 'removeLoad', tripId: trip.id, loadId: id });
    showMessage(t('trips.loads.removed', { reference: formatReference('loads', number) }));
  });

  return (
    <Section
      title={t('trips.loads.title')}
      action={isPlanned && { label: t('trips.loads.add'), onPress: () => setIsAdding(true) }}
    >
      {loads.length === 0 ? (
        <Card>
          <Text variant="detail" color="muted">
            {t('trips.loads.none')}
          </Text>
        </Card>
      ) : (
        <RowGroup>
          {loads.map((load) => (
            <LoadRow key={load.id} load={load} onPress={isPlanned ? () => setMenuLoad(load) : undefined} />
          ))}
          <View style={{ paddingVertical: spacing.md }}>
            <WeightMeter weightKg={getTotalWeightKg(loads)} capacityKg={getCombinedCapacityKg(vehicles)} />
          </View>
        </RowGroup>
      )}
      {isAdding && <AddLoadsSheet overview={overview} onDismiss={() => setIsAdding(false)} />}
      {menuLoad && (
        <ActionSheet
          title={getLoadTitle(menuLoad)}
          onDismiss={() => setMenuLoad(null)}
          actions={[
            {
              label: t('trips.loads.open'),
              icon: 'cube-outline',
              onPress: () => router.push(`/loads/${menuLoad.id}`),
            },
            {
              label: t('trips.loads.remove'),
              icon: 'remove-circle-outline',
              isDestructive: true,
              onPress: () => remove.run(menuLoad),
            },
          ]}
        />
      )}
    </Section>
  );
}
