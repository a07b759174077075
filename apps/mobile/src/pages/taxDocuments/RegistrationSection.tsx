import { formatAccessKey, type TaxDocument } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction, useFeedback } from '@/shared/feedback';
import { useFormatter } from '@/shared/i18n';
import { useServices } from '@/shared/services';
import { Card, Column, Divider, IconButton, Inline, Section, Text, ValueRow } from '@/shared/ui';

/** How the tax authority identifies the document. */
export function RegistrationSection({ document }: { document: TaxDocument }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { documents } = useServices();
  const { showMessage } = useFeedback();
  const { series, number, protocol, issuedAt, accessKey, status } = document;
  const copy = useAction(async (text: string) => {
    await documents.copyText(text);
    showMessage(t('common.copied'));
  });

  return (
    <Section title={t('fiscal.detail.authorization')}>
      <Card>
        <ValueRow label={t('fiscal.detail.number')} value={String(number)} />
        <ValueRow label={t('fiscal.detail.series')} value={String(series)} />
        {protocol !== null && <ValueRow label={t('fiscal.detail.protocol')} value={protocol} />}
        {issuedAt !== null && (
          <ValueRow label={t('fiscal.detail.authorizedAt')} value={formatDateTime(issuedAt)} />
        )}
        {accessKey !== null && status !== 'rejected' && (
          <>
            <Divider />
            <Inline>
              <Column gap="xs" fill>
                <Text variant="detail" color="muted">
                  {t('fiscal.detail.accessKey')}
                </Text>
                <Text variant="detail" weight="semibold" tabular selectable>
                  {formatAccessKey(accessKey)}
                </Text>
              </Column>
              <IconButton
                icon="copy-outline"
                color="primary"
                label={t('fiscal.detail.copyKey')}
                onPress={() => copy.run(accessKey)}
              />
            </Inline>
          </>
        )}
      </Card>
    </Section>
  );
}
