import {
  ACCESS_KEY_LENGTH,
  extractAccessKey,
  formatAccessKey,
  normalizeIdentifier,
  parseInvoiceKeys,
} from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/shared/feedback';
import { Input } from '@/shared/form';
import { useServices } from '@/shared/services';
import { ButtonRow, Column, IconButton, Notice, Sheet, Text } from '@/shared/ui';

import { SCAN_TONES, type ScanFeedback } from '../model/useConferenceDraft';

/** Text within this many characters of a key's length is taken for a typing mistake. */
const MISTYPED_LENGTH_TOLERANCE = 4;

interface KeyEntrySheetProps {
  /** The result of the last key. */
  feedback: ScanFeedback | null;
  onKey(key: string): void;
  onDismiss(): void;
}

/** Keeps its focus after each key, so that a keyboard-style scanner can send one after another. */
export function KeyEntrySheet({ feedback, onKey, onDismiss }: KeyEntrySheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('conferences.scanner.typeKey')} onDismiss={onDismiss}>
      {feedback && <Notice tone={SCAN_TONES[feedback.outcome]} message={feedback.message} />}
      <KeyEntryForm onKey={onKey} onDismiss={onDismiss} />
    </Sheet>
  );
}

/** Holds the text inside the sheet's portal, which would otherwise deliver each keystroke a render late. */
function KeyEntryForm({ onKey, onDismiss }: Omit<KeyEntrySheetProps, 'feedback'>): ReactNode {
  const { t } = useTranslation();
  const { documents, capture } = useServices();
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);
  // A key whose issuer has a lettered CNPJ cannot be typed on the number pad.
  const [hasLetters, setHasLetters] = useState(false);

  const typedKey = normalizeIdentifier(text);

  /** Leaves whatever is not a key in the field, to be corrected. */
  function submitText(submittedText: string): void {
    const entries = parseInvoiceKeys(submittedText);
    const invalidEntries = entries.filter((entry) => extractAccessKey(entry) === null);
    for (const entry of entries) if (extractAccessKey(entry) !== null) onKey(entry);

    const hasInvalidEntry = invalidEntries.length > 0 || entries.length === 0;
    if (hasInvalidEntry) capture.playScanHaptic('notAKey');
    setIsInvalid(hasInvalidEntry);
    setText(invalidEntries.length === entries.length ? submittedText : invalidEntries.join(', '));
  }

  /** A scanner ends each barcode with Enter. One that is not a key must not stay to prefix the next. */
  function submitLine(line: string): void {
    submitText(line);
    if (Math.abs(normalizeIdentifier(line).length - ACCESS_KEY_LENGTH) > MISTYPED_LENGTH_TOLERANCE)
      setText('');
  }

  const paste = useAction(async () => submitText(await documents.readClipboardText()));

  return (
    <>
      <Input
        label={t('conferences.scanner.keyLabel')}
        hint={t('conferences.scanner.keyHint')}
        errorCode={isInvalid ? 'conferences.notAKey' : undefined}
        value={text}
        onChangeText={(nextText) => {
          setText(nextText);
          setIsInvalid(false);
        }}
        onSubmitEditing={({ nativeEvent }) => submitLine(nativeEvent.text)}
        autoFocus
        autoCorrect={false}
        autoCapitalize="characters"
        inputMode={hasLetters ? 'text' : 'numeric'}
        enterKeyHint="enter"
        blurOnSubmit={false}
        accessory={
          <>
            {text === '' ? (
              <IconButton
                icon="clipboard-outline"
                label={t('conferences.scanner.paste')}
                onPress={paste.run}
              />
            ) : (
              <IconButton
                icon="close-circle"
                color="muted"
                label={t('common.actions.clear')}
                onPress={() => setText('')}
              />
            )}
            <IconButton
              icon={hasLetters ? 'keypad-outline' : 'text-outline'}
              label={t('conferences.scanner.switchKeyboard')}
              onPress={() => setHasLetters(!hasLetters)}
            />
          </>
        }
      />
      {typedKey !== '' && (
        <Column gap="none">
          <Text weight="semibold" tabular numberOfLines={3}>
            {formatAccessKey(typedKey)}
          </Text>
          <Text variant="caption" color="muted">
            {t('conferences.scanner.keyLength', { length: typedKey.length })}
          </Text>
        </Column>
      )}
      <ButtonRow
        buttons={[
          { label: t('common.actions.done'), variant: 'secondary', onPress: onDismiss },
          { label: t('conferences.scanner.addKey'), onPress: () => submitText(text) },
        ]}
      />
    </>
  );
}
