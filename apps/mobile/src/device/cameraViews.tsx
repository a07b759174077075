import { DomainError } from '@eixo/domain';
import { type BarcodeSettings, CameraView } from 'expo-camera';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraProps, ScannerProps } from '@/shared/services';

import { resizePhoto } from './resizePhoto';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['code128', 'qr'] };

export function DeviceScanner({ isTorchOn, onBarcode, onError }: ScannerProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onBarcode(data)}
      onMountError={onError}
    />
  );
}

export function DeviceCamera({ ref, isTorchOn, onReady, onError }: CameraProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        const picture = await cameraRef.current?.takePictureAsync();
        if (!picture) throw new DomainError('conferences.cameraUnavailable');
        return resizePhoto(picture.uri);
      },
    }),
    [],
  );

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
