import type { TaxDocument } from '@eixo/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/shared/i18n';
import { Badge, Card, Divider, Inline, memoizeRow, Row, Text } from '@/shared/ui';

import { getTaxDocumentStage, TAX_DOCUMENT_STAGES } from './status';

interface TaxDocumentProps {
  document: TaxDocument;
}

export function TaxDocumentBadge({ document }: TaxDocumentProps): ReactNode {
  const { t } = useTranslation();
  const stage = getTaxDocumentStage(document);
  return <Badge label={t(`fiscal.stages.${stage}`)} tone={TAX_DOCUMENT_STAGES[stage].tone} />;
}

export function TaxDocumentRow({ document }: TaxDocumentProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { kind, number, series, issuedDate } = document;
  return (
    <Row
      icon="document-text-outline"
      tone={TAX_DOCUMENT_STAGES[getTaxDocumentStage(document)].tone}
      title={t(`fiscal.${kind}.numbered`, { number })}
      subtitle={issuedDate ? formatDate(issuedDate) : t('fiscal.series', { series })}
      badge={<TaxDocumentBadge document={document} />}
      onPress={() => router.push(`/tax-documents/${document.id}`)}
    />
  );
}

export const TaxDocumentCard = memoizeRow(function TaxDocumentCard({ document }: TaxDocumentProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { kind, number, reference, subjectName, reason, issuedAt, createdAt } = document;
  return (
    <Card onPress={() => router.push(`/tax-documents/${document.id}`)}>
      <Inline>
        <Text weight="semibold" fill>
          {t(`fiscal.${kind}.numbered`, { number })}
        </Text>
        {document.environment === 'test' && <Badge label={t('fiscal.test')} tone="neutral" />}
        <TaxDocumentBadge document={document} />
      </Inline>
      <Text variant="detail" color="muted" numberOfLines={1}>
        {[reference, subjectName].filter(Boolean).join(' · ')}
      </Text>
      <Divider />
      <Text variant="caption" color={reason ? 'danger' : 'muted'} numberOfLines={2}>
        {reason ?? formatDateTime(issuedAt ?? createdAt)}
      </Text>
    </Card>
  );
});
