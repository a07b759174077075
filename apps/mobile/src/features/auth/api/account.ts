import type { CreateCompanyRequest } from '@eixo/domain';
import {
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

export function sendPasswordReset(
  services: DataServices,
  email: string,
  languageCode: string,
): Promise<void> {
  const { auth } = services.firebase;
  auth.languageCode = languageCode;
  return sendRequest(services, () => sendPasswordResetEmail(auth, email));
}

export async function createCompany(services: DataServices, request: CreateCompanyRequest): Promise<void> {
  await callFunction(services, 'createCompany', request);
}

export function signOut(services: DataServices): Promise<void> {
  return services.firebase.auth.signOut();
}
