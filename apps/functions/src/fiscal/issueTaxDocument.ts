import {
  DomainError,
  getNextDocumentNumber,
  getSeriesCounterId,
  getTaxDocumentSubjectId,
  isLiveTaxDocument,
  type IssueTaxDocumentRequest,
  issueTaxDocumentRequestSchema,
  type IssueTaxDocumentResult,
  type RecordTransaction,
  type TaxDocument,
  type TaxDocumentKind,
} from '@eixo/domain';

import { defineMemberCallable } from '../core/callable';
import type { FiscalGateway, Numbering } from '../gateways/fiscal/FiscalGateway';
import { FISCAL_ROLES, requireDocumentAccess } from './access';
import { attemptPendingRequest } from './attemptPendingRequest';
import { createPendingRequest } from './retryPolicy';
import {
  describeSubject,
  findLatestDocument,
  readManifestSubject,
  readTransportSubject,
  writeSummary,
} from './subjects';

/** Issues the document of a load or trip. It retries a pending one, and corrects a rejected one. */
export const issueTaxDocument = defineMemberCallable(
  { roles: FISCAL_ROLES, requestSchema: issueTaxDocumentRequestSchema },
  async (context, request): Promise<IssueTaxDocumentResult> => {
    requireDocumentAccess(context.user, request.kind);
    const result = await context.runTransaction((transaction) =>
      storeIssuanceRequest(transaction, context.fiscalGateway, request),
    );
    if (result.document?.status !== 'pending') return result;
    return { ...result, document: await attemptPendingRequest(context, result.document.id) };
  },
);

async function storeIssuanceRequest(
  transaction: RecordTransaction,
  gateway: FiscalGateway,
  { kind, subjectId, documentId }: IssueTaxDocumentRequest,
): Promise<IssueTaxDocumentResult> {
  const latestDocument = await findLatestDocument(transaction, kind, subjectId);
  if (isLiveTaxDocument(latestDocument)) return { document: latestDocument, missingFields: [] };

  const rejectedDocument = latestDocument?.status === 'rejected' ? latestDocument : null;
  const replayedDocument = rejectedDocument ? null : await transaction.find('taxDocuments', documentId);
  if (replayedDocument) {
    if (getTaxDocumentSubjectId(replayedDocument) !== subjectId) throw new DomainError('common.conflict');
    return { document: replayedDocument, missingFields: [] };
  }

  const numbering = await gateway.getNumbering(transaction.actor.companyId, kind);
  const { environment, series } = numbering;
  const subject =
    kind === 'transport'
      ? await readTransportSubject(transaction, subjectId)
      : await readManifestSubject(transaction, subjectId, environment);
  const missingFields = await gateway.findMissingFields(subject);
  if (missingFields.length > 0) return { document: null, missingFields };

  const number =
    rejectedDocument && isInNumbering(rejectedDocument, numbering)
      ? rejectedDocument.number
      : await allocateDocumentNumber(transaction, kind, numbering);
  const identity = { environment, series, number };
  const { accessKey, xml, totalCents } = await gateway.prepareDocument(subject, {
    ...identity,
    issuedAt: transaction.now,
  });

  const document = await transaction.upsert('taxDocuments', rejectedDocument?.id ?? documentId, {
    ...describeSubject(subject),
    ...identity,
    accessKey,
    status: 'pending',
    pendingEvent: null,
    protocol: null,
    reason: null,
    cancellationReason: '',
    issuedAt: null,
    issuedDate: null,
  });
  await transaction.upsert('taxDocumentContents', document.id, {
    totalCents,
    xml,
    request: createPendingRequest(transaction.now),
    queryTimes: [],
  });
  await writeSummary(transaction, document);
  return { document, missingFields: [] };
}

/** False once the manager has changed the environment or series, or raised the first number past it. */
function isInNumbering(document: TaxDocument, { environment, series, firstNumber }: Numbering): boolean {
  return document.environment === environment && document.series === series && document.number >= firstNumber;
}

async function allocateDocumentNumber(
  transaction: RecordTransaction,
  kind: TaxDocumentKind,
  { environment, series, firstNumber }: Numbering,
): Promise<number> {
  const counterId = getSeriesCounterId(transaction.actor.companyId, kind, { environment, series });
  const counter = await transaction.find('counters', counterId);
  const lastNumber = getNextDocumentNumber(counter?.lastNumber ?? 0, firstNumber);
  await transaction.upsert('counters', counterId, { lastNumber });
  return lastNumber;
}
