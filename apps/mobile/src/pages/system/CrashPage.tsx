import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutButton } from '@/features/auth';
import { I18nProvider } from '@/shared/i18n';
import { PreferencesProvider } from '@/shared/preferences';
import { ThemeProvider } from '@/shared/theme';
import { EmptyState } from '@/shared/ui';
import { AccountScreen } from '@/widgets/screen';

function CrashScreen({ retry, bottomBar }: ErrorBoundaryProps & { bottomBar?: ReactNode }): ReactNode {
  const { t } = useTranslation();

  async function returnHome(): Promise<void> {
    router.replace('/');
    await retry();
  }

  return (
    <AccountScreen bottomBar={bottomBar}>
      <EmptyState
        icon="warning-outline"
        tone="danger"
        title={t('common.states.crashTitle')}
        hint={t('common.states.crashHint')}
        action={{ label: t('common.actions.goHome'), onPress: returnHome }}
      />
    </AccountScreen>
  );
}

/** The error boundary of a member's screens. Signing out erases the cache, which helps when Home itself fails. */
export function CrashPage(props: ErrorBoundaryProps): ReactNode {
  return <CrashScreen {...props} bottomBar={<SignOutButton />} />;
}

/** The error boundary of everything else. It replaces the root layout, so it mounts the providers that it needs. */
export function RootCrashPage(props: ErrorBoundaryProps): ReactNode {
  return (
    <PreferencesProvider>
      <I18nProvider>
        <ThemeProvider>
          <CrashScreen {...props} />
        </ThemeProvider>
      </I18nProvider>
    </PreferencesProvider>
  );
}
