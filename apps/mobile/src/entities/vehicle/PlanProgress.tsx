import type { PlanState, PlanStatus } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/shared/i18n';
import { Badge, Column, Inline, ProgressBar, Text } from '@/shared/ui';

import { PLAN_STATUS_TONES } from './status';

export function PlanStatusBadge({ status }: { status: PlanStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`fleet.planStatuses.${status}`)} tone={PLAN_STATUS_TONES[status]} />;
}

function useRemainingText({ unit, amount }: PlanState['remaining']): string {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  if (amount === 0) return t('fleet.plan.dueNow');
  const count = Math.abs(amount);
  const interval = unit === 'km' ? formatDistance(count) : t('fleet.plan.dayCount', { count });
  return t(amount > 0 ? 'fleet.plan.remaining' : 'fleet.plan.exceeded', { interval });
}

/** A plan's type, what is left of its interval, and its progress bar. */
export function PlanProgress({ state }: { state: PlanState }): ReactNode {
  const { t } = useTranslation();
  const tone = PLAN_STATUS_TONES[state.status];
  return (
    <Column gap="sm">
      <Inline>
        <Text variant="detail" weight="semibold" fill>
          {t(`fleet.serviceTypes.${state.plan.type}`)}
        </Text>
        <Text variant="detail" weight="medium" color={state.status === 'ok' ? 'muted' : tone} tabular>
          {useRemainingText(state.remaining)}
        </Text>
      </Inline>
      <ProgressBar progress={state.progress} tone={tone} />
    </Column>
  );
}
