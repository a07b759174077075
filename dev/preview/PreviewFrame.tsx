import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Keeps the app at a phone's width in a desktop browser. */
export function PreviewFrame({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={styles.page}>
      <View style={styles.phone}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row', justifyContent: 'center', backgroundColor: '#D5D9E0' },
  phone: { flex: 1, maxWidth: 430, overflow: 'hidden' },
});
