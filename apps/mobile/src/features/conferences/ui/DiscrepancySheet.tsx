import { isDiscrepancyForced } from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listDifferences } from '@/entities/conference';
import { PhotoGallery } from '@/entities/photo';
import { ActionError, useInlineAction } from '@/shared/feedback';
import { Button, Notice, Sheet } from '@/shared/ui';

import type { ConferenceEditor } from '../model/useConferenceDraft';
import { NoteInput } from './NoteInput';

interface DiscrepancySheetProps {
  editor: ConferenceEditor;
  onSaved(): void;
  onDismiss(): void;
}

/** Confirms a discrepancy and takes its note. The prefilled note enters the draft only once it is edited. */
export function DiscrepancySheet({ editor, onSaved, onDismiss }: DiscrepancySheetProps): ReactNode {
  const { t } = useTranslation();
  const { draft, comparison } = editor;
  const differences = listDifferences(t, comparison).join(' ');
  const [initialNote] = useState(draft.note.trim() || (isDiscrepancyForced(comparison) ? differences : ''));
  const [note, setNote] = useState(initialNote);
  const save = useInlineAction(async () => {
    await editor.save('discrepancy', note);
    onSaved();
  });
  const noteErrorCode = save.error?.params.field === 'note' ? save.error.code : undefined;

  return (
    <Sheet
      title={t('conferences.results.discrepancy')}
      onDismiss={onDismiss}
      footer={
        <>
          {!noteErrorCode && <ActionError action={save} />}
          <Button
            label={t('conferences.check.confirmDiscrepancy')}
            isLoading={save.isRunning}
            onPress={save.run}
          />
        </>
      }
    >
      {differences !== '' && differences !== initialNote && <Notice tone="danger" message={differences} />}
      <NoteInput
        autoFocus={initialNote === ''}
        defaultValue={initialNote}
        errorCode={note.trim() === '' ? noteErrorCode : undefined}
        onChangeText={(text) => {
          setNote(text);
          editor.updateDraft(() => ({ note: text }));
        }}
      />
      <PhotoGallery photoPaths={draft.photoPaths} />
    </Sheet>
  );
}
