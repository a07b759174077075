import type { TaxDocument } from '@eixo/domain';
import pTimeout from 'p-timeout';

import type {
  EventRegistration,
  FiscalGateway,
  IssuedDocument,
  SendReply,
  UnavailableReply,
} from '../gateways/fiscal/FiscalGateway';
import type { PendingRequest } from './retryPolicy';

export interface Attempt {
  document: TaxDocument;
  xml: string;
  /** Its `attemptCount` includes this attempt. */
  request: PendingRequest;
}

/** `rejected` refers to the pending event when the document has one. */
export type Outcome = SendReply | EventRegistration;

/** Sends the document or its pending event. A retry first asks whether an earlier attempt took effect. */
export async function contactAuthority(
  gateway: FiscalGateway,
  { document, xml, request }: Attempt,
  timeoutMs: number,
): Promise<Outcome> {
  const { id, companyId, kind, environment, accessKey, protocol, pendingEvent } = document;
  if (accessKey === null) throw new Error(`Tax document ${id} has a pending request but no accessKey.`);
  const issuedDocument: IssuedDocument = { companyId, kind, environment, accessKey, xml };

  const deadline = performance.now() + timeoutMs;
  const awaitReply = <Reply>(reply: Promise<Reply>): Promise<Reply | UnavailableReply> =>
    pTimeout(reply, {
      milliseconds: Math.max(1, deadline - performance.now()),
      fallback: (): UnavailableReply => ({
        status: 'unavailable',
        reason: `No reply within ${timeoutMs} ms.`,
      }),
    });

  if (request.attemptCount > 1) {
    const reply = await awaitReply(gateway.queryDocument(issuedDocument));
    const hadNoEffect =
      reply.status === 'notFound' || (reply.status === 'authorized' && pendingEvent !== null);
    if (!hadNoEffect) return reply;
  }
  if (!pendingEvent) return awaitReply(gateway.sendDocument(issuedDocument));

  if (protocol === null) throw new Error(`Tax document ${id} has a pending event but no protocol.`);
  const authorizedDocument = { ...issuedDocument, protocol };
  return awaitReply(
    pendingEvent === 'cancel'
      ? gateway.cancelDocument(authorizedDocument, document.cancellationReason)
      : gateway.closeManifest(authorizedDocument, new Date(request.requestedAt)),
  );
}
