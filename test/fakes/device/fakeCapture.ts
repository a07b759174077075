import type { ScanOutcome } from '@eixo/domain';
import { useEffect, useImperativeHandle } from 'react';
import { createStore } from 'zustand/vanilla';

import type { CameraPermissionStatus, CameraProps, CaptureService, ScannerProps } from '@/shared/services';

/** A JPEG of 8 by 6 pixels. */
export const TEST_JPEG_BASE64 =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDABsSFBcUERsXFhceHBsgKEIrKCUlKFE6PTBCYFVlZF9VXVtqeJmBanGQc1tdhbWGkJ6jq62rZ4C8ybqmx5moq6T/2wBDARweHigjKE4rK06kbl1upKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKT/wAARCAAGAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAP/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAABP/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AKgCkP/Z';

export interface FakeCapture extends CaptureService {
  playedHaptics: ScanOutcome[];
  /** The user's answer to the next permission prompt. */
  promptAnswer: CameraPermissionStatus;
  setCameraPermission(status: CameraPermissionStatus): void;
  isScanning(): boolean;
  /** Reports one camera frame with the barcode `text` to the mounted scanner. */
  scanBarcode(text: string): void;
}

/** The components draw nothing. The permission starts as granted. */
export function createFakeCapture(takePhoto = async (): Promise<string> => TEST_JPEG_BASE64): FakeCapture {
  const permission = createStore<CameraPermissionStatus>(() => 'granted');
  const barcodeListeners = new Set<ScannerProps['onBarcode']>();

  const capture: FakeCapture = {
    playedHaptics: [],
    promptAnswer: 'granted',
    setCameraPermission: (status) => permission.setState(status),
    isScanning: () => barcodeListeners.size > 0,
    scanBarcode: (text) => [...barcodeListeners].forEach((listener) => listener(text)),
    playScanHaptic: (outcome) => void capture.playedHaptics.push(outcome),
    cameraPermission: {
      getStatus: permission.getState,
      subscribe: permission.subscribe,
      async request() {
        if (['undetermined', 'denied'].includes(permission.getState()))
          permission.setState(capture.promptAnswer);
        return permission.getState();
      },
    },
    Scanner: function FakeScanner({ onBarcode }: ScannerProps) {
      useEffect(() => {
        barcodeListeners.add(onBarcode);
        return () => void barcodeListeners.delete(onBarcode);
      }, [onBarcode]);
      return null;
    },
    Camera: function FakeCamera({ ref, onReady }: CameraProps) {
      useImperativeHandle(ref, () => ({ takePhoto }), []);
      useEffect(() => onReady(), [onReady]);
      return null;
    },
  };
  return capture;
}
