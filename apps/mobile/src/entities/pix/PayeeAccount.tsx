import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction, useFeedback } from '@/shared/feedback';
import { useServices } from '@/shared/services';
import { useRecord } from '@/shared/session';
import { Icon, Row, RowGroup, Section } from '@/shared/ui';

/** An aggregate's Pix key and bank account, to copy into a bank's app. Without either, it renders nothing. */
export function PayeeAccount({ aggregateId }: { aggregateId: string | null }): ReactNode {
  const { t } = useTranslation();
  const { documents } = useServices();
  const { showMessage } = useFeedback();
  const account = useRecord('aggregateBankAccounts', aggregateId).data;
  const copyText = useAction(async (text: string) => {
    await documents.copyText(text);
    showMessage(t('common.copied'));
  });
  if (!account || (!account.pixKey && !account.bankInfo)) return null;

  const renderRow = (label: string, text: string): ReactNode => (
    <Row
      title={text}
      subtitle={label}
      trailing={<Icon name="copy-outline" color="muted" />}
      onPress={() => copyText.run(text)}
    />
  );
  return (
    <Section title={t('finance.payee.title')}>
      <RowGroup>
        {account.pixKey &&
          renderRow(`Pix · ${t(`finance.pix.kinds.${account.pixKey.kind}`)}`, account.pixKey.value)}
        {account.bankInfo !== '' && renderRow(t('finance.payee.bankAccount'), account.bankInfo)}
      </RowGroup>
    </Section>
  );
}
