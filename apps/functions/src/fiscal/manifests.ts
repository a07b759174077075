import { DomainError, type TaxDocument, taxDocumentRequestSchema } from '@eixo/domain';
import { warn } from 'firebase-functions/logger';

import { defineMemberCallable, type MemberContext } from '../core/callable';
import { FISCAL_ROLES } from './access';
import { attemptPendingRequest } from './attemptPendingRequest';
import { storeEventRequest } from './recordOutcome';
import { findLatestDocument } from './subjects';

/** Closes an authorized manifest by hand, or retries its pending closing. */
export const closeManifest = defineMemberCallable(
  { roles: FISCAL_ROLES, requestSchema: taxDocumentRequestSchema },
  async (context, { documentId }): Promise<TaxDocument> => {
    await context.runTransaction(async (transaction) => {
      const { kind, status, pendingEvent } = await transaction.get('taxDocuments', documentId);
      if (kind !== 'manifest') throw new DomainError('fiscal.notAManifest');
      if (status === 'closed' || pendingEvent === 'close') return;
      if (status !== 'authorized') throw new DomainError('fiscal.notAuthorized');
      if (pendingEvent === 'cancel') throw new DomainError('fiscal.cancellationPending');
      await storeEventRequest(transaction, documentId, { pendingEvent: 'close' });
    });

    const document = await attemptPendingRequest(context, documentId);
    if (document.reason !== null) throw new DomainError('fiscal.eventRejected', { reason: document.reason });
    return document;
  },
);

/**
 * Closes the authorized manifest of a trip that has ended, if it has one. A failure to reach the authority
 * is not thrown: the request is stored first, and `retryTaxDocuments` repeats it.
 */
export async function closeTripManifest(context: MemberContext, tripId: string): Promise<void> {
  const manifest = await context.runTransaction(async (transaction) => {
    const document = await findLatestDocument(transaction, 'manifest', tripId);
    if (document?.status !== 'authorized' || document.pendingEvent !== null) return null;
    return storeEventRequest(transaction, document.id, { pendingEvent: 'close' });
  });
  if (!manifest) return;
  await attemptPendingRequest(context, manifest.id).catch((error) =>
    warn(`Closing manifest ${manifest.id} failed.`, error),
  );
}
