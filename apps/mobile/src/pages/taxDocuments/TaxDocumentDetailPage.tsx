import { canManageTaxDocument, canRead, hasAuthorizedXml, type TaxDocument } from '@eixo/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getTaxDocumentStage,
  getTaxDocumentSubjectPath,
  offersTaxDocumentAction,
  type TaxDocumentAction,
  TaxDocumentBadge,
  TaxDocumentNotice,
  useIsAbandoned,
} from '@/entities/taxDocument';
import {
  CancelTaxDocumentSheet,
  DocumentTotalCard,
  useCloseManifest,
  useRetryTaxDocument,
  useSharePrintout,
  useShareXml,
} from '@/features/taxDocuments';
import { useCurrentUser, useRecord } from '@/shared/session';
import { ActionMenu, type ButtonProps, ButtonRow, DetailHeader, Row, RowGroup } from '@/shared/ui';
import { RecordScreen, Screen } from '@/widgets/screen';

import { RegistrationSection } from './RegistrationSection';

export function TaxDocumentDetailPage(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen title={t('fiscal.detail.title')} query={useRecord('taxDocuments', id)}>
      {(document) => <TaxDocumentDetail document={document} />}
    </RecordScreen>
  );
}

function TaxDocumentDetail({ document }: { document: TaxDocument }): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const retry = useRetryTaxDocument(document);
  const close = useCloseManifest(document);
  const sharePrintout = useSharePrintout(document);
  const shareXml = useShareXml(document);
  const isAbandoned = useIsAbandoned(document);
  const [isCancelling, setIsCancelling] = useState(false);

  const { kind, number, reference, subjectName } = document;
  const stage = getTaxDocumentStage(document);
  const canManage = canManageTaxDocument(role, kind);
  const canReadContent = canRead(role, 'taxDocumentContents');
  const isOffered = (action: TaxDocumentAction): boolean =>
    canManage && offersTaxDocumentAction(document, action);
  const openSubject = (): void => router.navigate(getTaxDocumentSubjectPath(document));

  function listButtons(): (ButtonProps | false)[] {
    if (isOffered('retry'))
      return [{ label: t('common.actions.retry'), isLoading: retry.isRunning, onPress: retry.run }];
    if (!canManage || !hasAuthorizedXml(document))
      return [{ label: t(`fiscal.${kind}.openSubject`), onPress: openSubject }];
    return [
      canReadContent && {
        label: t('fiscal.detail.shareXml'),
        variant: 'secondary',
        isLoading: shareXml.isRunning,
        onPress: shareXml.run,
      },
      { label: t(`fiscal.${kind}.print`), isLoading: sharePrintout.isRunning, onPress: sharePrintout.run },
    ];
  }

  return (
    <Screen
      title={t(`fiscal.${kind}.numbered`, { number })}
      headerActions={
        <ActionMenu
          actions={[
            isOffered('close') && {
              label: t('fiscal.closing.action'),
              icon: 'flag-outline',
              onPress: close.run,
            },
            isOffered('cancel') && {
              label: t(`fiscal.${kind}.cancel`),
              icon: 'close-circle-outline',
              isDestructive: true,
              onPress: () => setIsCancelling(true),
            },
          ]}
        />
      }
      bottomBar={<ButtonRow buttons={listButtons()} />}
    >
      <DetailHeader
        badges={<TaxDocumentBadge document={document} />}
        headline={
          stage === 'authorized'
            ? t(`fiscal.${kind}.authorizedHeadline`)
            : t(`fiscal.detail.headlines.${isAbandoned ? 'abandoned' : stage}`)
        }
        subtitle={isAbandoned ? t('fiscal.detail.unusedNumber') : document.cancellationReason}
      />
      <TaxDocumentNotice document={document} />
      {kind === 'transport' && canReadContent && hasAuthorizedXml(document) && (
        <DocumentTotalCard document={document} />
      )}
      <RowGroup>
        <Row
          icon={kind === 'transport' ? 'cube-outline' : 'truck-outline'}
          title={t(`fiscal.${kind}.subject`, { reference })}
          subtitle={subjectName}
          onPress={openSubject}
        />
      </RowGroup>
      <RegistrationSection document={document} />
      {isCancelling && (
        <CancelTaxDocumentSheet document={document} onDismiss={() => setIsCancelling(false)} />
      )}
    </Screen>
  );
}
