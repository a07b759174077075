import type { Tone } from '@eixo/design-tokens';
import type { TripStatus } from '@eixo/domain';

/** The statuses that a completed trip passes through, in order. */
export const TRIP_STEPS: TripStatus[] = ['planned', 'started', 'delivered', 'closed'];

interface TripStatusPolicy {
  tone: Tone;
  /** The transition to the next step. */
  nextAction: 'start' | 'deliver' | 'close' | null;
  /** The transition that ends the trip early. */
  cancelAction: 'cancel' | 'abort' | null;
  canRecordCiot: boolean;
}

export const TRIP_STATUS_POLICIES: Record<TripStatus, TripStatusPolicy> = {
  planned: { tone: 'neutral', nextAction: 'start', cancelAction: 'cancel', canRecordCiot: true },
  started: { tone: 'info', nextAction: 'deliver', cancelAction: 'abort', canRecordCiot: true },
  delivered: { tone: 'brand', nextAction: 'close', cancelAction: null, canRecordCiot: false },
  closed: { tone: 'success', nextAction: null, cancelAction: null, canRecordCiot: false },
  cancelled: { tone: 'danger', nextAction: null, cancelAction: null, canRecordCiot: false },
};
