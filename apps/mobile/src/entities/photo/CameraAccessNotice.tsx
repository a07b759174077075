import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/shared/services';
import { Notice } from '@/shared/ui';

export function CameraAccessNotice(): ReactNode {
  const { t } = useTranslation();
  const { openAppSettings } = useServices();
  return (
    <Notice
      tone="neutral"
      icon="camera-outline"
      message={t('conferences.photos.needsCamera')}
      action={{ label: t('common.actions.openSettings'), onPress: openAppSettings }}
    />
  );
}
