import { randomInt } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';

import type { CiotGateway, CiotRequest } from '../../apps/functions/src/gateways/ciot/CiotGateway';
import { getGatewayReply } from './gatewayReplies';

// The emulator runs each function in its own process, so the granted codes are kept in Firestore.
const COLLECTION = 'fakeCiotGrants';

export const CIOT_REFUSAL_REASON = 'RNTRC is not active';

function grantCode(
  firestore: Firestore,
  { companyId, idempotencyKey, operation }: CiotRequest,
): Promise<string> {
  const reference = firestore.collection(COLLECTION).doc(idempotencyKey);
  return firestore.runTransaction(async (transaction) => {
    const grant = await transaction.get(reference);
    if (grant.exists) return grant.get('code');
    const code = String(randomInt(10 ** 11, 10 ** 12));
    transaction.create(reference, { companyId, code, operation });
    return code;
  });
}

export async function listCiotGrants(firestore: Firestore, companyId: string) {
  const { docs } = await firestore.collection(COLLECTION).where('companyId', '==', companyId).get();
  return docs.map((grant) => grant.data());
}

/** A payment institution that answers as `setGatewayReply` selects. */
export function createFakeCiotGateway(firestore: Firestore): CiotGateway {
  return {
    async requestCode(request) {
      const reply = await getGatewayReply(firestore, request.companyId, 'ciot');
      if (reply === 'hang') return new Promise(() => undefined);
      if (reply === 'refuse') return { status: 'refused', reason: CIOT_REFUSAL_REASON };
      const code = await grantCode(firestore, request);
      return reply === 'grant'
        ? { status: 'granted', code }
        : { status: 'unavailable', reason: 'socket hang up' };
    },
  };
}
