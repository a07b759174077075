import {
  cancelTaxDocumentRequestSchema,
  DomainError,
  formatReference,
  isLiveTaxDocument,
  type RecordTransaction,
  type TaxDocument,
} from '@eixo/domain';

import { defineMemberCallable } from '../core/callable';
import { FISCAL_ROLES, requireDocumentAccess } from './access';
import { attemptPendingRequest } from './attemptPendingRequest';
import { storeEventRequest } from './recordOutcome';

/** Cancels an authorized document, or retries its pending cancellation. */
export const cancelTaxDocument = defineMemberCallable(
  { roles: FISCAL_ROLES, requestSchema: cancelTaxDocumentRequestSchema },
  async (context, { documentId, reason }): Promise<TaxDocument> => {
    await context.runTransaction(async (transaction) => {
      const document = await transaction.get('taxDocuments', documentId);
      requireDocumentAccess(context.user, document.kind);
      if (document.status === 'cancelled' || document.pendingEvent === 'cancel') return;
      if (document.status !== 'authorized') throw new DomainError('fiscal.notAuthorized');
      if (document.pendingEvent === 'close') throw new DomainError('fiscal.closingPending');
      if (document.loadId !== null) await requireNoLiveManifest(transaction, document.loadId);
      await storeEventRequest(transaction, documentId, {
        pendingEvent: 'cancel',
        cancellationReason: reason,
      });
    });

    const document = await attemptPendingRequest(context, documentId);
    if (document.reason !== null) throw new DomainError('fiscal.eventRejected', { reason: document.reason });
    return document;
  },
);

async function requireNoLiveManifest(transaction: RecordTransaction, loadId: string): Promise<void> {
  const load = await transaction.get('loads', loadId);
  const trip = load.trip && (await transaction.get('trips', load.trip.id));
  if (trip && isLiveTaxDocument(trip.manifest))
    throw new DomainError('fiscal.carriedByManifest', { trip: formatReference('trips', trip.number) });
}
