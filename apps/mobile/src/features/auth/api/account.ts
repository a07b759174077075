import {
  type AcceptInvitationRequest,
  type CreateCompanyRequest,
  DomainError,
  hasErrorCode,
} from '@eixo/domain';
import { FirebaseError } from 'firebase/app';
import {
  AuthErrorCodes,
  createUserWithEmailAndPassword,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
} from 'firebase/auth';

import { callFunction, sendRequest } from '@/shared/firebase';
import type { DataServices } from '@/shared/services';

interface Credentials {
  email: string;
  password: string;
}

export async function signIn(services: DataServices, { email, password }: Credentials): Promise<void> {
  await sendRequest(services, () => signInWithEmailAndPassword(services.firebase.auth, email, password));
}

export async function createAccount(services: DataServices, { email, password }: Credentials): Promise<void> {
  await sendRequest(services, () => createUserWithEmailAndPassword(services.firebase.auth, email, password));
}

/** Succeeds for an unknown address too, so that the screen does not reveal who has an account. */
export async function sendPasswordReset(
  services: DataServices,
  email: string,
  languageCode: string,
): Promise<void> {
  const { auth } = services.firebase;
  auth.languageCode = languageCode;
  try {
    await sendRequest(services, () => sendPasswordResetEmail(auth, email));
  } catch (error) {
    if (!hasErrorCode(error, 'auth.wrongCredentials')) throw error;
  }
}

export async function createCompany(services: DataServices, request: CreateCompanyRequest): Promise<void> {
  await callFunction(services, 'createCompany', request);
}

export async function acceptInvitation(
  services: DataServices,
  request: AcceptInvitationRequest,
): Promise<void> {
  await callFunction(services, 'acceptInvitation', request);
}

/** For an account without a company, which has no data but its sign-in and no manager to confirm. */
export function deleteAccount(services: DataServices): Promise<void> {
  return sendRequest(services, async () => {
    try {
      await services.firebase.auth.currentUser?.delete();
    } catch (error) {
      const needsSignIn =
        error instanceof FirebaseError && error.code === AuthErrorCodes.CREDENTIAL_TOO_OLD_LOGIN_AGAIN;
      throw needsSignIn ? new DomainError('auth.recentSignInRequired') : error;
    }
  });
}

export function signOut(services: DataServices): Promise<void> {
  return services.firebase.auth.signOut();
}
