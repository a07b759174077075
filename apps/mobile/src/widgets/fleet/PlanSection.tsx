import { spacing } from '@eixo/design-tokens';
import { canWrite, forecastPlan, type MaintenancePlan, type PlanState, type Vehicle } from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openServiceForm } from '@/entities/service';
import { PlanProgress } from '@/entities/vehicle';
import { PlanSheet } from '@/features/maintenancePlans';
import { useDeleteAction } from '@/features/removal';
import { useFormatter } from '@/shared/i18n';
import { useToday, useWorkspace } from '@/shared/session';
import { ActionMenu, Card, Column, Inline, Section, Text } from '@/shared/ui';

export function PlanSection({
  vehicle,
  planStates,
}: {
  vehicle: Vehicle;
  planStates: PlanState[];
}): ReactNode {
  const { t } = useTranslation();
  const isEditable = canWrite(useWorkspace().role, 'maintenancePlans');
  const [sheet, setSheet] = useState<{ plan?: MaintenancePlan } | null>(null);

  return (
    <Section
      title={t('fleet.plan.section')}
      action={isEditable && { label: t('fleet.plan.add'), onPress: () => setSheet({}) }}
    >
      {planStates.length === 0 && (
        <Card>
          <Text variant="detail" color="muted">
            {t('fleet.plan.emptyHint')}
          </Text>
        </Card>
      )}
      {planStates.map((state) => (
        <Card key={state.plan.id}>
          <PlanProgress state={state} />
          <Inline>
            <PlanSchedule plan={state.plan} vehicle={vehicle} />
            {isEditable && <PlanMenu plan={state.plan} onEdit={() => setSheet({ plan: state.plan })} />}
          </Inline>
        </Card>
      ))}
      {sheet && <PlanSheet vehicle={vehicle} plan={sheet.plan} onDismiss={() => setSheet(null)} />}
    </Section>
  );
}

function PlanSchedule({ plan, vehicle }: { plan: MaintenancePlan; vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDistance } = useFormatter();
  const forecast = forecastPlan(plan, vehicle, useToday());
  const distance = plan.everyKm && formatDistance(plan.everyKm);
  const days = plan.everyDays && t('fleet.plan.dayCount', { count: plan.everyDays });

  return (
    <Column gap="xs" fill>
      <Text variant="caption" color="muted">
        {distance && days
          ? t('fleet.plan.everyEither', { distance, days })
          : t('fleet.plan.every', { interval: distance ?? days })}
      </Text>
      <Text variant="caption" color={forecast ? 'text' : 'muted'}>
        {forecast
          ? t(forecast.isEstimate ? 'fleet.plan.dueAround' : 'fleet.plan.dueOn', {
              date: formatDate(forecast.date),
            })
          : t('fleet.plan.lastDone', { date: formatDate(plan.lastDate) })}
      </Text>
    </Column>
  );
}

function PlanMenu({ plan, onEdit }: { plan: MaintenancePlan; onEdit(): void }): ReactNode {
  const { t } = useTranslation();
  const planName = t('fleet.plan.name', { type: t(`fleet.serviceTypes.${plan.type}`) });
  const deleteAction = useDeleteAction({ collection: 'maintenancePlans', id: plan.id }, planName, {
    onDeleted: () => undefined,
  });
  return (
    <Column style={{ margin: -spacing.sm }}>
      <ActionMenu
        actions={[
          {
            label: t('fleet.service.log'),
            icon: 'construct-outline',
            onPress: () => openServiceForm(plan.vehicleId, plan.type),
          },
          { label: t('fleet.plan.edit'), icon: 'create-outline', onPress: onEdit },
          { ...deleteAction, label: t('fleet.plan.delete') },
        ]}
      />
    </Column>
  );
}
