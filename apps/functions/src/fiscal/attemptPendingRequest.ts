import { DomainError, type RecordTransaction, type TaxDocument } from '@eixo/domain';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { warn } from 'firebase-functions/logger';

import type { MemberContext } from '../core/callable';
import { type Attempt, contactAuthority } from './contactAuthority';
import { recordOutcome } from './recordOutcome';
import { countAttempt, getEarliestAttemptTime, listRecentQueries } from './retryPolicy';

/** Leaves time for a cold start and two transactions within the app's request timeout of 15 seconds. */
const CALLABLE_AUTHORITY_TIMEOUT_MS = 7_000;

type AttemptStart =
  | { status: 'started'; attempt: Attempt }
  | { status: 'settled'; document: TaxDocument }
  | { status: 'rateLimited'; minuteCount: number };

/**
 * Takes the document's stored request to the authority, if it has one, and resolves with the document
 * afterwards. Without an answer the request stays stored. Throws when the rate limit forbids the attempt.
 */
export async function attemptPendingRequest(
  { fiscalGateway, runTransaction }: Pick<MemberContext, 'fiscalGateway' | 'runTransaction'>,
  documentId: string,
  timeoutMs = CALLABLE_AUTHORITY_TIMEOUT_MS,
): Promise<TaxDocument> {
  const start = await runTransaction((transaction) => startAttempt(transaction, documentId));
  if (start.status === 'settled') return start.document;
  if (start.status === 'rateLimited')
    throw new DomainError('fiscal.rateLimited', { minuteCount: start.minuteCount });

  const outcome = await contactAuthority(fiscalGateway, start.attempt, timeoutMs);
  if (outcome.status === 'unavailable')
    warn('The tax authority did not answer.', { documentId, reason: outcome.reason });
  return runTransaction((transaction) => recordOutcome(transaction, start.attempt, outcome));
}

/** The attempt is counted before it is made, so the one after a crash queries first. */
async function startAttempt(transaction: RecordTransaction, documentId: string): Promise<AttemptStart> {
  const { now } = transaction;
  const [document, { xml, request, queryTimes }] = await Promise.all([
    transaction.get('taxDocuments', documentId),
    transaction.get('taxDocumentContents', documentId),
  ]);
  if (!request) return { status: 'settled', document };

  const earliestTime = getEarliestAttemptTime(request, queryTimes, now);
  if (earliestTime > now) {
    await transaction.update('taxDocumentContents', documentId, {
      request: { ...request, nextAttemptAt: earliestTime.toISOString() },
    });
    const minuteCount = differenceInMinutes(earliestTime, now, { roundingMethod: 'ceil' });
    return { status: 'rateLimited', minuteCount };
  }

  const countedRequest = countAttempt(request, now);
  await transaction.update('taxDocumentContents', documentId, {
    request: countedRequest,
    ...(request.attemptCount > 0 && {
      queryTimes: [...listRecentQueries(queryTimes, now), now.toISOString()],
    }),
  });
  return { status: 'started', attempt: { document, xml, request: countedRequest } };
}
