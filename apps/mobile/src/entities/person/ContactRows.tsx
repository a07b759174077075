import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useAction } from '@/shared/feedback';
import { Row, RowGroup } from '@/shared/ui';

import { addEmailBreaks } from './addEmailBreaks';
import { getPhoneUrl } from './getPhoneUrl';

/** Rows that open the dialer and the mail app. It renders nothing without a phone or an e-mail address. */
export function ContactRows({ phone, email = '' }: { phone: string; email?: string }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useAction((url: string) => Linking.openURL(url));
  const phoneUrl = getPhoneUrl(phone);
  if (!phone && !email) return null;

  return (
    <RowGroup>
      {phone !== '' && (
        <Row
          icon="call-outline"
          title={phone}
          {...(phoneUrl && { subtitle: t('common.contact.call'), onPress: () => openUrl.run(phoneUrl) })}
        />
      )}
      {email !== '' && (
        <Row
          icon="mail-outline"
          title={addEmailBreaks(email)}
          subtitle={t('common.contact.write')}
          onPress={() => openUrl.run(`mailto:${email}`)}
        />
      )}
    </RowGroup>
  );
}
