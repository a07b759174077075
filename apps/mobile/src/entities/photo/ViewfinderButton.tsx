import { spacing, touchTargets } from '@eixo/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName, Text, Touchable } from '@/shared/ui';

interface ViewfinderButtonProps {
  icon: IconName;
  label: string;
  /** Makes the button a switch. */
  isOn?: boolean;
  /** Leaves `label` to screen readers. */
  isIconOnly?: boolean;
  onPress(): void;
}

/** A control on the dark ground of a camera or a photo, large enough for a gloved hand. */
export function ViewfinderButton({
  icon,
  label,
  isOn,
  isIconOnly,
  onPress,
}: ViewfinderButtonProps): ReactNode {
  const color = isOn ? 'warning' : 'text';
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, isIconOnly && styles.iconOnly]}
    >
      <Icon name={icon} size={isIconOnly ? 26 : 18} color={color} />
      {!isIconOnly && (
        <Text variant="detail" weight="semibold" color={color} style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: touchTargets.gloved,
    minWidth: touchTargets.gloved,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  iconOnly: { justifyContent: 'center' },
  label: { flexShrink: 1 },
});
