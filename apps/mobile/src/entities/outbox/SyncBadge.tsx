import type { Tone } from '@eixo/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SyncState } from '@/shared/outbox';
import { Badge } from '@/shared/ui';

const SYNC_TONES: Record<SyncState, Tone> = { pending: 'warning', refused: 'danger', synced: 'neutral' };

export function SyncBadge({ status }: { status: SyncState }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`conferences.syncStates.${status}`)} tone={SYNC_TONES[status]} />;
}
