import { darkPalette, spacing } from '@eixo/design-tokens';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Inline, SummaryContext, Text } from '@/shared/ui';

import { ViewfinderButton } from './ViewfinderButton';

interface PhotoOverlayProps extends PropsWithChildren {
  title: string;
  controls: ReactNode;
  onDismiss(): void;
}

/** The full-screen dark frame of the camera and the viewer. */
export function PhotoOverlay({ title, controls, onDismiss, children }: PhotoOverlayProps): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.actions.close')}
        style={styles.modal}
        contentContainerStyle={styles.container}
      >
        <StatusBar style="light" />
        <SummaryContext value>
          <View
            role="dialog"
            aria-label={title}
            style={[styles.overlay, { paddingTop: top, paddingBottom: bottom }]}
          >
            <Inline style={styles.header}>
              <Text role="heading" aria-live="polite" variant="title" fill>
                {title}
              </Text>
              <ViewfinderButton icon="close" label={t('common.actions.close')} onPress={onDismiss} />
            </Inline>
            <View style={styles.fill}>{children}</View>
            <Inline justify="space-between" style={styles.controls}>
              {controls}
            </Inline>
          </View>
        </SummaryContext>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { marginTop: 0, marginBottom: 0 },
  // On iOS, Paper's Modal passes no `flex` to its content.
  container: { height: '100%' },
  fill: { flex: 1 },
  overlay: { flex: 1, backgroundColor: darkPalette.background },
  header: { paddingHorizontal: spacing.screen },
  controls: { padding: spacing.screen },
});
