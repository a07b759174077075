import type { Tone } from '@eixo/design-tokens';
import type { Conference } from '@eixo/domain';

import type { SyncState } from '@/shared/outbox';
import type { IconName } from '@/shared/ui';

/** A conference as this phone knows it: from the cache, or from the outbox while it is not synced. */
export interface LocalConference extends Conference {
  syncState: SyncState;
}

export const CONFERENCE_RESULT_DISPLAY: Record<Conference['result'], { tone: Tone; icon: IconName }> = {
  ok: { tone: 'success', icon: 'checkmark-circle' },
  discrepancy: { tone: 'danger', icon: 'alert-circle' },
};
