import { useSyncStatus, useToday, useWorkspace } from '@/shared/session';

import type { AttentionParams } from './queries';

export function useAttentionParams(): Omit<AttentionParams, 'limit'> {
  return {
    role: useWorkspace().role,
    today: useToday(),
    isHistoryLoading: useSyncStatus((status) => !status.isHistoryComplete),
  };
}
