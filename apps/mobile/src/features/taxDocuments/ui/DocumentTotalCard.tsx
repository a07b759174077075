import type { TaxDocument } from '@eixo/domain';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage, useFormatter } from '@/shared/i18n';
import { useWorkspace } from '@/shared/session';
import { Notice, SummaryCard, Text } from '@/shared/ui';

import { fetchContent } from '../api/contents';

export function DocumentTotalCard({ document }: { document: TaxDocument }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const getErrorMessage = useErrorMessage();
  const workspace = useWorkspace();
  // A correction changes the access key together with the total.
  const { data, error, refetch } = useQuery({
    queryKey: ['taxDocumentContent', document.id, document.accessKey],
    queryFn: () => fetchContent(workspace, document),
  });

  if (error) {
    return (
      <Notice
        tone="neutral"
        message={`${t('fiscal.detail.totalUnavailable')} ${getErrorMessage(error)}`}
        action={{ label: t('common.actions.retry'), onPress: refetch }}
      />
    );
  }
  return (
    <SummaryCard>
      <Text variant="caption" color="muted">
        {t('fiscal.detail.total')}
      </Text>
      <Text variant="display" color={data ? 'text' : 'muted'} aria-busy={!data} fitsWidth>
        {data ? formatMoney(data.totalCents) : '—'}
      </Text>
    </SummaryCard>
  );
}
