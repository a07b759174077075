import {
  DomainError,
  isActiveManager,
  isLastManager,
  PERMISSIONS,
  updateMemberRequestSchema,
  type User,
} from '@eixo/domain';

import { copyClaimsFromUser } from '../account/claims';
import { defineMemberCallable } from '../core/callable';
import type { ServerTransaction } from '../core/transaction';

/**
 * Reads the active users inside `transaction`, which serializes concurrent changes to the team. It refuses
 * an actor who lost the manager role after the callable checked it.
 */
export async function lockActiveMembers(transaction: ServerTransaction): Promise<User[]> {
  const members = await transaction.query('users', (query) => query.where('active', '==', true));
  if (!members.some((member) => member.id === transaction.actor.userId && isActiveManager(member))) {
    throw new DomainError('common.permissionDenied');
  }
  return members;
}

/** Changes a user's role, or turns their access off or on. */
export const updateMember = defineMemberCallable(
  { roles: PERMISSIONS.users.write, requestSchema: updateMemberRequestSchema },
  async (context, { userId, changes }) => {
    await context.runTransaction(async (transaction) => {
      const members = await lockActiveMembers(transaction);
      const member = await transaction.get('users', userId);
      if (member.erasedAt) throw new DomainError('team.userErased');
      if (isLastManager(member, members) && !isActiveManager({ ...member, ...changes })) {
        throw new DomainError('team.lastManager');
      }
      await transaction.update('users', userId, changes);
    });
    await copyClaimsFromUser(context, userId);
  },
);
