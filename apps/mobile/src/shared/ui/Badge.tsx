import { radii, spacing, type Tone } from '@eixo/design-tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles, usePalette } from '../theme';
import { SummaryContext, Text } from './Text';

export interface BadgeProps {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: BadgeProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.badge, { backgroundColor: usePalette().tones[tone].background }]}>
      <SummaryContext value={false}>
        <Text variant="caption" weight="semibold" color={tone} numberOfLines={1}>
          {label}
        </Text>
      </SummaryContext>
    </View>
  );
}

/** A vehicle's plate, drawn like a Mercosul plate. */
export function Plate({ plate }: { plate: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.plate}>
      <View style={styles.plateBand} />
      <Text variant="caption" weight="bold" align="center" style={styles.plateText}>
        {plate}
      </Text>
    </View>
  );
}

export function Avatar({ name, size = 36 }: { name: string; size?: number }): ReactNode {
  const styles = useStyles();
  const words = name.split(' ').filter(Boolean);
  const initials = [words[0], words.slice(1).at(-1)].map((word = '') => [...word][0] ?? '').join('');
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Text variant={size > 44 ? 'title' : 'detail'} weight="bold" color="brand" maxFontSizeMultiplier={1}>
        {initials.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  badge: { flexShrink: 0, paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radii.pill },
  plate: {
    minWidth: 74,
    borderWidth: 1,
    borderColor: palette.text,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: palette.surface,
  },
  plateBand: { height: 4, backgroundColor: '#1D4ED8' },
  plateText: { paddingHorizontal: 6, paddingVertical: 1, letterSpacing: 0.3 },
  avatar: {
    borderRadius: radii.pill,
    backgroundColor: palette.tones.brand.background,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
