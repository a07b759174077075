import { radii, spacing, summaryColors } from '@eixo/design-tokens';
import { LIMITS } from '@eixo/domain';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useInlineAction } from '@/shared/feedback';
import { useErrorMessage } from '@/shared/i18n';
import { type CameraHandle, useServices } from '@/shared/services';
import { useWorkspace } from '@/shared/session';
import { Column, Text, Touchable } from '@/shared/ui';

import { PhotoImage } from './PhotoImage';
import { PhotoOverlay } from './PhotoOverlay';
import { ViewfinderButton } from './ViewfinderButton';

interface CameraOverlayProps {
  photoPaths: readonly string[];
  onPhoto(photoPath: string): void;
  onDismiss(): void;
}

/** Stays open for several photos in a row. */
export function CameraOverlay({ photoPaths, onPhoto, onDismiss }: CameraOverlayProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { Camera } = useServices().capture;
  const { photos } = useWorkspace();
  const cameraRef = useRef<CameraHandle>(null);
  const [cameraStatus, setCameraStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);

  const takePhoto = useInlineAction(async () => {
    if (cameraRef.current) onPhoto(await photos.savePhoto(await cameraRef.current.takePhoto()));
  });
  const isShutterDisabled = cameraStatus !== 'ready' || takePhoto.isRunning;
  const error = cameraStatus === 'failed' ? 'conferences.cameraUnavailable' : takePhoto.error;
  const lastPhotoPath = photoPaths.at(-1);

  // Closing during a capture would report the photo to a form that has changed since.
  const dismiss = (): void => void (takePhoto.isRunning || onDismiss());

  return (
    <PhotoOverlay
      title={t('conferences.photos.count', { photoCount: photoPaths.length, limit: LIMITS.photosPerRecord })}
      onDismiss={dismiss}
      controls={
        <>
          <Column fill align="flex-start">
            <ViewfinderButton
              icon="flashlight"
              label={t('conferences.scanner.torch')}
              isOn={isTorchOn}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </Column>
          <Touchable
            aria-label={t('conferences.photos.take')}
            disabled={isShutterDisabled}
            onPress={() => takePhoto.run()}
            style={[styles.shutter, isShutterDisabled && styles.disabledShutter]}
          >
            <View style={styles.shutterCore} />
          </Touchable>
          <Column fill align="flex-end">
            <ViewfinderButton icon="checkmark" label={t('common.actions.done')} onPress={dismiss} />
          </Column>
        </>
      }
    >
      <Camera
        ref={cameraRef}
        isTorchOn={isTorchOn}
        onReady={() => setCameraStatus('ready')}
        onError={() => setCameraStatus('failed')}
      />
      {lastPhotoPath && (
        <View style={styles.lastPhoto}>
          <PhotoImage key={lastPhotoPath} photoPath={lastPhotoPath} isThumbnail />
        </View>
      )}
      {error && (
        <Text role="alert" color="danger" weight="medium" align="center" style={styles.error}>
          {getErrorMessage(error)}
        </Text>
      )}
    </PhotoOverlay>
  );
}

const styles = StyleSheet.create({
  shutter: {
    width: 76,
    height: 76,
    padding: spacing.xs,
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: summaryColors.text,
  },
  disabledShutter: { opacity: 0.4 },
  shutterCore: { flex: 1, borderRadius: radii.pill, backgroundColor: summaryColors.text },
  lastPhoto: {
    position: 'absolute',
    left: spacing.screen,
    bottom: spacing.screen,
    width: 64,
    height: 64,
    overflow: 'hidden',
    borderWidth: 2,
    borderRadius: radii.control,
    borderColor: summaryColors.text,
  },
  error: { padding: spacing.md, backgroundColor: summaryColors.border },
});
