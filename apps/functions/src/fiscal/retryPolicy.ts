import type { TaxDocumentContent } from '@eixo/domain';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';

export type PendingRequest = NonNullable<TaxDocumentContent['request']>;

/** The authority blocks an issuer above 10. The rest is left for the gateway's queries after a duplicate. */
export const MAX_QUERIES_PER_HOUR = 6;

const MAX_RETRY_DELAY_MINUTES = 60;

export function createPendingRequest(now: Date): PendingRequest {
  const requestedAt = now.toISOString();
  return { requestedAt, attemptCount: 0, nextAttemptAt: requestedAt, blockedUntil: null };
}

/** Counts an attempt and schedules the next one after 2, 4, 8, … minutes. */
export function countAttempt(request: PendingRequest, now: Date): PendingRequest {
  const attemptCount = request.attemptCount + 1;
  const delayMinutes = Math.min(2 ** attemptCount, MAX_RETRY_DELAY_MINUTES);
  return { ...request, attemptCount, nextAttemptAt: addMinutes(now, delayMinutes).toISOString() };
}

export function listRecentQueries(queryTimes: string[], now: Date): string[] {
  return queryTimes.filter((queryTime) => addHours(queryTime, 1) > now);
}

/** The first instant from `now` at which the rate limit allows an attempt. Only a retry queries. */
export function getEarliestAttemptTime(request: PendingRequest, queryTimes: string[], now: Date): Date {
  const limitingQueryTime = request.attemptCount > 0 ? queryTimes.at(-MAX_QUERIES_PER_HOUR) : undefined;
  return max([now, request.blockedUntil ?? now, limitingQueryTime ? addHours(limitingQueryTime, 1) : now]);
}
