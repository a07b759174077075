import { getTaxDocumentSubjectId, type TaxDocument } from '@eixo/domain';
import { useTranslation } from 'react-i18next';

import { type Action, useAction, useFeedback } from '@/shared/feedback';
import { useWorkspace } from '@/shared/session';

import { cancelTaxDocument, closeManifest, issueTaxDocument } from '../api/requests';
import { useOutcomeMessage } from './useOutcomeMessage';

/** Repeats the request that the authority has not answered. */
export function useRetryTaxDocument(document: TaxDocument): Action {
  const workspace = useWorkspace();
  const showOutcome = useOutcomeMessage();
  const { id, kind, pendingEvent, cancellationReason } = document;

  return useAction(async () => {
    if (pendingEvent === 'cancel')
      return showOutcome(await cancelTaxDocument(workspace, id, cancellationReason));
    if (pendingEvent === 'close') return showOutcome(await closeManifest(workspace, id));
    const subjectId = getTaxDocumentSubjectId(document);
    const result = await issueTaxDocument(workspace, { kind, subjectId, documentId: id });
    if (result.document) showOutcome(result.document);
  });
}

export function useCloseManifest({ id, number }: TaxDocument): Action {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { confirm } = useFeedback();
  const showOutcome = useOutcomeMessage();

  return useAction(async () => {
    const isConfirmed = await confirm({
      title: t('fiscal.closing.title', { number }),
      message: t('fiscal.closing.message'),
      confirmLabel: t('fiscal.closing.action'),
    });
    if (isConfirmed) showOutcome(await closeManifest(workspace, id));
  });
}
