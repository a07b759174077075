import { fontFamilies, spacing } from '@eixo/design-tokens';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { CartesianChartTheme } from 'react-native-chart-kit/v2';

import { usePalette } from '@/shared/theme';

/** The library pads a chart on both sides. Overlapping the card's padding aligns it with the card's text. */
const CHART_OVERLAP = spacing.md;

/** Measures the width that a chart needs as a number, and supplies the theme. */
export function ChartFrame({
  children,
}: {
  children(props: { width: number; theme: CartesianChartTheme }): ReactNode;
}): ReactNode {
  const palette = usePalette();
  const estimatedWidth = useWindowDimensions().width - 2 * (spacing.screen + spacing.lg - CHART_OVERLAP);
  const [width, setWidth] = useState(estimatedWidth);
  const theme: CartesianChartTheme = {
    background: palette.surface,
    plotBackground: palette.surface,
    grid: palette.border,
    axis: palette.border,
    text: palette.text,
    mutedText: palette.mutedText,
    typography: { fontFamily: fontFamilies.regular, axisLabelSize: 11 },
  };
  return (
    <View
      style={{ marginHorizontal: -CHART_OVERLAP }}
      // A covered screen can report a width of 0.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {children({ width, theme })}
    </View>
  );
}
