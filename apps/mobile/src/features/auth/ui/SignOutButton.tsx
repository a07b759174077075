import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/shared/feedback';
import { useServices } from '@/shared/services';
import { Button } from '@/shared/ui';

import { signOut } from '../api/account';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const action = useAction(() => signOut(services));
  return (
    <Button
      label={t('common.actions.signOut')}
      variant="secondary"
      isLoading={action.isRunning}
      onPress={action.run}
    />
  );
}
