import { darkPalette, lightPalette, type Palette } from '@eixo/design-tokens';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

export const ColorSchemeContext = createContext<'light' | 'dark'>('light');

export function usePalette(): Palette {
  return use(ColorSchemeContext) === 'dark' ? darkPalette : lightPalette;
}

/** Builds a style sheet per theme once, and returns the hook that selects the current one. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(lightPalette)),
    dark: StyleSheet.create(buildStyles(darkPalette)),
  };
  return function useStyles() {
    return styleSheets[use(ColorSchemeContext)];
  };
}
