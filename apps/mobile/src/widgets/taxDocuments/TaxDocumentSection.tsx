import { spacing } from '@eixo/design-tokens';
import { canManageTaxDocument, canRead } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { offersTaxDocumentAction, TaxDocumentNotice, TaxDocumentRow } from '@/entities/taxDocument';
import { useCurrentUser, useRecord } from '@/shared/session';
import { Card, Row, Section } from '@/shared/ui';

import { DocumentButtons } from './DocumentButtons';
import { IssuePanel, type IssuePanelProps } from './IssuePanel';

interface TaxDocumentSectionProps extends Omit<IssuePanelProps, 'isCorrection'> {
  /** The latest document of the load or trip. */
  documentId: string | null;
  /** False once the load or trip can get no new document. */
  acceptsDocument: boolean;
}

export function TaxDocumentSection(props: TaxDocumentSectionProps): ReactNode {
  const { role } = useCurrentUser();
  const isShown = canRead(role, 'taxDocuments') && (props.documentId !== null || props.acceptsDocument);
  return isShown && <SectionContent {...props} />;
}

function SectionContent({ documentId, acceptsDocument, ...issuance }: TaxDocumentSectionProps): ReactNode {
  const { t } = useTranslation();
  const { kind } = issuance;
  const canManage = canManageTaxDocument(useCurrentUser().role, kind);
  const { data: document } = useRecord('taxDocuments', documentId);
  const isIssuable = document ? offersTaxDocumentAction(document, 'issue') : documentId === null;

  return (
    <Section title={t(`fiscal.${kind}.section`)}>
      <Card style={styles.card}>
        {document ? (
          <>
            <TaxDocumentRow document={document} />
            <TaxDocumentNotice document={document} />
            {canManage && <DocumentButtons document={document} />}
          </>
        ) : documentId === null ? (
          <Row
            icon="document-text-outline"
            title={t(`fiscal.${kind}.notIssued`)}
            subtitle={canManage ? t(`fiscal.${kind}.issueHint`) : t('fiscal.managerIssues')}
          />
        ) : (
          <Row icon="document-text-outline" title={t(`fiscal.${kind}.name`)} subtitle={t('common.loading')} />
        )}
        {canManage && acceptsDocument && isIssuable && (
          <IssuePanel {...issuance} isCorrection={document?.status === 'rejected'} />
        )}
      </Card>
    </Section>
  );
}

// A row has vertical padding of its own.
const styles = StyleSheet.create({ card: { paddingTop: spacing.sm } });
