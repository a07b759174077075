import { canRunTripCommand } from '@eixo/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TRIP_STATUS_POLICIES, type TripOverview } from '@/entities/trip';
import { useTripSheetAction } from '@/features/tripSheet';
import { useWorkspace } from '@/shared/session';
import { ActionMenu } from '@/shared/ui';

import type { TripSheet } from './TripSheets';

export function TripMenu({
  overview,
  onOpenSheet,
}: {
  overview: TripOverview;
  onOpenSheet(sheet: TripSheet): void;
}): ReactNode {
  const { t } = useTranslation();
  const { role } = useWorkspace();
  const { trip } = overview;
  const { cancelAction, canRecordCiot } = TRIP_STATUS_POLICIES[trip.status];

  return (
    <ActionMenu
      actions={[
        trip.status === 'planned' && {
          label: t('trips.edit'),
          icon: 'create-outline',
          onPress: () => router.push(`/trips/${trip.id}/edit`),
        },
        canRecordCiot &&
          trip.ciotSource !== 'gateway' && {
            label: t('trips.ciot.enter'),
            icon: 'keypad-outline',
            onPress: () => onOpenSheet({ kind: 'manualCiot' }),
          },
        useTripSheetAction(overview),
        cancelAction !== null &&
          canRunTripCommand(role, cancelAction) && {
            label: t(`trips.${cancelAction}.action`),
            icon: 'close-circle-outline',
            isDestructive: true,
            onPress: () => onOpenSheet({ kind: cancelAction }),
          },
      ]}
    />
  );
}
