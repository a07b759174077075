import { radii, type Tone } from '@eixo/design-tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { usePalette } from '../theme';
import * as iconSet from './iconSet';
import { type ColorName, useColor } from './Text';

export type IconName = keyof typeof iconSet;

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
  const { width, height, body } = iconSet[name];
  return (
    <SvgXml
      xml={`<svg viewBox="0 0 ${width} ${height}">${body}</svg>`}
      width={size}
      height={size}
      color={useColor(color)}
      style={{ flexShrink: 0 }}
      pointerEvents="none"
      aria-hidden
    />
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
