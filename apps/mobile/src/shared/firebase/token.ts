import { DomainError, type User } from '@eixo/domain';
import type { IdTokenResult } from 'firebase/auth';

import type { DataServices } from '../services/services';
import { callFunction, sendRequest } from './requests';

/** Fetches a new ID token whose claims match `member`, and returns the server time of its issue. */
export async function refreshToken(
  services: DataServices,
  member: Pick<User, 'companyId' | 'role'>,
): Promise<number> {
  const { currentUser } = services.firebase.auth;
  if (!currentUser) throw new DomainError('common.permissionDenied');

  const fetchToken = (): Promise<IdTokenResult> =>
    sendRequest(services, () => currentUser.getIdTokenResult(true));
  const matchesMember = ({ claims }: IdTokenResult): boolean =>
    claims.companyId === member.companyId && claims.role === member.role;

  let token = await fetchToken();
  if (!matchesMember(token)) {
    await callFunction(services, 'refreshClaims', {});
    token = await fetchToken();
  }
  if (!matchesMember(token)) throw new DomainError('common.permissionDenied');
  return Number(token.claims.iat) * 1000;
}
