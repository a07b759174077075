import type { ScanOutcome } from '@eixo/domain';
import { Camera, type PermissionResponse } from 'expo-camera';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { CameraPermission, CameraPermissionStatus, CaptureService } from '@/shared/services';

import { DeviceCamera, DeviceScanner } from './cameraViews';

const SCAN_HAPTICS: Record<ScanOutcome, () => Promise<void>> = {
  matched: () => notificationAsync(NotificationFeedbackType.Success),
  repeated: () => impactAsync(ImpactFeedbackStyle.Light),
  unknown: () => notificationAsync(NotificationFeedbackType.Error),
  notAKey: () => notificationAsync(NotificationFeedbackType.Warning),
};

function createCameraPermission(): CameraPermission {
  const store = createStore<CameraPermissionStatus>(() => 'undetermined');

  function applyResponse({ status, canAskAgain }: PermissionResponse): CameraPermissionStatus {
    store.setState(status === 'denied' && !canAskAgain ? 'blocked' : status);
    return store.getState();
  }
  const refreshStatus = (): void => void Camera.getCameraPermissionsAsync().then(applyResponse);

  refreshStatus();
  // The user changes the permission in the system settings while the app is in the background.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') refreshStatus();
  });
  return {
    getStatus: store.getState,
    subscribe: store.subscribe,
    request: () => Camera.requestCameraPermissionsAsync().then(applyResponse),
  };
}

export function createDeviceCapture(): CaptureService {
  return {
    cameraPermission: createCameraPermission(),
    Scanner: DeviceScanner,
    Camera: DeviceCamera,
    playScanHaptic: (outcome) => void SCAN_HAPTICS[outcome](),
  };
}
