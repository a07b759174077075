import { useSyncExternalStore } from 'react';

import { type CameraPermissionStatus, useServices } from '@/shared/services';

export function useCameraPermission(): { status: CameraPermissionStatus; isRefused: boolean } {
  const { cameraPermission } = useServices().capture;
  const status = useSyncExternalStore(cameraPermission.subscribe, cameraPermission.getStatus);
  return { status, isRefused: status === 'denied' || status === 'blocked' };
}
