import type { Tone } from '@eixo/design-tokens';
import type { Load, LoadStatus } from '@eixo/domain';

export const LOAD_STATUS_TONES: Record<LoadStatus, Tone> = {
  draft: 'neutral',
  ready: 'brand',
  awaitingCheck: 'warning',
  checked: 'success',
  discrepancy: 'danger',
  inTransit: 'info',
  delivered: 'success',
  cancelled: 'neutral',
};

export type LoadActionName =
  | 'complete'
  | 'sendToCheck'
  | 'assignToTrip'
  | 'checkNow'
  | 'checkAgain'
  | 'acceptDiscrepancy'
  | 'openTrip'
  | 'bill'
  | 'openReceivable';

interface LoadStepDisplay {
  /** The index in the detail screen's stepper. */
  stageIndex: number | null;
  /** The bottom bar, with the primary action last. */
  barActions: LoadActionName[];
}

/** What happens next to a load. It is finer than the status, which ignores the trip and the receivable. */
export const LOAD_STEPS = {
  complete: { stageIndex: 0, barActions: ['complete'] },
  dispatch: { stageIndex: 0, barActions: ['sendToCheck', 'assignToTrip'] },
  check: { stageIndex: 0, barActions: ['assignToTrip', 'checkNow'] },
  resolveDiscrepancy: { stageIndex: 1, barActions: ['checkAgain', 'acceptDiscrepancy'] },
  assign: { stageIndex: 1, barActions: ['assignToTrip'] },
  depart: { stageIndex: 1, barActions: ['openTrip'] },
  deliver: { stageIndex: 2, barActions: ['openTrip'] },
  bill: { stageIndex: 3, barActions: ['bill'] },
  delivered: { stageIndex: 3, barActions: ['openReceivable'] },
  cancelled: { stageIndex: null, barActions: [] },
} satisfies Record<string, LoadStepDisplay>;

export type LoadStep = keyof typeof LOAD_STEPS;

/** `isUnbilled` is `false` for a role that does not see billing. */
export function getLoadStep(load: Load, isUnbilled: boolean): LoadStep {
  const stepAfterCheck = load.trip ? 'depart' : 'assign';
  const steps: Record<LoadStatus, LoadStep> = {
    draft: 'complete',
    ready: 'dispatch',
    awaitingCheck: 'check',
    checked: stepAfterCheck,
    discrepancy: load.check?.acceptance ? stepAfterCheck : 'resolveDiscrepancy',
    inTransit: 'deliver',
    delivered: isUnbilled ? 'bill' : 'delivered',
    cancelled: 'cancelled',
  };
  return steps[load.status];
}
