import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DeveloperPanel } from './DeveloperPanel';

const MIN_PANEL_WINDOW_WIDTH = 820;

/** Keeps the app at a phone's width in a desktop browser, with the developer panel beside it. */
export function PreviewFrame({ children }: PropsWithChildren): ReactNode {
  const { width } = useWindowDimensions();
  return (
    <View style={styles.page}>
      <View style={styles.phone}>{children}</View>
      {width >= MIN_PANEL_WINDOW_WIDTH && <DeveloperPanel />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row', justifyContent: 'center', backgroundColor: '#D5D9E0' },
  phone: { flex: 1, maxWidth: 430, overflow: 'hidden' },
});
