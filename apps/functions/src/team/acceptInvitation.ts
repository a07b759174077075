import { acceptInvitationRequestSchema, DomainError, getInvitationRefusal } from '@eixo/domain';

import { copyClaimsFromUser } from '../account/claims';
import { type AccountContext, defineAccountCallable } from '../core/callable';
import { runRecordTransaction } from '../core/transaction';
import { getInvitationCodes, hashInvitationCode } from './invitationCodes';

const MAX_ATTEMPT_COUNT = 5;
const ATTEMPT_WINDOW_MS = 15 * 60_000;

/** Adds the caller to the inviting company. A retry by the same account succeeds again. */
export const acceptInvitation = defineAccountCallable(
  acceptInvitationRequestSchema,
  async (context, { code, userName }) => {
    const { firestore, userId, email } = context;
    await countAttempt(context);

    const codeQuery = getInvitationCodes(firestore).where('codeHash', '==', hashInvitationCode(code));
    const [storedCode] = (await codeQuery.get()).docs;
    if (!storedCode) throw new DomainError('auth.wrongInvitationCode');
    const { companyId } = storedCode.data();

    await runRecordTransaction(context, { userId, companyId }, async (transaction) => {
      const invitation = await transaction.find('invitations', storedCode.id);
      if (!invitation) throw new DomainError('auth.wrongInvitationCode');

      const user = await transaction.firestoreTransaction.get(firestore.collection('users').doc(userId));
      if (user.exists) {
        if (invitation.status === 'accepted' && invitation.updatedBy === userId) return;
        throw new DomainError('auth.alreadyMember');
      }
      const refusal = getInvitationRefusal(invitation, email, transaction.now);
      if (refusal) throw new DomainError(refusal);

      await transaction.update('invitations', invitation.id, { status: 'accepted' });
      await transaction.create('users', userId, {
        name: userName,
        email,
        role: invitation.role,
        active: true,
        erasedAt: null,
      });
    });

    await copyClaimsFromUser(context, userId);
    return { companyId };
  },
);

/** Counts before the code is looked up, so that parallel calls cannot exceed `MAX_ATTEMPT_COUNT`. */
async function countAttempt({ firestore, clock, userId }: AccountContext): Promise<void> {
  const reference = firestore.collection('invitationAttempts').doc(userId);
  const nowMs = clock.now().getTime();
  await firestore.runTransaction(async (transaction) => {
    const storedTimesMs: number[] = (await transaction.get(reference)).get('timesMs') ?? [];
    const timesMs = storedTimesMs.filter((timeMs) => nowMs - timeMs < ATTEMPT_WINDOW_MS);
    if (timesMs.length >= MAX_ATTEMPT_COUNT) {
      const waitMs = Math.min(...timesMs) + ATTEMPT_WINDOW_MS - nowMs;
      throw new DomainError('auth.tooManyCodeAttempts', { minuteCount: Math.ceil(waitMs / 60_000) });
    }
    transaction.set(reference, { timesMs: [...timesMs, nowMs] });
  });
}
