import { SYSTEM_USER_ID } from '@eixo/domain';
import { warn } from 'firebase-functions/logger';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

import type { MemberContext } from '../core/callable';
import type { Dependencies } from '../core/dependencies';
import { runRecordTransaction } from '../core/transaction';
import { attemptPendingRequest } from './attemptPendingRequest';

const RUN_TIMEOUT_SECONDS = 280;
const AUTHORITY_TIMEOUT_MS = 30_000;
const MAX_REQUESTS_PER_RUN = 500;

export function retryTaxDocuments(dependencies: Dependencies): ScheduleFunction {
  return onSchedule({ schedule: 'every 5 minutes', timeoutSeconds: RUN_TIMEOUT_SECONDS }, () =>
    retryDueRequests(dependencies),
  );
}

/** Retries the issuances, cancellations and closings that are due, longest overdue first. */
async function retryDueRequests(dependencies: Dependencies): Promise<void> {
  const { docs } = await dependencies.firestore
    .collection('taxDocumentContents')
    .where('request.nextAttemptAt', '<=', dependencies.clock.now().toISOString())
    .orderBy('request.nextAttemptAt')
    .select('companyId')
    .limit(MAX_REQUESTS_PER_RUN)
    .get();

  const companyIds = new Set(docs.map((snapshot): string => snapshot.get('companyId')));
  await Promise.all(
    [...companyIds].map((companyId) => {
      const documentIds = docs
        .filter((snapshot) => snapshot.get('companyId') === companyId)
        .map(({ id }) => id);
      return retryCompanyRequests(dependencies, companyId, documentIds);
    }),
  );
}

/** One at a time, and none after the first without an answer: the authority limits each issuer's requests. */
async function retryCompanyRequests(
  dependencies: Dependencies,
  companyId: string,
  documentIds: string[],
): Promise<void> {
  const runTransaction: MemberContext['runTransaction'] = (work) =>
    runRecordTransaction(dependencies, { companyId, userId: SYSTEM_USER_ID }, work);

  for (const documentId of documentIds) {
    try {
      const context = { ...dependencies, runTransaction };
      const { status, pendingEvent } = await attemptPendingRequest(context, documentId, AUTHORITY_TIMEOUT_MS);
      if (status === 'pending' || pendingEvent !== null) return;
    } catch (error) {
      warn(`Retrying tax document ${documentId} failed.`, error);
    }
  }
}
