import type { ScanOutcome } from '@eixo/domain';
import type { ComponentType, Ref } from 'react';

/** The system still prompts while it is `denied`. Once it is `blocked`, only the system settings change it. */
export type CameraPermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface CameraPermission {
  getStatus(): CameraPermissionStatus;
  /** Calls `listener` when `getStatus()` changes. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
  request(): Promise<CameraPermissionStatus>;
}

interface ViewfinderProps {
  isTorchOn: boolean;
  /** The camera could not start. */
  onError(): void;
}

export interface ScannerProps extends ViewfinderProps {
  /** Called for every frame that shows a barcode. */
  onBarcode(text: string): void;
}

export interface CameraHandle {
  /** Resolves to a base64 JPEG within the photo limits. */
  takePhoto(): Promise<string>;
}

export interface CameraProps extends ViewfinderProps {
  ref: Ref<CameraHandle>;
  /** `takePhoto` may be called from now on. */
  onReady(): void;
}

/** Both components fill their parent and need the permission. A phone runs only one of them at a time. */
export interface CaptureService {
  cameraPermission: CameraPermission;
  Scanner: ComponentType<ScannerProps>;
  Camera: ComponentType<CameraProps>;
  playScanHaptic(outcome: ScanOutcome): void;
}

/** The system may empty a `cache` directory at any time, and never a `durable` one. */
export type PhotoDirectoryKind = 'durable' | 'cache';

/** One user's JPEG files, by photo id. */
export interface PhotoDirectory {
  write(photoId: string, jpegBase64: string): Promise<void>;
  /** `null` when the file does not exist. */
  readBase64(photoId: string): Promise<string | null>;
  /** A source for `Image`, or `null` when the file does not exist. Never store it: an app update changes it. */
  findUri(photoId: string): Promise<string | null>;
  listIds(): Promise<string[]>;
  delete(photoId: string): Promise<void>;
}
