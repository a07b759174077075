import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { PhotoImage } from './PhotoImage';
import { PhotoOverlay } from './PhotoOverlay';
import { ViewfinderButton } from './ViewfinderButton';

const MAX_ZOOM_SCALE = 4;

interface PhotoViewerProps {
  photoPaths: readonly string[];
  initialIndex: number;
  onRemove?(photoPath: string): void;
  onDismiss(): void;
}

export function PhotoViewer({ photoPaths, initialIndex, onRemove, onDismiss }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const [index, setIndex] = useState(initialIndex);
  const count = photoPaths.length;
  const photoPath = photoPaths[index];
  if (photoPath === undefined) return null;

  const buildStepButton = (step: 1 | -1): ReactNode =>
    count > 1 && (
      <ViewfinderButton
        icon={step > 0 ? 'chevron-forward' : 'chevron-back'}
        label={t(step > 0 ? 'conferences.photos.next' : 'conferences.photos.previous')}
        isIconOnly
        onPress={() => setIndex((index + step + count) % count)}
      />
    );

  return (
    <PhotoOverlay
      title={t('conferences.photos.position', { position: index + 1, total: count })}
      onDismiss={onDismiss}
      controls={
        <>
          {buildStepButton(-1)}
          {onRemove && (
            <ViewfinderButton
              icon="trash-outline"
              label={t('common.actions.remove')}
              onPress={() => {
                onDismiss();
                onRemove(photoPath);
              }}
            />
          )}
          {buildStepButton(1)}
        </>
      }
    >
      <ScrollView key={photoPath} maximumZoomScale={MAX_ZOOM_SCALE} contentContainerStyle={styles.zoomArea}>
        <PhotoImage photoPath={photoPath} />
      </ScrollView>
    </PhotoOverlay>
  );
}

const styles = StyleSheet.create({ zoomArea: { flex: 1 } });
