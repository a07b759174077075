import { disableNetwork, enableNetwork } from 'firebase/firestore';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutButton } from '@/features/auth';
import { useServices } from '@/shared/services';
import { useSession } from '@/shared/session';
import { EmptyState, LoadingState } from '@/shared/ui';
import { AccountScreen } from '@/widgets/screen';

/** Shown while the `users` document loads, and to a deactivated or erased user. */
export function AccountStatusPage(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { liveFirestore } = useServices().firebase;
  const reconnect = (): Promise<void> =>
    disableNetwork(liveFirestore).then(() => enableNetwork(liveFirestore));

  return (
    <AccountScreen bottomBar={<SignOutButton />}>
      {session.status === 'deactivated' ? (
        <EmptyState
          icon={session.isErased ? 'shield-checkmark-outline' : 'lock-closed-outline'}
          title={t(session.isErased ? 'auth.erased.title' : 'auth.deactivated.title')}
          hint={t(session.isErased ? 'auth.erased.hint' : 'auth.deactivated.hint')}
        />
      ) : (
        <LoadingState onRetry={reconnect} />
      )}
    </AccountScreen>
  );
}
