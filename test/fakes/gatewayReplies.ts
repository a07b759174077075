import type { Firestore } from 'firebase-admin/firestore';

/**
 * `loseReply` makes the authority accept the request and then fail to answer. `checkFields` authorizes only a
 * document that has every field that the production gateway requires.
 */
export const GATEWAY_REPLIES = {
  fiscal: ['authorize', 'reject', 'hang', 'loseReply', 'checkFields'],
  ciot: ['grant', 'refuse', 'hang', 'loseReply'],
} as const;

export type GatewayName = keyof typeof GATEWAY_REPLIES;
export type GatewayReply<Name extends GatewayName> = (typeof GATEWAY_REPLIES)[Name][number];

// The emulator runs each function in its own process, so the selection is kept in Firestore.
const COLLECTION = 'fakeGatewayReplies';

export async function setGatewayReply<Name extends GatewayName>(
  firestore: Firestore,
  companyId: string,
  gateway: Name,
  reply: GatewayReply<Name>,
): Promise<void> {
  await firestore
    .collection(COLLECTION)
    .doc(companyId)
    .set({ [gateway]: reply }, { merge: true });
}

export async function getGatewayReply<Name extends GatewayName>(
  firestore: Firestore,
  companyId: string,
  gateway: Name,
): Promise<GatewayReply<Name>> {
  const selection = await firestore.collection(COLLECTION).doc(companyId).get();
  return selection.get(gateway) ?? GATEWAY_REPLIES[gateway][0];
}
