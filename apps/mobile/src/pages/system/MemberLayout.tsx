import { type Company, DomainError, type User } from '@eixo/domain';
import { Stack } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Portal } from 'react-native-paper';

import { SignOutButton } from '@/features/auth';
import { FormatterProvider } from '@/shared/i18n';
import { useIsOnline } from '@/shared/services';
import {
  MembershipContext,
  useBusinessDate,
  useRecord,
  useSession,
  useSyncStatus,
  useWorkspace,
  WorkspaceContext,
} from '@/shared/session';
import { ErrorState, LoadingState } from '@/shared/ui';
import { guardRoute } from '@/widgets/navigation/RouteGuard';
import { AccountScreen } from '@/widgets/screen';

export function MemberLayout(): ReactNode {
  const session = useSession();
  if (session.status !== 'ready') return null;
  return (
    <WorkspaceContext value={session.workspace}>
      <FirstSyncGate user={session.user} />
    </WorkspaceContext>
  );
}

function FirstSyncGate({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const { sync } = useWorkspace();
  const isOnline = useIsOnline();
  const hasOpenRecords = useSyncStatus((status) => status.hasOpenRecords);
  const syncError = useSyncStatus((status) => status.error);
  const company = useRecord('companies', hasOpenRecords ? user.companyId : null);
  if (company.data) return <MemberNavigator user={user} company={company.data} />;

  const firstSyncError = isOnline ? syncError : new DomainError('common.offline');
  const error = hasOpenRecords ? company.error : firstSyncError;
  const isReadingCache = hasOpenRecords && company.data === undefined && !error;
  return (
    <AccountScreen
      {...(!hasOpenRecords &&
        !error && { title: t('common.states.firstSyncTitle'), subtitle: t('common.states.firstSyncHint') })}
      bottomBar={!isReadingCache && <SignOutButton />}
    >
      {error ? (
        <ErrorState error={error} onRetry={() => sync.restart()} />
      ) : (
        <LoadingState onRetry={() => sync.restart()} />
      )}
    </AccountScreen>
  );
}

function MemberNavigator({ user, company }: { user: User; company: Company }): ReactNode {
  const today = useBusinessDate(company.timeZone);
  const membership = useMemo(() => ({ user, company, today }), [user, company, today]);
  return (
    <MembershipContext value={membership}>
      <FormatterProvider timeZone={company.timeZone}>
        {/* Sheets render in the nearest host, and need the contexts above. */}
        <Portal.Host>
          <Stack screenOptions={{ headerShown: false }} screenLayout={guardRoute} />
        </Portal.Host>
      </FormatterProvider>
    </MembershipContext>
  );
}
