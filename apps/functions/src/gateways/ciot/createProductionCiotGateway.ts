import type { IncomingMessage } from 'node:http';
import { request as createHttpsRequest } from 'node:https';
import { json as readJson } from 'node:stream/consumers';

import { ciotCodeSchema, DomainError } from '@eixo/domain';
import * as z from 'zod';

import { CIOT_TIMEOUT_MS, type CiotGateway, type CiotReply, type CiotRequest } from './CiotGateway';

export interface CiotSettings {
  baseUrl: string;
  token: string;
}

const baseUrlSchema = z.url({ protocol: /^https$/ });
const grantSchema = z.object({ code: ciotCodeSchema });
const refusalSchema = z.object({ reason: z.string().min(1) });

function postOperation(
  { baseUrl, token }: CiotSettings,
  { idempotencyKey, operation }: CiotRequest,
): Promise<IncomingMessage> {
  const options = {
    method: 'POST',
    signal: AbortSignal.timeout(CIOT_TIMEOUT_MS),
    headers: {
      Accept: 'application/json',
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
      'Idempotency-Key': idempotencyKey,
    },
  };
  return new Promise((resolve, reject) => {
    createHttpsRequest(`${baseUrl.replace(/\/$/, '')}/operations`, options, resolve)
      .on('error', reject)
      .end(JSON.stringify(operation));
  });
}

async function readReply(response: IncomingMessage): Promise<CiotReply> {
  const { statusCode } = response;
  if (statusCode === 200 || statusCode === 201)
    return { status: 'granted', ...grantSchema.parse(await readJson(response)) };
  if (statusCode === 422) return { status: 'refused', ...refusalSchema.parse(await readJson(response)) };

  response.resume();
  if (statusCode === 401 || statusCode === 403) throw new DomainError('trips.ciotCredentialsRejected');
  return { status: 'unavailable', reason: `Unexpected HTTP status ${statusCode}.` };
}

/**
 * The client for the contract in docs/trips.md. `getSettings` is called per request, because function
 * secrets are readable only during one.
 */
export function createProductionCiotGateway(getSettings: () => CiotSettings): CiotGateway {
  return {
    async requestCode(request) {
      const settings = getSettings();
      if (!baseUrlSchema.safeParse(settings.baseUrl).success)
        throw new DomainError('trips.ciotNotConfigured');
      try {
        return await readReply(await postOperation(settings, request));
      } catch (error) {
        if (error instanceof DomainError) throw error;
        return { status: 'unavailable', reason: String(error) };
      }
    },
  };
}
