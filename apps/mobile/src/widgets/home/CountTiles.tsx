import { radii, spacing } from '@eixo/design-tokens';
import type { Role } from '@eixo/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/shared/i18n';
import { useLocalQuery, useToday, useWorkspace } from '@/shared/session';
import { defineStyles } from '@/shared/theme';
import { type ColorName, Inline, Text, Touchable } from '@/shared/ui';

import { getHomeCounts } from './queries';

const TILES = {
  openQuotes: { color: 'text', href: '/quotes?filter=open' },
  plannedTrips: { color: 'text', href: '/trips?filter=planned' },
  tripsInTransit: { color: 'info', href: '/trips?filter=started' },
  awaitingCheck: { color: 'warning', href: '/conference' },
  loadsInTransit: { color: 'info', href: '/conference?filter=delivery' },
  serviceDue: { color: 'danger', href: '/fleet?filter=due' },
  vehicles: { color: 'text', href: '/fleet?filter=all' },
} satisfies Record<string, { color: ColorName; href: string }>;

/** `href` replaces the tile's own for a role that lacks that tab. */
const ROLE_TILES: Record<Role, { name: keyof typeof TILES; href?: string }[]> = {
  manager: [
    { name: 'openQuotes' },
    { name: 'tripsInTransit' },
    { name: 'awaitingCheck' },
    { name: 'serviceDue' },
  ],
  dispatcher: [
    { name: 'plannedTrips' },
    { name: 'tripsInTransit' },
    { name: 'awaitingCheck', href: '/loads?filter=awaitingCheck' },
  ],
  checker: [{ name: 'awaitingCheck' }, { name: 'loadsInTransit' }],
  fleet: [{ name: 'serviceDue' }, { name: 'vehicles' }],
};

export function CountTiles(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatter();
  const { role } = useWorkspace();
  const counts = useLocalQuery(getHomeCounts, { today: useToday() }).data;

  return (
    <Inline align="stretch">
      {ROLE_TILES[role].map(({ name, href = TILES[name].href }) => {
        const label = t(`home.tiles.${name}`);
        const countText = counts ? formatNumber(counts[name]) : '–';
        return (
          <Touchable
            key={name}
            aria-label={`${label.replace('\n', ' ')}: ${countText}`}
            onPress={() => router.navigate(href)}
            style={styles.tile}
          >
            <Text variant="headline" color={counts?.[name] ? TILES[name].color : 'muted'} fitsWidth>
              {countText}
            </Text>
            <Text variant="caption" color="muted" align="center" maxFontSizeMultiplier={1.1}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Inline>
  );
}

const useStyles = defineStyles((palette) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.md - 2,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
