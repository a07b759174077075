import { cancellationInputSchema, type TaxDocument } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReasonSheet } from '@/shared/form';
import { useWorkspace } from '@/shared/session';

import { cancelTaxDocument } from '../api/requests';
import { useOutcomeMessage } from '../model/useOutcomeMessage';

interface CancelTaxDocumentSheetProps {
  document: TaxDocument;
  onDismiss(): void;
}

export function CancelTaxDocumentSheet({ document, onDismiss }: CancelTaxDocumentSheetProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const showOutcome = useOutcomeMessage();
  const { id, kind, number } = document;

  return (
    <ReasonSheet
      title={t('fiscal.cancellation.title', { name: t(`fiscal.${kind}.numbered`, { number }) })}
      message={t(`fiscal.${kind}.cancelConsequence`)}
      schema={cancellationInputSchema}
      label={t('fiscal.cancellation.reason')}
      hint={t('fiscal.cancellation.reasonHint')}
      submitLabel={t(`fiscal.${kind}.cancel`)}
      isDestructive
      onSubmit={async (reason) => showOutcome(await cancelTaxDocument(workspace, id, reason))}
      onDismiss={onDismiss}
    />
  );
}
