import * as z from 'zod';

import { defineAccountCallable, findUser } from '../core/callable';
import type { Dependencies } from '../core/dependencies';

/** Copies the company and role from the `users` document, which is authoritative, to the token's claims. */
export async function copyClaimsFromUser(dependencies: Dependencies, userId: string): Promise<void> {
  const user = await findUser(dependencies, userId);
  const claims = user?.active ? { companyId: user.companyId, role: user.role } : null;
  await dependencies.auth.setCustomUserClaims(userId, claims);
}

/** The app calls this when a fresh token still disagrees with its `users` document. */
export const refreshClaims = defineAccountCallable(z.object({}), (context) =>
  copyClaimsFromUser(context, context.userId),
);
