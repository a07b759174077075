import { createHash } from 'node:crypto';

import { INVITATION_CODE_ALPHABET, INVITATION_CODE_LENGTH } from '@eixo/domain';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

/** Its id is the invitation's. No rule lets a client read it. */
export interface StoredInvitationCode {
  companyId: string;
  codeHash: string;
  isMailed: boolean;
}

export function getInvitationCodes(firestore: Firestore): CollectionReference<StoredInvitationCode> {
  return firestore.collection('invitationCodes') as CollectionReference<StoredInvitationCode>;
}

/** 60 bits of the request's random `nonce`, so that a retry returns the same code although none is stored. */
export function deriveInvitationCode(invitationId: string, nonce: string): string {
  const digest = createHash('sha256').update(`${invitationId}/${nonce}`).digest();
  return [...digest.subarray(0, INVITATION_CODE_LENGTH)]
    .map((byte) => INVITATION_CODE_ALPHABET.charAt(byte % INVITATION_CODE_ALPHABET.length))
    .join('');
}

export function hashInvitationCode(code: string): string {
  return createHash('sha256').update(code).digest('hex');
}
