import { LIMITS } from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraAccessNotice, PhotoField, useCameraPermission } from '@/entities/photo';
import { Button, ButtonRow, Card, Sheet, Text } from '@/shared/ui';

import type { ConferenceEditor } from '../model/useConferenceDraft';
import { NoteInput } from './NoteInput';

interface ConferenceAttachmentsProps {
  editor: ConferenceEditor;
  /** The scanner must release the camera while a sheet is open. */
  onSheetToggle(isOpen: boolean): void;
}

/** The Photos and Note buttons with their sheets. */
export function ConferenceAttachments({
  editor: { draft, updateDraft },
  onSheetToggle,
}: ConferenceAttachmentsProps): ReactNode {
  const { t } = useTranslation();
  const { isRefused } = useCameraPermission();
  const [sheet, setSheet] = useState<{ kind: 'photos' } | { kind: 'note'; initialNote: string } | null>(null);
  const photoCount = draft.photoPaths.length;
  const photosLabel = t('conferences.photos.count', { photoCount, limit: LIMITS.photosPerRecord });

  function showSheet(nextSheet: typeof sheet): void {
    setSheet(nextSheet);
    onSheetToggle(nextSheet !== null);
  }
  const closeSheet = (): void => showSheet(null);
  const doneButton = <Button label={t('common.actions.done')} onPress={closeSheet} />;

  return (
    <>
      <ButtonRow
        buttons={[
          (!isRefused || photoCount > 0) && {
            label: photosLabel,
            icon: 'camera-outline',
            variant: 'secondary',
            onPress: () => showSheet({ kind: 'photos' }),
          },
          {
            label: t('conferences.check.note'),
            icon: 'create-outline',
            variant: 'secondary',
            onPress: () => showSheet({ kind: 'note', initialNote: draft.note }),
          },
        ]}
      />
      {isRefused && <CameraAccessNotice />}
      {draft.note.trim() !== '' && (
        <Card>
          <Text variant="detail" color="muted" numberOfLines={3}>
            {draft.note}
          </Text>
        </Card>
      )}
      {sheet?.kind === 'photos' && (
        <Sheet title={photosLabel} onDismiss={closeSheet} footer={doneButton}>
          <PhotoField
            photoPaths={draft.photoPaths}
            startsWithCamera={photoCount === 0}
            onChange={(photoPaths) => updateDraft(() => ({ photoPaths }))}
          />
        </Sheet>
      )}
      {sheet?.kind === 'note' && (
        <Sheet title={t('conferences.check.note')} onDismiss={closeSheet} footer={doneButton}>
          <NoteInput
            autoFocus
            defaultValue={sheet.initialNote}
            onChangeText={(note) => updateDraft(() => ({ note }))}
          />
        </Sheet>
      )}
    </>
  );
}
