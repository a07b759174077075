import { router, useFocusEffect } from 'expo-router';
import { type PropsWithChildren, type ReactElement, type ReactNode, useCallback } from 'react';

import { canOpenRoute } from '@/shared/navigation';
import { useWorkspace } from '@/shared/session';

/** A navigator's `screenLayout`. A route that the role may not open never mounts, and leads to Home. */
export function guardRoute({
  route,
  children,
}: PropsWithChildren<{ route: { name: string } }>): ReactElement {
  return <RouteGuard routeName={route.name}>{children}</RouteGuard>;
}

function RouteGuard({ routeName, children }: PropsWithChildren<{ routeName: string }>): ReactNode {
  const isAllowed = canOpenRoute(useWorkspace().role, routeName);
  useFocusEffect(
    useCallback(() => {
      if (!isAllowed) router.replace('/');
    }, [isAllowed]),
  );
  return isAllowed ? children : null;
}
