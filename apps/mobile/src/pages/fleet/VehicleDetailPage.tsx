import { canRead, canWrite, listPlanStates, type PlanState, type Vehicle } from '@eixo/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openServiceForm } from '@/entities/service';
import { listVehiclePlans, PlanStatusBadge } from '@/entities/vehicle';
import { useRemovalActions } from '@/features/removal';
import { useLocalQuery, useRecord, useToday, useWorkspace } from '@/shared/session';
import { ActionMenu, Badge, ButtonRow, DetailHeader, Plate, QueryView } from '@/shared/ui';
import {
  OdometerCard,
  PlanSection,
  ServiceCostSection,
  ServiceHistorySection,
  SpecificationSection,
} from '@/widgets/fleet';
import { RecordScreen, Screen } from '@/widgets/screen';

export function VehicleDetailPage(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen title={t('fleet.vehicle.title')} query={useRecord('vehicles', id)}>
      {(vehicle) => <VehicleDetail vehicle={vehicle} />}
    </RecordScreen>
  );
}

function VehicleDetail({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const { role } = useWorkspace();
  const today = useToday();
  const { data: plans, ...planQuery } = useLocalQuery(listVehiclePlans, { vehicleId: vehicle.id });
  const planStates = plans && listPlanStates(plans, vehicle.odometerKm, today);
  const suggestedType = planStates?.find(({ status }) => status !== 'ok')?.plan.type;
  const removalActions = useRemovalActions('vehicles', vehicle, vehicle.plate);

  return (
    <Screen
      title={t('fleet.vehicle.title')}
      headerActions={
        canWrite(role, 'vehicles') && (
          <ActionMenu
            actions={[
              {
                label: t('fleet.vehicle.edit'),
                icon: 'create-outline',
                onPress: () => router.push(`/vehicles/${vehicle.id}/edit`),
              },
              ...removalActions,
            ]}
          />
        )
      }
      bottomBar={
        canWrite(role, 'serviceRecords') &&
        !vehicle.archived && (
          <ButtonRow
            buttons={[
              vehicle.kind !== 'trailer' && {
                label: t('fleet.service.refuel'),
                variant: 'secondary',
                onPress: () => openServiceForm(vehicle.id, 'refuelling'),
              },
              { label: t('fleet.service.log'), onPress: () => openServiceForm(vehicle.id, suggestedType) },
            ]}
          />
        )
      }
    >
      <QueryView query={{ ...planQuery, data: planStates }}>
        {(states) => (
          <>
            <VehicleHeader vehicle={vehicle} planStates={states} />
            <OdometerCard vehicle={vehicle} />
            <PlanSection vehicle={vehicle} planStates={states} />
            {canRead(role, 'serviceRecords') && (
              <>
                <ServiceHistorySection vehicleId={vehicle.id} />
                <ServiceCostSection vehicleId={vehicle.id} />
              </>
            )}
            <SpecificationSection vehicle={vehicle} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function VehicleHeader({ vehicle, planStates }: { vehicle: Vehicle; planStates: PlanState[] }): ReactNode {
  const { t } = useTranslation();
  const [nextState] = planStates;
  const dueCount = planStates.filter(({ status }) => status === 'due').length;

  function getHeadline(): string {
    if (vehicle.archived) return t('fleet.detail.headlines.archived');
    if (!nextState) return t('fleet.detail.headlines.noPlan');
    if (dueCount > 1) return t('fleet.detail.headlines.severalDue', { count: dueCount });
    return t(`fleet.detail.headlines.${nextState.status}`, {
      type: t(`fleet.serviceTypes.${nextState.plan.type}`),
    });
  }

  return (
    <DetailHeader
      badges={
        <>
          {vehicle.archived ? (
            <Badge label={t('fleet.vehicle.archived')} tone="neutral" />
          ) : (
            nextState && <PlanStatusBadge status={nextState.status} />
          )}
          {!vehicle.owned && <Badge label={t('fleet.vehicle.thirdParty')} tone="neutral" />}
        </>
      }
      accessory={<Plate plate={vehicle.plate} />}
      headline={getHeadline()}
      subtitle={vehicle.model}
    />
  );
}
