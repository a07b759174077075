import type { TaxDocument } from '@eixo/domain';
import { useTranslation } from 'react-i18next';

import { getTaxDocumentStage } from '@/entities/taxDocument';
import { useFeedback } from '@/shared/feedback';

/** Returns the function that tells the user where a request left its document. */
export function useOutcomeMessage(): (document: TaxDocument) => void {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  return (document) => {
    const name = t(`fiscal.${document.kind}.numbered`, { number: document.number });
    showMessage(t(`fiscal.outcomes.${getTaxDocumentStage(document)}`, { name }));
  };
}
