import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

/** A pressable area that dims while it is pressed. */
export function Touchable({
  style,
  ...props
}: Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }): ReactNode {
  return <Pressable role="button" {...props} style={({ pressed }) => [style, pressed && { opacity: 0.6 }]} />;
}
