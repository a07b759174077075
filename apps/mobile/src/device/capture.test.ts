import { setImmediate as waitForPromises } from 'node:timers/promises';

import { Camera } from 'expo-camera';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { AppState } from 'react-native';

import { createDeviceCapture } from './capture';

jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() }, StyleSheet: {} }));
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
  ImpactFeedbackStyle: { Light: 'light' },
  NotificationFeedbackType: { Success: 'success', Warning: 'warning', Error: 'error' },
}));
jest.mock('./resizePhoto', () => ({}));

async function createCapture(status = 'granted', canAskAgain = true) {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue({ status, canAskAgain });
  const capture = createDeviceCapture();
  await waitForPromises();
  return capture;
}

test.each([
  ['undetermined', true, 'undetermined'],
  ['granted', true, 'granted'],
  ['denied', true, 'denied'],
  ['denied', false, 'blocked'],
])('the system status %s with canAskAgain %s is %s', async (status, canAskAgain, expectedStatus) => {
  expect((await createCapture(status, canAskAgain)).cameraPermission.getStatus()).toBe(expectedStatus);
});

test('the answer to the prompt becomes the status', async () => {
  const { cameraPermission } = await createCapture('undetermined');
  jest
    .mocked(Camera.requestCameraPermissionsAsync)
    .mockResolvedValue({ status: 'denied', canAskAgain: false });
  expect([await cameraPermission.request(), cameraPermission.getStatus()]).toEqual(['blocked', 'blocked']);
});

test('a permission granted in the system settings applies when the app returns', async () => {
  const { cameraPermission } = await createCapture('denied', false);
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue({ status: 'granted' });
  jest.mocked(AppState.addEventListener).mock.lastCall[1]('active');
  await waitForPromises();
  expect(cameraPermission.getStatus()).toBe('granted');
});

test('each scan outcome has its own haptic', async () => {
  const { playScanHaptic } = await createCapture();
  (['matched', 'repeated', 'unknown', 'notAKey'] as const).forEach(playScanHaptic);
  expect(jest.mocked(notificationAsync).mock.calls).toEqual([['success'], ['error'], ['warning']]);
  expect(jest.mocked(impactAsync).mock.calls).toEqual([['light']]);
});

test('the scanner reads Code 128 and QR codes, with the torch', async () => {
  const onBarcode = jest.fn();
  const { props } = (await createCapture()).Scanner({ isTorchOn: true, onBarcode, onError: jest.fn() });
  props.onBarcodeScanned({ type: 'code128', data: '3527' });
  expect(props).toMatchObject({
    enableTorch: true,
    barcodeScannerSettings: { barcodeTypes: ['code128', 'qr'] },
  });
  expect(onBarcode).toHaveBeenCalledWith('3527');
});
