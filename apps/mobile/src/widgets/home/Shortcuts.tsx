import { spacing } from '@eixo/design-tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { canOpenRoute } from '@/shared/navigation';
import { useWorkspace } from '@/shared/session';
import { IconTile, Inline, Text, Touchable } from '@/shared/ui';

const SHORTCUTS = [
  { name: 'loads', icon: 'cube-outline' },
  { name: 'customers', icon: 'business-outline' },
  { name: 'aggregates', icon: 'people-outline' },
  { name: 'drivers', icon: 'id-card-outline' },
  { name: 'reports', icon: 'bar-chart-outline' },
] as const;

export function Shortcuts(): ReactNode {
  const { t } = useTranslation();
  const { role } = useWorkspace();
  const shortcuts = SHORTCUTS.filter(({ name }) => canOpenRoute(role, name));
  if (shortcuts.length === 0) return null;

  return (
    <Inline gap="none" align="flex-start" style={styles.row}>
      {shortcuts.map(({ name, icon }) => (
        <Touchable key={name} onPress={() => router.push(`/${name}`)} style={styles.shortcut}>
          <IconTile name={icon} size={44} />
          <Text
            variant="caption"
            color="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={styles.label}
          >
            {t(`home.shortcuts.${name}`)}
          </Text>
        </Touchable>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.xs, marginHorizontal: -spacing.md },
  // Five labels fit at 360 points.
  label: { fontSize: 11 },
  shortcut: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
