import { spacing } from '@eixo/design-tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FieldOrder } from '@/shared/form';
import { defineStyles } from '@/shared/theme';
import { Column, DetailHeader, FieldScrollView, Wordmark } from '@/shared/ui';

interface AccountScreenProps extends PropsWithChildren {
  title?: string;
  subtitle?: string;
  /** Between the wordmark and the title. */
  illustration?: ReactNode;
  bottomBar?: ReactNode;
}

/** The frame of the screens that come before a company's data: sign-in, company creation and first sync. */
export function AccountScreen({
  title,
  subtitle,
  illustration,
  bottomBar,
  children,
}: AccountScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <FieldScrollView contentContainerStyle={styles.content}>
        <Wordmark variant="display" />
        {illustration}
        {title && <DetailHeader headline={title} subtitle={subtitle} />}
        <FieldOrder>{children}</FieldOrder>
      </FieldScrollView>
      <Column gap="sm" style={[styles.bottomBar, { paddingBottom: spacing.md + insets.bottom }]}>
        {bottomBar}
      </Column>
    </KeyboardAvoidingView>
  );
}

const useStyles = defineStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  content: { flexGrow: 1, padding: spacing.screen, gap: spacing.lg },
  bottomBar: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
}));
