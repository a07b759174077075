import {
  DomainError,
  INVITATION_VALIDITY_DAYS,
  PERMISSIONS,
  revokeInvitationRequestSchema,
  type SendInvitationRequest,
  sendInvitationRequestSchema,
  type SentInvitation,
} from '@eixo/domain';
import { addHours } from 'date-fns/addHours';

import { defineMemberCallable } from '../core/callable';
import { sendCompanyMail } from '../core/sendCompanyMail';
import type { ServerTransaction } from '../core/transaction';
import { deriveInvitationCode, getInvitationCodes, hashInvitationCode } from './invitationCodes';
import { buildInvitationMail } from './invitationMail';

const roles = PERMISSIONS.invitations.write;

/** Creates an invitation, or replaces a pending one's code. A mail failure is returned, as the code can be shared. */
export const sendInvitation = defineMemberCallable(
  { roles, requestSchema: sendInvitationRequestSchema },
  async (context, request): Promise<SentInvitation> => {
    const { companyId } = context.actor;
    const code = deriveInvitationCode(request.id, request.nonce);
    const codeHash = hashInvitationCode(code);
    const codeReference = getInvitationCodes(context.firestore).doc(request.id);

    const { company, isMailed } = await context.runTransaction(async (transaction) => {
      const storedCode = (await transaction.firestoreTransaction.get(codeReference)).data();
      const company = await transaction.get('companies', companyId);
      await renewInvitation(transaction, request);
      const isMailed = storedCode?.codeHash === codeHash && storedCode.isMailed;
      transaction.firestoreTransaction.set(codeReference, { companyId, codeHash, isMailed });
      return { company, isMailed };
    });

    const { email, role, locale } = request;
    const mail = buildInvitationMail(locale, { company, inviterName: context.user.name, email, role, code });
    const sentInvitation = { email, code, message: mail.text, mailError: null };
    if (isMailed) return sentInvitation;
    try {
      await sendCompanyMail(context, company, mail);
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      return { ...sentInvitation, mailError: { code: error.code, params: error.params } };
    }
    await codeReference.update({ isMailed: true });
    return sentInvitation;
  },
);

/** Leaves `id` as the only pending invitation of `email`, with a full validity period. */
async function renewInvitation(
  transaction: ServerTransaction,
  { id, email, role }: SendInvitationRequest,
): Promise<void> {
  if (await transaction.isReplay('invitations', id, { email, role })) {
    const { status } = await transaction.get('invitations', id);
    if (status !== 'pending') throw new DomainError('team.invitationClosed');
  }
  const members = await transaction.query('users', (query) => query.where('email', '==', email));
  if (members.length > 0) throw new DomainError('team.alreadyInTeam');

  const pendingInvitations = await transaction.query('invitations', (query) =>
    query.where('email', '==', email).where('status', '==', 'pending'),
  );
  for (const invitation of pendingInvitations.filter((pending) => pending.id !== id)) {
    await transaction.update('invitations', invitation.id, { status: 'revoked' });
  }
  const expiresAt = addHours(transaction.now, INVITATION_VALIDITY_DAYS * 24).toISOString();
  await transaction.upsert('invitations', id, { email, role, status: 'pending', expiresAt });
}

export const revokeInvitation = defineMemberCallable(
  { roles, requestSchema: revokeInvitationRequestSchema },
  ({ runTransaction }, { id }) =>
    runTransaction(async (transaction) => {
      const { status } = await transaction.get('invitations', id);
      if (status === 'accepted') throw new DomainError('team.invitationClosed');
      await transaction.update('invitations', id, { status: 'revoked' });
    }),
);
