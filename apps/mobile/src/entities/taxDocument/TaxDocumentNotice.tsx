import type { TaxDocument } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/shared/ui';

import { getTaxDocumentStage, offersTaxDocumentAction } from './status';

/** The authority's reason, an unanswered request, and the mark of a test document. */
export function TaxDocumentNotice({ document }: { document: TaxDocument }): ReactNode {
  const { t } = useTranslation();
  const { reason } = document;
  const isRejected = getTaxDocumentStage(document) === 'rejected';
  return (
    <>
      {reason !== null && (
        <Notice tone="danger" message={isRejected ? reason : t('fiscal.notices.eventRejected', { reason })} />
      )}
      {offersTaxDocumentAction(document, 'retry') && (
        <Notice tone="warning" icon="time-outline" message={t('fiscal.notices.waiting')} />
      )}
      {document.environment === 'test' && <Notice tone="info" message={t('fiscal.notices.test')} />}
    </>
  );
}
