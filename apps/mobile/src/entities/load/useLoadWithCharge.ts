import { canRead, type Load, type LoadCharge } from '@eixo/domain';

import { type QueryState, useCurrentUser, useRecord } from '@/shared/session';

/** `charge` is `null` for a role that does not see prices. */
export function useLoadWithCharge(
  loadId: string,
): QueryState<{ load: Load; charge: LoadCharge | null } | null> {
  const { role } = useCurrentUser();
  const load = useRecord('loads', loadId);
  const charge = useRecord('loadCharges', canRead(role, 'loadCharges') ? loadId : null);
  return {
    data: charge.data === undefined ? undefined : load.data && { load: load.data, charge: charge.data },
    error: load.error ?? charge.error,
    refetch: () => Promise.all([load.refetch(), charge.refetch()]),
  };
}
