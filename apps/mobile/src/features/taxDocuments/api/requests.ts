import type {
  IssueTaxDocumentRequest,
  IssueTaxDocumentResult,
  TaxDocument,
  TaxDocumentPrintout,
} from '@eixo/domain';

import type { Workspace } from '@/shared/session';

export function issueTaxDocument(
  workspace: Workspace,
  request: IssueTaxDocumentRequest,
): Promise<IssueTaxDocumentResult> {
  return workspace.call('issueTaxDocument', request);
}

export function cancelTaxDocument(
  workspace: Workspace,
  documentId: string,
  reason: string,
): Promise<TaxDocument> {
  return workspace.call('cancelTaxDocument', { documentId, reason });
}

export function closeManifest(workspace: Workspace, documentId: string): Promise<TaxDocument> {
  return workspace.call('closeManifest', { documentId });
}

export function getTaxDocumentPrintout(
  workspace: Workspace,
  documentId: string,
): Promise<TaxDocumentPrintout> {
  return workspace.call('getTaxDocumentPrintout', { documentId });
}
