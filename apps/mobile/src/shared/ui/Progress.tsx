import { radii, type Tone } from '@eixo/design-tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles, usePalette } from '../theme';
import { Column, Inline } from './layout';
import { Text } from './Text';

/** Decorative: state the figure in text beside it. `progress` is clamped to 0..1. */
export function ProgressBar({ progress, tone }: { progress: number; tone?: Tone }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const width = `${Math.min(1, Math.max(0, progress)) * 100}%` as const;
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[styles.fill, { width, backgroundColor: tone ? palette.tones[tone].text : palette.accent }]}
      />
    </View>
  );
}

export function Stepper({ labels, currentIndex }: { labels: string[]; currentIndex: number }): ReactNode {
  return (
    <Inline gap="xs" align="flex-start">
      {labels.map((label, index) => (
        <Column key={label} gap="xs" fill>
          <ProgressBar progress={index <= currentIndex ? 1 : 0} />
          <Text
            variant="caption"
            maxFontSizeMultiplier={1.1}
            weight={index === currentIndex ? 'semibold' : 'medium'}
            color={index === currentIndex ? 'text' : 'muted'}
          >
            {label}
          </Text>
        </Column>
      ))}
    </Inline>
  );
}

const useStyles = defineStyles((palette) => ({
  track: { height: 6, borderRadius: radii.pill, overflow: 'hidden', backgroundColor: palette.border },
  fill: { height: 6, borderRadius: radii.pill },
}));
