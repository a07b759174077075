import { darkPalette, lightPalette } from '@eixo/design-tokens';
import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { usePreferences } from '../preferences';
import { ColorSchemeContext } from './palette';
import { buildPaperTheme } from './paperTheme';

const THEMES = {
  light: {
    paper: buildPaperTheme(lightPalette, false),
    navigation: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: lightPalette.background } },
  },
  dark: {
    paper: buildPaperTheme(darkPalette, true),
    navigation: { ...DarkTheme, colors: { ...DarkTheme.colors, background: darkPalette.background } },
  },
};

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { theme } = usePreferences().preferences;
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;

  return (
    <ColorSchemeContext value={scheme}>
      <NavigationThemeProvider value={THEMES[scheme].navigation}>
        <PaperProvider theme={THEMES[scheme].paper}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          {children}
        </PaperProvider>
      </NavigationThemeProvider>
    </ColorSchemeContext>
  );
}
