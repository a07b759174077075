import { radii, spacing } from '@eixo/design-tokens';
import { createContext, type PropsWithChildren, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';

import { useRequiredContext } from '../services/useRequiredContext';
import { ButtonRow, GlovedContext, MAX_FONT_SCALE, Sheet, Text, useKeyboardInset } from '../ui';

const MESSAGE_DURATION_MS = 4_000;
const ACTIONABLE_MESSAGE_DURATION_MS = 10_000;

/** Keeps the snackbar above a bottom bar or the tab bar. */
const SNACKBAR_BOTTOM_OFFSET = 76;

interface Message {
  text: string;
  action?: { label: string; onPress(): void };
}

export interface Confirmation {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Feedback {
  showMessage(text: string, action?: Message['action']): void;
  /** Resolves to `false` when the user cancels or dismisses. */
  confirm(confirmation: Confirmation): Promise<boolean>;
}

const FeedbackContext = createContext<Feedback | null>(null);

export function FeedbackProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const [message, setMessage] = useState<Message | null>(null);
  const [request, setRequest] = useState<(Confirmation & { resolve(isConfirmed: boolean): void }) | null>(
    null,
  );

  const feedback = useMemo<Feedback>(
    () => ({
      showMessage: (text, action) => setMessage({ text, action }),
      confirm: (confirmation) => {
        Keyboard.dismiss();
        return new Promise((resolve) =>
          setRequest((replacedRequest) => {
            // Its caller would otherwise wait forever.
            replacedRequest?.resolve(false);
            return { ...confirmation, resolve };
          }),
        );
      },
    }),
    [],
  );

  const answer = (isConfirmed: boolean): void => {
    request?.resolve(isConfirmed);
    setRequest(null);
  };

  return (
    <FeedbackContext value={feedback}>
      {children}
      {request && (
        // The screen that asks may be one that is used with gloves.
        <GlovedContext value>
          <Sheet
            title={request.title}
            onDismiss={() => answer(false)}
            footer={
              <ButtonRow
                buttons={[
                  {
                    label: request.cancelLabel ?? t('common.actions.back'),
                    variant: 'secondary',
                    onPress: () => answer(false),
                  },
                  {
                    label: request.confirmLabel,
                    variant: request.isDestructive ? 'danger' : 'primary',
                    onPress: () => answer(true),
                  },
                ]}
              />
            }
          >
            <Text color="muted">{request.message}</Text>
          </Sheet>
        </GlovedContext>
      )}
      {message && <MessageSnackbar message={message} onDismiss={() => setMessage(null)} />}
    </FeedbackContext>
  );
}

function MessageSnackbar({ message, onDismiss }: { message: Message; onDismiss(): void }): ReactNode {
  const bottom = SNACKBAR_BOTTOM_OFFSET + useKeyboardInset();
  return (
    <Portal>
      <Snackbar
        key={message.text}
        visible
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        action={message.action}
        duration={message.action ? ACTIONABLE_MESSAGE_DURATION_MS : MESSAGE_DURATION_MS}
        onDismiss={onDismiss}
        pointerEvents={message.action ? 'box-none' : 'none'}
        wrapperStyle={[styles.snackbarWrapper, { bottom }]}
        style={styles.snackbar}
      >
        {message.text}
      </Snackbar>
    </Portal>
  );
}

export function useFeedback(): Feedback {
  return useRequiredContext(FeedbackContext, 'FeedbackProvider');
}

const styles = StyleSheet.create({
  snackbarWrapper: { paddingHorizontal: spacing.md },
  snackbar: { borderRadius: radii.control },
});
