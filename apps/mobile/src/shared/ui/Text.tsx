import { fontFamilies, type Palette, summaryColors, type Tone, typeScale } from '@eixo/design-tokens';
import { createContext, type ReactNode, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { usePalette } from '../theme';

export const MAX_FONT_SCALE = 1.3;

export type ColorName = 'text' | 'muted' | 'primary' | 'onPrimary' | Tone;

/** True inside a `SummaryCard`, whose dark ground needs its own colours. */
export const SummaryContext = createContext(false);

const SUMMARY_COLORS: Partial<Record<ColorName, string>> = {
  text: summaryColors.text,
  muted: summaryColors.mutedText,
  success: summaryColors.success,
  warning: summaryColors.warning,
  danger: summaryColors.danger,
};

function getPaletteColor(palette: Palette, name: ColorName): string {
  if (name === 'text' || name === 'primary' || name === 'onPrimary') return palette[name];
  return name === 'muted' ? palette.mutedText : palette.tones[name].text;
}

export function useColor(name: ColorName): string {
  const palette = usePalette();
  return (use(SummaryContext) ? SUMMARY_COLORS[name] : undefined) ?? getPaletteColor(palette, name);
}

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  weight?: keyof typeof fontFamilies;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Figures of equal width, for columns of amounts. */
  tabular?: boolean;
  /** Takes the remaining width of an `Inline`. */
  fill?: boolean;
  /** Stays on one line and shrinks until it fits, for an amount that must be read whole. */
  fitsWidth?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  tabular,
  fill,
  fitsWidth,
  style,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...(fitsWidth && { numberOfLines: 1, adjustsFontSizeToFit: true })}
      {...props}
      style={[
        typeScale[variant],
        { color: useColor(color), textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        tabular && { fontVariant: ['tabular-nums'] },
        fill && { flex: 1 },
        style,
      ]}
    />
  );
}
