import {
  acceptsManifest,
  billTransportDocument,
  cancelUnpaidReceivable,
  getBusinessDate,
  getTaxDocumentSubjectId,
  LIMITS,
  type RecordTransaction,
  type TaxDocument,
} from '@eixo/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';

import type { UnavailableReply } from '../gateways/fiscal/FiscalGateway';
import type { Attempt, Outcome } from './contactAuthority';
import { createPendingRequest } from './retryPolicy';
import { writeSummary } from './subjects';

/** Stores a cancellation or closing, so that it is retried until the authority answers. */
export async function storeEventRequest(
  transaction: RecordTransaction,
  documentId: string,
  event: { pendingEvent: 'close' } | { pendingEvent: 'cancel'; cancellationReason: string },
): Promise<TaxDocument> {
  await transaction.update('taxDocumentContents', documentId, {
    request: createPendingRequest(transaction.now),
  });
  return transaction.update('taxDocuments', documentId, { ...event, reason: null });
}

/** Applies the authority's answer to the document, its load or trip, and its receivable. */
export async function recordOutcome(
  transaction: RecordTransaction,
  attempt: Attempt,
  outcome: Outcome,
): Promise<TaxDocument> {
  const [document, { request }] = await Promise.all([
    transaction.get('taxDocuments', attempt.document.id),
    transaction.get('taxDocumentContents', attempt.document.id),
  ]);
  // A concurrent attempt may have settled the request, and another request may have followed it.
  const isCurrent =
    request?.requestedAt === attempt.request.requestedAt &&
    document.accessKey === attempt.document.accessKey &&
    document.pendingEvent === attempt.document.pendingEvent;
  if (!isCurrent) return document;

  if (outcome.status === 'unavailable') {
    if (outcome.retryAfterMs === undefined) return document;
    const blockedUntil = addMilliseconds(transaction.now, outcome.retryAfterMs).toISOString();
    await transaction.update('taxDocumentContents', document.id, { request: { ...request, blockedUntil } });
    return document;
  }

  await transaction.update('taxDocumentContents', document.id, {
    request: null,
    ...(outcome.status === 'authorized' && { xml: outcome.xml }),
    ...('eventXml' in outcome && { eventXml: outcome.eventXml }),
  });
  const settledDocument = await transaction.update('taxDocuments', document.id, {
    pendingEvent: null,
    ...(await getDocumentChanges(transaction, document, outcome)),
  });
  await writeSummary(transaction, settledDocument);

  if (document.kind === 'transport') {
    if (outcome.status === 'authorized') await billTransportDocument(transaction, settledDocument);
    if (outcome.status === 'cancelled') await cancelUnpaidReceivable(transaction, settledDocument);
    return settledDocument;
  }
  // The trip may have ended while the manifest's issuance or cancellation was pending.
  const trip = await transaction.get('trips', getTaxDocumentSubjectId(document));
  const isClosingDue =
    !acceptsManifest(trip) && settledDocument.status === 'authorized' && document.pendingEvent !== 'close';
  return isClosingDue
    ? storeEventRequest(transaction, document.id, { pendingEvent: 'close' })
    : settledDocument;
}

async function getDocumentChanges(
  transaction: RecordTransaction,
  document: TaxDocument,
  outcome: Exclude<Outcome, UnavailableReply>,
): Promise<Partial<TaxDocument>> {
  if (outcome.status === 'rejected') {
    const reason = outcome.reason.slice(0, LIMITS.noteLength);
    return document.pendingEvent ? { reason, cancellationReason: '' } : { reason, status: 'rejected' };
  }
  if (outcome.status !== 'authorized') return { status: outcome.status };

  const { timeZone } = await transaction.get('companies', document.companyId);
  return {
    status: 'authorized',
    protocol: outcome.protocol,
    issuedAt: outcome.authorizedAt.toISOString(),
    issuedDate: getBusinessDate(outcome.authorizedAt, timeZone),
  };
}
