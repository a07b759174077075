import { radii, spacing, touchTargets } from '@eixo/design-tokens';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { defineStyles } from '../theme';
import { Icon, type IconName } from './Icon';
import { type ColorName, Text, useColor } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'danger',
  blocked: 'muted',
} as const satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  /** A `blocked` button looks unavailable but stays pressable, so that it can say why. */
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  const spinnerColor = useColor(color);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden size={18} color={spinnerColor} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text weight="semibold" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** An action in running content, such as "See all". It keeps a full touch target without adding height. */
export function TextButton({
  label,
  onPress,
  accessibilityLabel,
  color = 'primary',
}: {
  label: string;
  onPress(): void;
  accessibilityLabel?: string;
  color?: ColorName;
}): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={accessibilityLabel ?? label} onPress={() => onPress()} style={styles.textButton}>
      <Text variant="detail" weight="semibold" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
}: {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
}): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.iconButton}>
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1, lineHeight: 20 },
  primary: { backgroundColor: palette.primary },
  secondary: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.border },
  danger: { backgroundColor: palette.tones.danger.background },
  blocked: { backgroundColor: palette.border },
  textButton: {
    minHeight: touchTargets.standard,
    minWidth: touchTargets.standard,
    marginVertical: -spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  iconButton: {
    width: touchTargets.standard,
    height: touchTargets.standard,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
