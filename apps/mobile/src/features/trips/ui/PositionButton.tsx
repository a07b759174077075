import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/shared/feedback';
import { type LocationResult, type Position, useServices } from '@/shared/services';
import { Button, Notice } from '@/shared/ui';

/** "Use my position", with the reason under it when the device gives none. */
export function PositionButton({ onFound }: { onFound(position: Position): void }): ReactNode {
  const { t } = useTranslation();
  const { location, openAppSettings } = useServices();
  const [status, setStatus] = useState<LocationResult['status'] | null>(null);

  const locate = useAction(async () => {
    setStatus(null);
    const result = await location.getCurrentPosition();
    setStatus(result.status);
    if (result.status === 'position') onFound(result);
  });

  return (
    <>
      <Button
        label={t('trips.location.use')}
        icon="locate-outline"
        variant="secondary"
        isLoading={locate.isRunning}
        onPress={locate.run}
      />
      {status && status !== 'position' && (
        <Notice
          tone="warning"
          message={t(`trips.location.${status}`)}
          action={
            status === 'denied' && { label: t('common.actions.openSettings'), onPress: openAppSettings }
          }
        />
      )}
    </>
  );
}
