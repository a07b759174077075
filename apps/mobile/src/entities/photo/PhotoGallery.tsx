import { radii } from '@eixo/design-tokens';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { defineStyles } from '@/shared/theme';
import { Inline, Touchable } from '@/shared/ui';

import { PhotoImage } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';

interface PhotoGalleryProps extends PropsWithChildren {
  photoPaths: readonly string[];
  /** Adds a Remove button to the viewer. */
  onRemove?(photoPath: string): void;
}

/** Thumbnails that open a full-screen viewer. `children` follow the last thumbnail. */
export function PhotoGallery({ photoPaths, onRemove, children }: PhotoGalleryProps): ReactNode {
  const { t } = useTranslation();
  const styles = useThumbnailStyles();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (photoPaths.length === 0 && !children) return null;

  return (
    <Inline wrap>
      {photoPaths.map((photoPath, index) => (
        <Touchable
          key={photoPath}
          aria-label={t('conferences.photos.position', { position: index + 1, total: photoPaths.length })}
          onPress={() => setOpenIndex(index)}
          style={styles.thumbnail}
        >
          <PhotoImage photoPath={photoPath} isThumbnail />
        </Touchable>
      ))}
      {children}
      {openIndex !== null && (
        <PhotoViewer
          photoPaths={photoPaths}
          initialIndex={openIndex}
          onRemove={onRemove}
          onDismiss={() => setOpenIndex(null)}
        />
      )}
    </Inline>
  );
}

export const useThumbnailStyles = defineStyles((palette) => ({
  thumbnail: {
    width: 88,
    height: 88,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: palette.surfaceVariant,
  },
  addButton: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.fieldBorder,
  },
}));
