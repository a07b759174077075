import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { Portal } from 'react-native-paper';

/** Long enough for a tapped field to report its focus, which unmounts this input. */
const REFOCUS_DELAY_MS = 250;

/**
 * Receives what a keyboard-style barcode reader types, up to each Enter. It holds the focus while it is mounted,
 * so unmount it while another field is edited.
 */
export function BarcodeReaderInput({ onBarcode }: { onBarcode(text: string): void }): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const refocusTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(refocusTimerRef.current), []);

  // Inside the screen's scroll view, each focus would scroll to the input.
  return (
    <Portal>
      <TextInput
        ref={inputRef}
        testID="barcode-reader"
        aria-hidden
        autoFocus
        showSoftInputOnFocus={false}
        autoCorrect={false}
        autoComplete="off"
        autoCapitalize="none"
        caretHidden
        blurOnSubmit={false}
        onSubmitEditing={({ nativeEvent: { text } }) => {
          inputRef.current?.clear();
          if (text.trim() !== '') onBarcode(text);
        }}
        onBlur={() => {
          clearTimeout(refocusTimerRef.current);
          refocusTimerRef.current = setTimeout(() => inputRef.current?.focus(), REFOCUS_DELAY_MS);
        }}
        style={styles.input}
      />
    </Portal>
  );
}

const styles = StyleSheet.create({
  input: { position: 'absolute', width: 1, height: 1, padding: 0, opacity: 0 },
});
