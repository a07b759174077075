import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { canOpenRoute } from '@/shared/navigation';
import { useWorkspace } from '@/shared/session';
import { defineStyles } from '@/shared/theme';
import { Icon, Text, Touchable } from '@/shared/ui';

import { guardRoute } from './RouteGuard';

const TABS = [
  { name: 'index', icon: 'home' },
  { name: 'quotes', icon: 'document-text' },
  { name: 'trips', icon: 'navigate' },
  { name: 'conference', icon: 'scan' },
  { name: 'finance', icon: 'wallet' },
  { name: 'fleet', icon: 'truck' },
] as const;

export function TabNavigator(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={guardRoute}
      tabBar={({ state, navigation }) => (
        <TabBar
          selectedName={state.routes[state.index]?.name}
          onSelect={(name) => navigation.navigate(name)}
        />
      )}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

function TabBar({
  selectedName,
  onSelect,
}: {
  selectedName?: string;
  onSelect(name: string): void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { role } = useWorkspace();
  const { bottom } = useSafeAreaInsets();

  return (
    <View role="tablist" testID="tab-bar" style={[styles.bar, { paddingBottom: bottom }]}>
      {TABS.filter(({ name }) => canOpenRoute(role, name)).map(({ name, icon }) => {
        const isSelected = name === selectedName;
        const label = t(`common.tabs.${name}`);
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(name)}
            style={styles.tab}
          >
            <Icon
              name={isSelected ? icon : `${icon}-outline`}
              size={22}
              color={isSelected ? 'primary' : 'muted'}
            />
            <Text
              variant="caption"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'text' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.surface,
  },
  // Tabs grow from their labels' widths, so that six fit at 360 points.
  tab: { flexGrow: 1, minWidth: 48, minHeight: 58, alignItems: 'center', justifyContent: 'center', gap: 2 },
  label: { fontSize: 11 },
}));
