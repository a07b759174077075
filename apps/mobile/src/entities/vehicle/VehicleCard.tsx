import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/shared/i18n';
import { Badge, Card, Column, Divider, Inline, memoizeRow, Plate, Text } from '@/shared/ui';

import { PlanProgress, PlanStatusBadge } from './PlanProgress';
import type { FleetItem } from './queries';

export const VehicleCard = memoizeRow(function VehicleCard({
  item: { vehicle, planStates },
}: {
  item: FleetItem;
}) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const [nextState, ...laterStates] = vehicle.archived ? [] : planStates;
  const shownStates = nextState ? [nextState, ...laterStates.filter(({ status }) => status === 'due')] : [];

  return (
    <Card onPress={() => router.push(`/vehicles/${vehicle.id}`)}>
      <Column>
        <Inline justify="space-between">
          <Plate plate={vehicle.plate} />
          <Inline gap="xs">
            {!vehicle.owned && <Badge label={t('fleet.vehicle.thirdParty')} tone="neutral" />}
            {nextState && <PlanStatusBadge status={nextState.status} />}
          </Inline>
        </Inline>
        <Inline gap="md">
          <Text weight="semibold" numberOfLines={2} fill>
            {vehicle.model}
          </Text>
          <Text variant="detail" color="muted" tabular>
            {formatDistance(vehicle.odometerKm)}
          </Text>
        </Inline>
        {!vehicle.archived && <Divider />}
        {shownStates.map((state) => (
          <PlanProgress key={state.plan.id} state={state} />
        ))}
        {!vehicle.archived && !nextState && (
          <Text variant="detail" color="muted">
            {t('fleet.detail.headlines.noPlan')}
          </Text>
        )}
      </Column>
    </Card>
  );
});
