import { type CollectionNote, collectionNoteInputSchema } from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listCollectionNotes } from '@/entities/financeEntry';
import { useUserName } from '@/entities/user';
import { useFeedback } from '@/shared/feedback';
import { FormSheet, TextField, useSubmit, useZodForm } from '@/shared/form';
import { useFormatter } from '@/shared/i18n';
import { useNewId } from '@/shared/services';
import { useLocalQuery, useWorkspace } from '@/shared/session';
import { Card, QueryView, Section, Text } from '@/shared/ui';

type NoteSubject = Pick<CollectionNote, 'customerId' | 'entryId'>;

interface CollectionNotesProps {
  /** What a new note is about. Without an `entryId`, it is about the customer as a whole. */
  subject: NoteSubject;
  /** The entries whose notes are listed with the customer's. */
  entryIds: string[];
}

export function CollectionNotes({ subject, entryIds }: CollectionNotesProps): ReactNode {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const notesQuery = useLocalQuery(listCollectionNotes, { customerId: subject.customerId, entryIds });

  return (
    <Section
      title={t('finance.notes.title')}
      action={{ label: t('finance.notes.add'), onPress: () => setIsAdding(true) }}
    >
      <QueryView query={notesQuery}>
        {(notes) =>
          notes.length === 0 ? (
            <Text variant="detail" color="muted">
              {t('finance.notes.emptyHint')}
            </Text>
          ) : (
            notes.map((note) => <NoteCard key={note.id} note={note} />)
          )
        }
      </QueryView>
      {isAdding && <NoteSheet subject={subject} onDismiss={() => setIsAdding(false)} />}
    </Section>
  );
}

function NoteCard({ note }: { note: CollectionNote }): ReactNode {
  const { formatDateTime } = useFormatter();
  return (
    <Card>
      <Text variant="detail">{note.text}</Text>
      <Text variant="caption" color="muted">
        {useUserName(note.updatedBy)} · {formatDateTime(note.createdAt)}
      </Text>
    </Card>
  );
}

function NoteSheet({ subject, onDismiss }: { subject: NoteSubject; onDismiss(): void }): ReactNode {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const workspace = useWorkspace();
  const noteId = useNewId();
  const form = useZodForm(collectionNoteInputSchema, { text: '' });
  const submit = useSubmit(form, async ({ text }) => {
    await workspace.write((transaction) =>
      transaction.createOnce('collectionNotes', noteId, { ...subject, text }),
    );
    showMessage(t('finance.notes.saved'));
    onDismiss();
  });

  return (
    <FormSheet
      title={t('finance.notes.add')}
      form={form}
      submit={submit}
      submitLabel={t('finance.notes.save')}
      onDismiss={onDismiss}
    >
      <TextField control={form.control} name="text" kind="note" label={t('finance.fields.note')} autoFocus />
    </FormSheet>
  );
}
