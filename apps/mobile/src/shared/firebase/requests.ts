import { type CallableResponse, DomainError } from '@eixo/domain';
import { httpsCallable } from 'firebase/functions';
import pTimeout from 'p-timeout';

import type { DataServices } from '../services/services';
import { toDomainError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Runs a request that needs the network. Every failure is thrown as a `DomainError`. */
export async function sendRequest<Result>(
  { connectivity }: DataServices,
  request: () => Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  if (!connectivity.isOnline()) throw new DomainError('common.offline');
  try {
    return await pTimeout(request(), { milliseconds: timeoutMs });
  } catch (error) {
    throw toDomainError(error);
  }
}

export function callFunction<Result>(
  services: DataServices,
  name: string,
  request: object,
): Promise<CallableResponse<Result>> {
  const callable = httpsCallable<object, CallableResponse<Result>>(services.firebase.functions, name);
  return sendRequest(services, async () => (await callable(request)).data);
}
