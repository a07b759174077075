import type { TaxDocument } from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { offersTaxDocumentAction } from '@/entities/taxDocument';
import {
  CancelTaxDocumentSheet,
  useCloseManifest,
  useRetryTaxDocument,
  useSharePrintout,
} from '@/features/taxDocuments';
import { Button, ButtonRow } from '@/shared/ui';

export function DocumentButtons({ document }: { document: TaxDocument }): ReactNode {
  const { t } = useTranslation();
  const retry = useRetryTaxDocument(document);
  const close = useCloseManifest(document);
  const sharePrintout = useSharePrintout(document);
  const [isCancelling, setIsCancelling] = useState(false);
  const { kind } = document;

  const printButton = {
    label: t(`fiscal.${kind}.print`),
    variant: 'secondary',
    isLoading: sharePrintout.isRunning,
    onPress: sharePrintout.run,
  } as const;
  const closeButton = offersTaxDocumentAction(document, 'close') && {
    label: t('fiscal.closing.action'),
    variant: 'secondary' as const,
    isLoading: close.isRunning,
    onPress: close.run,
  };

  return (
    <>
      {offersTaxDocumentAction(document, 'retry') && (
        <Button
          label={t('common.actions.retry')}
          variant="secondary"
          icon="refresh-outline"
          isLoading={retry.isRunning}
          onPress={retry.run}
        />
      )}
      {closeButton && <Button {...printButton} icon="share-outline" />}
      {offersTaxDocumentAction(document, 'cancel') && (
        <ButtonRow
          buttons={[
            { label: t(`fiscal.${kind}.cancel`), variant: 'secondary', onPress: () => setIsCancelling(true) },
            closeButton || printButton,
          ]}
        />
      )}
      {isCancelling && (
        <CancelTaxDocumentSheet document={document} onDismiss={() => setIsCancelling(false)} />
      )}
    </>
  );
}
