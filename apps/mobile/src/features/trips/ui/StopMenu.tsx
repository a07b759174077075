import type { Stop } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/shared/ui';

import type { RouteActions } from '../model/useRouteActions';

interface StopMenuProps {
  stop: Stop;
  route: RouteActions;
  onEdit(): void;
  onDismiss(): void;
}

export function StopMenu({
  stop,
  route: { stops, moveStopTo, deleteStop },
  onEdit,
  onDismiss,
}: StopMenuProps): ReactNode {
  const { t } = useTranslation();
  const index = stops.indexOf(stop);
  return (
    <ActionSheet
      title={stop.place}
      onDismiss={onDismiss}
      actions={[
        { label: t('trips.route.editStop'), icon: 'create-outline', onPress: onEdit },
        index > 0 && {
          label: t('trips.route.moveUp'),
          icon: 'arrow-up',
          onPress: () => moveStopTo(stop, index - 1),
        },
        index < stops.length - 1 && {
          label: t('trips.route.moveDown'),
          icon: 'arrow-down',
          onPress: () => moveStopTo(stop, index + 1),
        },
        {
          label: t('trips.route.removeStop'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => deleteStop(stop),
        },
      ]}
    />
  );
}
