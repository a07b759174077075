import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction, useFeedback } from '@/shared/feedback';
import { useServices } from '@/shared/services';
import { Column, Inline, Text, TextButton } from '@/shared/ui';

import { deleteAccount, signOut } from '../api/account';

/** Says which account is signed in while it has no company, and offers to leave or delete it. */
export function AccountFooter(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { confirm } = useFeedback();
  const email = services.firebase.auth.currentUser?.email;

  const signOutAction = useAction(() => signOut(services));
  const deleteAction = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('auth.welcome.deleteTitle'),
      message: t('auth.welcome.deleteMessage', { email }),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteAccount(services);
  });

  return (
    <Column align="center" style={{ marginTop: 'auto' }}>
      <Text variant="caption" color="muted" align="center">
        {t('auth.welcome.signedInAs', { email })}
      </Text>
      <Inline gap="xl">
        <TextButton label={t('common.actions.signOut')} onPress={signOutAction.run} />
        <TextButton label={t('auth.welcome.deleteAccount')} color="muted" onPress={deleteAction.run} />
      </Inline>
    </Column>
  );
}
