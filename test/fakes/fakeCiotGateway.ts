import type { Firestore } from 'firebase-admin/firestore';

import type { CiotGateway } from '../../apps/functions/src/gateways/ciot/CiotGateway';

export function createFakeCiotGateway(_firestore: Firestore): CiotGateway {
  return {};
}
