import { spacing } from '@eixo/design-tokens';
import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, type RefreshControlProps, type ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineStyles } from '@/shared/theme';
import { Column, FieldScrollView } from '@/shared/ui';

import { ConnectionBanner } from './ConnectionBanner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenProps extends ScreenHeaderProps, PropsWithChildren {
  /** Stays above the keyboard and the home indicator. */
  bottomBar?: ReactNode;
  /** `false` leaves scrolling and padding to `children`. */
  isScrollable?: boolean;
  offlineMessage?: string;
  scrollRef?: Ref<ScrollView>;
  refreshControl?: ReactElement<RefreshControlProps>;
}

/** The frame of every screen of a signed-in member. */
export function Screen({
  bottomBar,
  isScrollable = true,
  offlineMessage,
  refreshControl,
  scrollRef,
  children,
  ...header
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = header.isTab ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.screen}>
      <ScreenHeader {...header} />
      <ConnectionBanner offlineMessage={offlineMessage} />
      {isScrollable ? (
        <FieldScrollView
          ref={scrollRef}
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: spacing.xl + (bottomBar ? 0 : bottomInset) },
          ]}
        >
          {children}
        </FieldScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {bottomBar && (
        <Column style={[styles.bottomBar, { paddingBottom: spacing.md + bottomInset }]}>{bottomBar}</Column>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = defineStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  body: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.screen, paddingTop: spacing.lg, gap: spacing.md },
  bottomBar: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
