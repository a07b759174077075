import { radii, spacing } from '@eixo/design-tokens';
import { type PropsWithChildren, type ReactNode, use, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineStyles } from '../theme';
import { IconButton } from './Button';
import { FieldScrollView, useKeyboardInset } from './keyboard';
import { Column, Inline } from './layout';
import { Text } from './Text';
import { GlovedContext } from './touchTarget';

export interface SheetProps extends PropsWithChildren {
  title: string;
  onDismiss(): void;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content, above the keyboard. */
  footer?: ReactNode;
  /** Fills the screen's height and leaves scrolling to `children`, for a virtualized list. */
  isList?: boolean;
}

/** A bottom sheet, shown while it is mounted. Its content is outside the route, so route hooks do not work in it. */
export function Sheet({ title, onDismiss, header, footer, isList, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // KeyboardAvoidingView measures its position within its parent, so it adds no padding inside a modal.
  const keyboardInset = useKeyboardInset();
  const maxHeight = useWindowDimensions().height - insets.top - spacing.xl;
  // A portal's content does not inherit context.
  const isGloved = use(GlovedContext);
  useEffect(() => () => Keyboard.dismiss(), []);

  return (
    <Portal>
      <GlovedContext value={isGloved}>
        <Modal
          visible
          onDismiss={onDismiss}
          overlayAccessibilityLabel={t('common.actions.close')}
          style={styles.modal}
          contentContainerStyle={[styles.container, isList && styles.fullHeight]}
        >
          <View
            role="dialog"
            aria-label={title}
            style={[styles.sheet, isList && styles.fill, { maxHeight, paddingBottom: keyboardInset }]}
          >
            <Inline align="flex-start" style={styles.titleRow}>
              <Text role="heading" variant="title" fill style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label={t('common.actions.close')} onPress={onDismiss} />
            </Inline>
            {header && <Column style={styles.header}>{header}</Column>}
            {isList ? (
              <View style={styles.fill}>{children}</View>
            ) : (
              <FieldScrollView contentContainerStyle={styles.content}>{children}</FieldScrollView>
            )}
            <Column style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>{footer}</Column>
          </View>
        </Modal>
      </GlovedContext>
    </Portal>
  );
}

const useStyles = defineStyles((palette) => ({
  modal: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: spacing.xl },
  // On iOS, Paper's Modal passes no `flex` or `flexShrink` to its content, hence `height` and `maxHeight`.
  container: { flexShrink: 1 },
  fullHeight: { height: '100%' },
  sheet: {
    flexShrink: 1,
    backgroundColor: palette.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  fill: { flex: 1 },
  titleRow: {
    paddingLeft: spacing.screen,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  title: { alignSelf: 'center', paddingVertical: spacing.xs },
  header: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  content: { paddingHorizontal: spacing.screen, paddingVertical: spacing.xs, gap: spacing.md },
  footer: { paddingHorizontal: spacing.screen, paddingTop: spacing.md },
}));
