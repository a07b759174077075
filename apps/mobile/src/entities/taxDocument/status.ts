import type { Tone } from '@eixo/design-tokens';
import { getTaxDocumentSubjectId, type TaxDocument, type TaxDocumentStatus } from '@eixo/domain';

/** The status as users see it, which tells an unanswered cancellation or closing apart. */
export type TaxDocumentStage = TaxDocumentStatus | 'cancelling' | 'closing';

/** `issue` creates or corrects a document, and `close` applies only to a manifest. */
export type TaxDocumentAction = 'issue' | 'retry' | 'cancel' | 'close';

export const TAX_DOCUMENT_STAGES: Record<TaxDocumentStage, { tone: Tone; actions: TaxDocumentAction[] }> = {
  pending: { tone: 'warning', actions: ['retry'] },
  authorized: { tone: 'success', actions: ['cancel', 'close'] },
  rejected: { tone: 'danger', actions: ['issue'] },
  cancelling: { tone: 'warning', actions: ['retry'] },
  cancelled: { tone: 'neutral', actions: ['issue'] },
  closing: { tone: 'warning', actions: ['retry'] },
  closed: { tone: 'info', actions: ['issue'] },
};

export function getTaxDocumentStage({ status, pendingEvent }: TaxDocument): TaxDocumentStage {
  if (pendingEvent === null) return status;
  return pendingEvent === 'cancel' ? 'cancelling' : 'closing';
}

export function offersTaxDocumentAction(document: TaxDocument, action: TaxDocumentAction): boolean {
  if (action === 'close' && document.kind !== 'manifest') return false;
  return TAX_DOCUMENT_STAGES[getTaxDocumentStage(document)].actions.includes(action);
}

export function getTaxDocumentSubjectPath(document: TaxDocument): string {
  return `/${document.kind === 'transport' ? 'loads' : 'trips'}/${getTaxDocumentSubjectId(document)}`;
}
