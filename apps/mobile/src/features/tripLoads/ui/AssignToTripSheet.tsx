import { formatReference, type Load, type Trip } from '@eixo/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listPlannedTrips, sendTripCommand, useDescribeTrip } from '@/entities/trip';
import { useAction, useFeedback } from '@/shared/feedback';
import { PickerSheet } from '@/shared/form';
import { useWorkspace } from '@/shared/session';
import { Button } from '@/shared/ui';

/** Puts `load` on a planned trip, or opens the form of a new trip for it. */
export function AssignToTripSheet({ load, onDismiss }: { load: Load; onDismiss(): void }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { showMessage } = useFeedback();
  const describeTrip = useDescribeTrip();
  const reference = formatReference('loads', load.number);

  const assign = useAction(async (trip: Trip) => {
    await sendTripCommand(workspace, { action: 'addLoads', tripId: trip.id, loadIds: [load.id] });
    showMessage(
      t('trips.loads.assigned', { reference, tripReference: formatReference('trips', trip.number) }),
    );
    onDismiss();
  });

  return (
    <PickerSheet
      title={t('trips.loads.assignTitle', { reference })}
      query={listPlannedTrips}
      describeItem={(trip) => ({ ...describeTrip(trip), badge: undefined })}
      empty={{
        icon: 'navigate-outline',
        title: t('trips.loads.noPlannedTripTitle'),
        hint: t('trips.loads.noPlannedTripHint'),
      }}
      onSelect={assign.run}
      onDismiss={onDismiss}
      renderFooter={() => (
        <Button
          label={t(assign.isRunning ? 'trips.loads.assigning' : 'trips.new')}
          icon="add"
          variant="secondary"
          isLoading={assign.isRunning}
          onPress={() => {
            onDismiss();
            router.push(`/trips/new?loadId=${load.id}`);
          }}
        />
      )}
    />
  );
}
