import type { Tone } from '@eixo/design-tokens';
import type { PlanStatus } from '@eixo/domain';

/** The label of a status is at `fleet.planStatuses.<status>`. */
export const PLAN_STATUS_TONES: Record<PlanStatus, Tone> = {
  ok: 'success',
  dueSoon: 'warning',
  due: 'danger',
};
