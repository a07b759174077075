import type { Firestore } from 'firebase-admin/firestore';

import type { FiscalGateway } from '../../apps/functions/src/gateways/fiscal/FiscalGateway';

export function createFakeFiscalGateway(_firestore: Firestore): FiscalGateway {
  return {} as FiscalGateway;
}
