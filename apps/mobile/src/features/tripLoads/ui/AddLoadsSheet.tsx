import { DomainError, getCombinedCapacityKg, getTotalWeightKg, LIMITS, type Load } from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getLoadTitle, useCargoSummary } from '@/entities/load';
import { listAssignableLoads, sendTripCommand, type TripOverview } from '@/entities/trip';
import { ActionError, useFeedback, useInlineAction } from '@/shared/feedback';
import { PickerSheet } from '@/shared/form';
import { useWorkspace } from '@/shared/session';
import { Button, Icon } from '@/shared/ui';

import { WeightMeter } from './WeightMeter';

/** Selects any number of waiting loads, and shows the trip's weight with them. */
export function AddLoadsSheet({
  overview: { trip, loads, vehicles },
  onDismiss,
}: {
  overview: TripOverview;
  onDismiss(): void;
}): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { showMessage } = useFeedback();
  const getCargoSummary = useCargoSummary();
  const [selectedLoads, setSelectedLoads] = useState<Load[]>([]);
  const loadIds = selectedLoads.map(({ id }) => id);

  const add = useInlineAction(async () => {
    if (loadIds.length === 0) throw new DomainError('trips.noLoadSelected');
    if (new Set([...trip.loadIds, ...loadIds]).size > LIMITS.loadsPerTrip)
      throw new DomainError('common.tooManyLoads');
    try {
      await sendTripCommand(workspace, { action: 'addLoads', tripId: trip.id, loadIds });
    } catch (error) {
      // A refused load disappears from the list, where the user could no longer deselect it.
      if (error instanceof DomainError)
        setSelectedLoads(selectedLoads.filter(({ id }) => id !== error.params.loadId));
      throw error;
    }
    showMessage(t('trips.loads.added', { count: loadIds.length }));
    onDismiss();
  });

  return (
    <PickerSheet
      title={t('trips.loads.addTitle')}
      query={listAssignableLoads}
      describeItem={(load) => ({
        title: getLoadTitle(load),
        subtitle: [getCargoSummary(load), load.destination].filter(Boolean).join(' · '),
        leading: loadIds.includes(load.id) ? (
          <View role="img" aria-label={t('trips.loads.selected')}>
            <Icon name="checkmark-circle" size={26} color="primary" />
          </View>
        ) : (
          <Icon name="ellipse-outline" size={26} color="muted" />
        ),
      })}
      empty={{
        icon: 'cube-outline',
        title: t('trips.loads.noneAvailableTitle'),
        hint: t('trips.loads.noneAvailableHint'),
      }}
      onSelect={(load) =>
        setSelectedLoads(
          loadIds.includes(load.id)
            ? selectedLoads.filter(({ id }) => id !== load.id)
            : [...selectedLoads, load],
        )
      }
      onDismiss={onDismiss}
      renderFooter={() => (
        <>
          <ActionError action={add} />
          <WeightMeter
            weightKg={getTotalWeightKg([
              ...loads.filter(({ id }) => !loadIds.includes(id)),
              ...selectedLoads,
            ])}
            capacityKg={getCombinedCapacityKg(vehicles)}
          />
          <Button
            label={t('trips.loads.addSelected', { count: loadIds.length })}
            variant={loadIds.length > 0 ? 'primary' : 'blocked'}
            isLoading={add.isRunning}
            onPress={add.run}
          />
        </>
      )}
    />
  );
}
