import { LIMITS } from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useAction, useFeedback } from '@/shared/feedback';
import { useServices } from '@/shared/services';
import { Column, Icon, Text, Touchable } from '@/shared/ui';

import { CameraAccessNotice } from './CameraAccessNotice';
import { CameraOverlay } from './CameraOverlay';
import { PhotoGallery, useThumbnailStyles } from './PhotoGallery';
import { useCameraPermission } from './useCameraPermission';

interface PhotoFieldProps {
  photoPaths: readonly string[];
  onChange(photoPaths: string[]): void;
  /** Opens the camera at once, when the permission is already granted. */
  startsWithCamera?: boolean;
}

/** Takes, shows and removes the photos of a record that has not been queued yet. */
export function PhotoField({ photoPaths, onChange, startsWithCamera = false }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useThumbnailStyles();
  const { confirm } = useFeedback();
  const { cameraPermission } = useServices().capture;
  const { status, isRefused } = useCameraPermission();
  const [isCameraOpen, setIsCameraOpen] = useState(startsWithCamera && status === 'granted');
  const isFull = photoPaths.length >= LIMITS.photosPerRecord;

  const openCamera = useAction(async () => {
    Keyboard.dismiss();
    setIsCameraOpen((await cameraPermission.request()) === 'granted');
  });

  function addPhoto(photoPath: string): void {
    if (photoPaths.length + 1 >= LIMITS.photosPerRecord) setIsCameraOpen(false);
    onChange([...photoPaths, photoPath]);
  }

  async function removePhoto(photoPath: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('conferences.photos.removeTitle'),
      message: t('conferences.photos.removeMessage'),
      confirmLabel: t('common.actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) onChange(photoPaths.filter((path) => path !== photoPath));
  }

  return (
    <Column gap="sm">
      <PhotoGallery photoPaths={photoPaths} onRemove={removePhoto}>
        {!isRefused && !isFull && (
          <Touchable
            aria-label={t('conferences.photos.add')}
            onPress={() => openCamera.run()}
            style={[styles.thumbnail, styles.addButton]}
          >
            <Icon name="camera-outline" size={24} color="primary" />
            <Text variant="caption" color="muted" align="center">
              {t('conferences.photos.add')}
            </Text>
          </Touchable>
        )}
      </PhotoGallery>
      {isFull && (
        <Text variant="caption" color="muted">
          {t('common.errors.tooManyPhotos')}
        </Text>
      )}
      {isRefused && <CameraAccessNotice />}
      {isCameraOpen && (
        <CameraOverlay photoPaths={photoPaths} onPhoto={addPhoto} onDismiss={() => setIsCameraOpen(false)} />
      )}
    </Column>
  );
}
