import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/ui';

export function BackToSignInButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Button label={t('auth.backToSignIn')} variant="secondary" onPress={() => router.dismissTo('/sign-in')} />
  );
}
