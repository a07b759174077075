import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useGlovedTargetStyle } from './touchTarget';

/** A pressable area that dims while it is pressed. */
export function Touchable({
  style,
  ...props
}: Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }): ReactNode {
  const glovedStyle = useGlovedTargetStyle();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [style, glovedStyle, pressed && { opacity: 0.6 }]}
    />
  );
}
