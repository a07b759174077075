import { spacing, type Tone } from '@eixo/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, IconTile } from './Icon';
import { Column, Inline, useHasLargeText } from './layout';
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
  /** A status badge in place of the chevron. Large text moves it below the subtitle. */
  badge?: ReactNode;
  titleColor?: ColorName;
  onPress?(): void;
}

/** An amount, a date or a code has no ordinary space, and breaks inside the word when its width is limited. */
function isWrappable(text: string): boolean {
  return text.includes(' ');
}

export function Row({
  title,
  subtitle,
  icon,
  tone,
  leading,
  badge,
  trailing = badge ? null : undefined,
  titleColor,
  onPress,
}: RowProps): ReactNode {
  const isTrailingText = typeof trailing === 'string';
  const isBadgeBelow = useHasLargeText();
  const content = (
    <>
      {leading ?? (icon && <IconTile name={icon} tone={tone} />)}
      <Column gap="none" fill>
        <Text variant="detail" weight="semibold" color={titleColor} numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {isBadgeBelow && badge && <Inline style={styles.badgeBelow}>{badge}</Inline>}
      </Column>
      {!isBadgeBelow && badge}
      {isTrailingText ? (
        <Text
          variant="detail"
          color="muted"
          align="right"
          numberOfLines={2}
          style={isWrappable(trailing) && styles.trailingText}
        >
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

/** A label and its value on one line of a card. A value that cannot wrap moves below a label that leaves it no room. */
export function ValueRow({ label, value, color, isEmphasized }: ValueRowProps): ReactNode {
  const isValueWrappable = isWrappable(value);
  return (
    <Inline
      align={isEmphasized ? 'center' : 'flex-start'}
      justify="flex-end"
      wrap={!isValueWrappable}
      gap="none"
      style={styles.valueRow}
    >
      <Text
        variant={isEmphasized ? 'body' : 'detail'}
        weight={isEmphasized ? 'semibold' : 'regular'}
        color={isEmphasized ? 'text' : 'muted'}
        style={[styles.valueLabel, isValueWrappable && styles.narrowValueLabel]}
      >
        {label}
      </Text>
      <Text
        variant={isEmphasized ? 'title' : 'detail'}
        weight={isEmphasized ? 'bold' : 'semibold'}
        color={color}
        align="right"
        tabular
        style={isValueWrappable && styles.wrappableValue}
      >
        {value}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  badgeBelow: { marginTop: spacing.xs },
  trailingText: { maxWidth: '45%' },
  valueRow: { columnGap: spacing.lg },
  valueLabel: { flexGrow: 1, flexShrink: 1 },
  narrowValueLabel: { flexBasis: 0 },
  wrappableValue: { maxWidth: '60%' },
});
