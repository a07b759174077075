import { spacing, summaryColors } from '@eixo/design-tokens';
import { type ReactNode, use } from 'react';
import { useWindowDimensions, View, type ViewProps, type ViewStyle } from 'react-native';

import { usePalette } from '../theme';
import { MAX_FONT_SCALE, SummaryContext } from './Text';

/** The least window width, divided by the font scale, at which two columns of text fit. */
const MIN_TWO_COLUMN_WIDTH = 330;

/** Whether the user's text size leaves too little room for content side by side, which should then be stacked. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale, MAX_FONT_SCALE) < MIN_TWO_COLUMN_WIDTH;
}

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

export function Column({ gap = 'md', align, justify, fill, style, ...props }: LayoutProps): ReactNode {
  const layout = {
    gap: gap === 'none' ? undefined : spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...props} style={[layout, fill && { flex: 1, minWidth: 0 }, style]} />;
}

export function Inline({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...props
}: LayoutProps & { wrap?: boolean }): ReactNode {
  return (
    <Column
      {...props}
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
    />
  );
}

export function Divider(): ReactNode {
  const { border } = usePalette();
  return <View style={{ height: 1, backgroundColor: use(SummaryContext) ? summaryColors.border : border }} />;
}
