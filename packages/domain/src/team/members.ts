import * as z from 'zod';

import { idSchema, nameSchema } from '../core';
import { roleSchema, type User } from './schemas';

export const profileInputSchema = z.object({ name: nameSchema });

export const updateMemberRequestSchema = z.object({
  userId: idSchema,
  changes: z.object({ role: roleSchema, active: z.boolean() }).partial(),
});
export type UpdateMemberRequest = z.infer<typeof updateMemberRequestSchema>;

export const confirmDeletionRequestSchema = z.object({ userId: idSchema });

type Member = Pick<User, 'id' | 'role' | 'active'>;

export function isActiveManager({ role, active }: Pick<Member, 'role' | 'active'>): boolean {
  return active && role === 'manager';
}

/** Whether `member` is the only active manager among the company's `members`. */
export function isLastManager(member: Member, members: Member[]): boolean {
  return (
    isActiveManager(member) && !members.some((other) => other.id !== member.id && isActiveManager(other))
  );
}

export function isSoleUser(member: Member, members: Member[]): boolean {
  return !members.some((other) => other.id !== member.id && other.active);
}

/** The last manager can be erased only when no active colleague would remain without a manager. */
export function canEraseMember(member: Member, members: Member[]): boolean {
  return !isLastManager(member, members) || isSoleUser(member, members);
}
