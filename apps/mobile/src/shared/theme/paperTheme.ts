import { fontFamilies, type Palette } from '@eixo/design-tokens';
import { configureFonts, type MD3Theme } from 'react-native-paper';

/**
 * Sets every Material colour from the palette, so that none of Paper's defaults shows. `PaperProvider` adds the
 * other properties: importing `MD3LightTheme` for them would bundle the whole library.
 */
export function buildPaperTheme(
  palette: Palette,
  isDark: boolean,
): Pick<MD3Theme, 'dark' | 'fonts' | 'colors'> {
  const { surface, surfaceVariant, text, mutedText, primary, onPrimary, tones } = palette;
  return {
    dark: isDark,
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.medium, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      primary,
      onPrimary,
      primaryContainer: tones.brand.background,
      onPrimaryContainer: tones.brand.text,
      secondary: text,
      onSecondary: surface,
      secondaryContainer: surfaceVariant,
      onSecondaryContainer: text,
      tertiary: tones.info.text,
      onTertiary: surface,
      tertiaryContainer: tones.info.background,
      onTertiaryContainer: tones.info.text,
      error: tones.danger.text,
      onError: onPrimary,
      errorContainer: tones.danger.background,
      onErrorContainer: tones.danger.text,
      background: palette.background,
      onBackground: text,
      surface,
      onSurface: text,
      surfaceVariant,
      onSurfaceVariant: mutedText,
      surfaceDisabled: palette.border,
      onSurfaceDisabled: mutedText,
      outline: palette.fieldBorder,
      outlineVariant: palette.border,
      inverseSurface: text,
      inverseOnSurface: surface,
      inversePrimary: isDark ? '#B43F00' : '#FF8A3D',
      shadow: '#000000',
      scrim: '#000000',
      backdrop: palette.scrim,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}
