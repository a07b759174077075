import { spacing, type Tone, touchTargets } from '@eixo/design-tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Inline, ProgressBar, Text, Touchable, useHasLargeText } from '@/shared/ui';

interface FigureRowProps extends PropsWithChildren {
  label: string;
  value: string;
  /** Drawn under the label as a fraction of the row's width. */
  share?: { fraction: number; tone?: Tone };
  onPress(): void;
}

/** A figure that opens its records. `children` replace the visible label. A long value moves below the label. */
export function FigureRow({ label, value, share, onPress, children }: FigureRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={() => onPress()} style={styles.row}>
      <Inline gap="none" justify="flex-end" wrap>
        <Inline style={styles.label}>
          {children ?? (
            <Text variant="detail" color="muted" numberOfLines={hasLargeText ? 2 : 1} fill>
              {label}
            </Text>
          )}
        </Inline>
        <Inline>
          <Text variant="detail" weight="semibold" align="right" tabular style={styles.value}>
            {value}
          </Text>
          <Icon name="chevron-forward" size={14} color="muted" />
        </Inline>
      </Inline>
      {share && <ProgressBar progress={share.fraction} tone={share.tone} />}
    </Touchable>
  );
}

/** 0 when `total` is not positive. */
export function getFraction(value: number, total: number): number {
  return total > 0 ? value / total : 0;
}

const styles = StyleSheet.create({
  row: {
    minHeight: touchTargets.standard,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  label: { flexGrow: 1, flexBasis: 100, marginRight: spacing.sm },
  value: { minWidth: 64 },
});
