import type { MissingField, TaxDocumentKind } from '@eixo/domain';
import { useState } from 'react';

import { type InlineAction, useInlineAction } from '@/shared/feedback';
import { useServices } from '@/shared/services';
import { useWorkspace } from '@/shared/session';

import { issueTaxDocument } from '../api/requests';
import { useOutcomeMessage } from './useOutcomeMessage';

export function useIssueTaxDocument(
  kind: TaxDocumentKind,
  subjectId: string,
): InlineAction & { missingFields: MissingField[] } {
  const workspace = useWorkspace();
  const { createId } = useServices();
  const showOutcome = useOutcomeMessage();
  const [documentId, setDocumentId] = useState(createId);
  const [missingFields, setMissingFields] = useState<MissingField[]>([]);

  const action = useInlineAction(async () => {
    const result = await issueTaxDocument(workspace, { kind, subjectId, documentId });
    setMissingFields(result.missingFields);
    // The screen stays open, and can issue another document after a cancellation.
    setDocumentId(createId());
    if (result.document) showOutcome(result.document);
  });
  return { ...action, missingFields };
}
