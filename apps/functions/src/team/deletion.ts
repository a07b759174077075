import {
  canEraseMember,
  confirmDeletionRequestSchema,
  DomainError,
  isSoleUser,
  PERMISSIONS,
  ROLES,
} from '@eixo/domain';
import * as z from 'zod';

import { defineMemberCallable } from '../core/callable';
import type { Dependencies } from '../core/dependencies';
import type { ServerTransaction } from '../core/transaction';
import { lockActiveMembers } from './members';

export const requestDeletion = defineMemberCallable(
  { roles: ROLES, requestSchema: z.object({}) },
  ({ runTransaction, user }) =>
    runTransaction(async (transaction) => {
      const request = await transaction.find('deletionRequests', user.id);
      if (request?.status === 'received') return;
      await transaction.upsert('deletionRequests', user.id, {
        userId: user.id,
        requestedAt: transaction.now.toISOString(),
        status: 'received',
      });
    }),
);

export const withdrawDeletion = defineMemberCallable(
  { roles: ROLES, requestSchema: z.object({}) },
  ({ runTransaction, user }) =>
    runTransaction(async (transaction) => {
      const request = await transaction.find('deletionRequests', user.id);
      if (request?.status === 'received') {
        await transaction.update('deletionRequests', user.id, { status: 'withdrawn' });
      }
    }),
);

/** Erases a user who requested it, or a deactivated one, who can no longer send a request. */
export const confirmDeletion = defineMemberCallable(
  { roles: PERMISSIONS.deletionRequests.write, requestSchema: confirmDeletionRequestSchema },
  async (context, { userId }) => {
    await context.runTransaction(async (transaction) => {
      const members = await lockActiveMembers(transaction);
      const member = await transaction.get('users', userId);
      if (member.erasedAt) return;

      const request = await transaction.find('deletionRequests', userId);
      const isRequested = request?.status === 'received';
      if (member.active && !isRequested) throw new DomainError('team.deletionNotRequested');
      if (!canEraseMember(member, members)) throw new DomainError('team.lastManager');

      if (isSoleUser(member, members)) await revokePendingInvitations(transaction);
      await eraseEmailCopies(transaction, member.email);
      const erasedAt = transaction.now.toISOString();
      await transaction.update('users', userId, { name: '', email: '', active: false, erasedAt });
      await transaction.upsert('deletionRequests', userId, {
        userId,
        requestedAt: isRequested ? request.requestedAt : erasedAt,
        status: 'done',
      });
    });
    await disableAccount(context, userId);
  },
);

/** Nobody may join a company that has no manager. */
async function revokePendingInvitations(transaction: ServerTransaction): Promise<void> {
  const invitations = await transaction.query('invitations', (query) =>
    query.where('status', '==', 'pending'),
  );
  for (const { id } of invitations) await transaction.update('invitations', id, { status: 'revoked' });
}

/** `createCompany` copies its caller's address to the company. */
async function eraseEmailCopies(transaction: ServerTransaction, email: string): Promise<void> {
  const company = await transaction.get('companies', transaction.actor.companyId);
  if (company.email === email) await transaction.update('companies', company.id, { email: '' });
  if (company.pixKey?.value === email) await transaction.update('companies', company.id, { pixKey: null });

  const invitations = await transaction.query('invitations', (query) => query.where('email', '==', email));
  for (const { id } of invitations) await transaction.delete('invitations', id);
}

/** Firebase Authentication cannot clear an address, so a reserved one replaces it and frees it for a new account. */
export async function disableAccount({ auth }: Dependencies, userId: string): Promise<void> {
  await auth.updateUser(userId, { disabled: true, email: `${userId}@erased.invalid`, displayName: null });
  await auth.setCustomUserClaims(userId, null);
  await auth.revokeRefreshTokens(userId);
}
