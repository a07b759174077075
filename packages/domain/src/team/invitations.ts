import * as z from 'zod';

import {
  emailSchema,
  type ErrorCode,
  idSchema,
  localeSchema,
  nameSchema,
  normalizeIdentifier,
} from '../core';
import type { CallableErrorDetails } from '../records';
import { type Invitation, roleSchema } from './schemas';

export const INVITATION_VALIDITY_DAYS = 7;
export const INVITATION_CODE_LENGTH = 12;

/** Crockford's base 32, which omits the letters that look like digits. */
export const INVITATION_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

function normalizeInvitationCode(text: string): string {
  return normalizeIdentifier(text).replace(/O/g, '0').replace(/[IL]/g, '1');
}

/** `7K2M-Q9XD-4TRB` */
export function formatInvitationCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}

export const invitationInputSchema = z.object({ email: emailSchema, role: roleSchema });
export type InvitationInput = z.infer<typeof invitationInputSchema>;

export const sendInvitationRequestSchema = invitationInputSchema.extend({
  id: idSchema,
  /** The random value from which the code is derived. A retry repeats it, and a resend replaces it. */
  nonce: z.uuid(),
  locale: localeSchema,
});
export type SendInvitationRequest = z.infer<typeof sendInvitationRequestSchema>;

export interface SentInvitation {
  email: string;
  code: string;
  /** The text of the e-mail, for sharing through another app. */
  message: string;
  /** Why the e-mail was not sent. The code is valid either way. */
  mailError: CallableErrorDetails | null;
}

export const revokeInvitationRequestSchema = z.object({ id: idSchema });

export const acceptInvitationRequestSchema = z.object({
  userName: nameSchema,
  code: nameSchema
    .overwrite(normalizeInvitationCode)
    .length(INVITATION_CODE_LENGTH, 'auth.malformedInvitationCode'),
});
export type AcceptInvitationRequest = z.infer<typeof acceptInvitationRequestSchema>;

export function isInvitationExpired({ expiresAt }: Pick<Invitation, 'expiresAt'>, now: Date): boolean {
  return Date.parse(expiresAt) <= now.getTime();
}

/** Why the account with the address `email` cannot accept `invitation`, or `null` when it can. */
export function getInvitationRefusal(invitation: Invitation, email: string, now: Date): ErrorCode | null {
  if (invitation.status === 'accepted') return 'auth.invitationUsed';
  if (invitation.status === 'revoked') return 'auth.invitationRevoked';
  if (isInvitationExpired(invitation, now)) return 'auth.invitationExpired';
  return invitation.email === email.toLowerCase() ? null : 'auth.invitationForOtherEmail';
}
