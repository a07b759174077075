import { spacing, touchTargets } from '@eixo/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '@/shared/navigation';
import { defineStyles } from '@/shared/theme';
import { IconButton, Inline, Text } from '@/shared/ui';

export interface ScreenHeaderProps {
  title: string;
  /** A tab's root screen has a large title and no back button. */
  isTab?: boolean;
  /** Replaces the title, as the wordmark and a search field do. */
  headerContent?: ReactNode;
  headerActions?: ReactNode;
}

export function ScreenHeader({ title, isTab, headerContent, headerActions }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <Inline gap="none" style={[styles.bar, isTab && styles.tabBar]}>
        {!isTab && <IconButton icon="chevron-back" label={t('common.actions.back')} onPress={goBack} />}
        <View style={styles.title}>
          {headerContent ?? (
            <Text
              role="heading"
              variant={isTab ? 'headline' : 'title'}
              align={isTab ? 'left' : 'center'}
              fitsWidth
            >
              {title}
            </Text>
          )}
        </View>
        <Inline gap="none" justify="flex-end" style={headerContent ? styles.compactActions : styles.actions}>
          {headerActions}
        </Inline>
      </Inline>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  header: { backgroundColor: palette.surface, borderBottomWidth: 1, borderBottomColor: palette.border },
  bar: { minHeight: 60, paddingHorizontal: spacing.sm },
  tabBar: { paddingLeft: spacing.screen },
  title: { flex: 1, minWidth: 0 },
  compactActions: { minWidth: spacing.md },
  // As wide as the back button, which keeps the title centred.
  actions: { minWidth: touchTargets.standard },
}));
