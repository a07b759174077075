import { spacing, type Tone } from '@eixo/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, IconTile } from './Icon';
import { Column, Inline } from './layout';
import { type ColorName, Text } from './Text';
import { Touchable } from './Touchable';

export interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. A string is shown as muted text before the chevron. */
  trailing?: ReactNode;
  titleColor?: ColorName;
  onPress?(): void;
}

export function Row({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  titleColor,
  onPress,
}: RowProps): ReactNode {
  const isTrailingText = typeof trailing === 'string';
  const content = (
    <>
      {leading ?? (icon && <IconTile name={icon} tone={tone} />)}
      <Column gap="none" fill>
        <Text variant="detail" weight="semibold" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {isTrailingText ? (
        <Text variant="detail" color="muted" align="right" numberOfLines={1} style={styles.trailingText}>
          {trailing}
        </Text>
      ) : (
        trailing
      )}
      {onPress && (isTrailingText || trailing === undefined) && (
        <Icon name="chevron-forward" size={18} color="muted" />
      )}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

interface ValueRowProps {
  label: string;
  value: string;
  color?: ColorName;
  /** A total: larger and in the text colour. */
  isEmphasized?: boolean;
}

/** A label and its value on one line of a card. */
export function ValueRow({ label, value, color, isEmphasized }: ValueRowProps): ReactNode {
  return (
    <Inline gap="lg" align={isEmphasized ? 'center' : 'flex-start'} justify="space-between">
      <Text
        variant={isEmphasized ? 'body' : 'detail'}
        weight={isEmphasized ? 'semibold' : 'regular'}
        color={isEmphasized ? 'text' : 'muted'}
        style={styles.valueLabel}
      >
        {label}
      </Text>
      <Text
        variant={isEmphasized ? 'title' : 'detail'}
        weight={isEmphasized ? 'bold' : 'semibold'}
        color={color}
        align="right"
        tabular
        style={styles.value}
      >
        {value}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  trailingText: { maxWidth: '45%' },
  valueLabel: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  value: { maxWidth: '65%' },
});
