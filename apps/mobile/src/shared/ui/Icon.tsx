import { radii, type Tone } from '@eixo/design-tokens';
import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '../theme';
import { type ColorName, useColor } from './Text';

export type IconName = ComponentProps<typeof Ionicons>['name'] | 'truck' | 'truck-outline';

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({
  name,
  size = 20,
  color = 'text',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}): ReactNode {
  const props = { size, color: useColor(color), 'aria-hidden': true };
  return name === 'truck' || name === 'truck-outline' ? (
    <MaterialCommunityIcons name={name} {...props} />
  ) : (
    <Ionicons name={name} {...props} />
  );
}

export function IconTile({
  name,
  tone = 'neutral',
  size = 36,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}): ReactNode {
  const { background } = usePalette().tones[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radii.control,
        backgroundColor: background,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} size={size / 2} color={tone === 'neutral' ? 'text' : tone} />
    </View>
  );
}
