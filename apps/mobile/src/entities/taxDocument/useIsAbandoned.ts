import { acceptsManifest, type TaxDocument } from '@eixo/domain';

import { useRecord } from '@/shared/session';

/** Whether `document` is rejected and its load or trip takes no correction any more. */
export function useIsAbandoned({ status, loadId, tripId }: TaxDocument): boolean {
  const isRejected = status === 'rejected';
  const load = useRecord('loads', isRejected ? loadId : null).data;
  const trip = useRecord('trips', isRejected ? tripId : null).data;
  return trip ? !acceptsManifest(trip) : load?.status === 'cancelled';
}
