import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { FeedbackProvider } from '@/shared/feedback';
import { I18nProvider } from '@/shared/i18n';
import { PreferencesProvider } from '@/shared/preferences';
import { SessionProvider, useSession } from '@/shared/session';
import { ThemeProvider } from '@/shared/theme';

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <PreferencesProvider>
        <I18nProvider>
          <SessionProvider>
            <ThemeProvider>
              <FeedbackProvider>
                <SessionNavigator />
              </FeedbackProvider>
            </ThemeProvider>
          </SessionProvider>
        </I18nProvider>
      </PreferencesProvider>
    </GestureHandlerRootView>
  );
}

function SessionNavigator(): ReactNode {
  const { status } = useSession();
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    Inter_700Bold,
  });
  const canRender = status !== 'starting' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (canRender) void SplashScreen.hideAsync();
  }, [canRender]);
  if (!canRender) return null;

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={status === 'ready'}>
        <Stack.Screen name="(member)" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signedOut'}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="sign-up" />
        <Stack.Screen name="reset-password" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'needsCompany'}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'loadingUser' || status === 'deactivated'}>
        <Stack.Screen name="account" />
      </Stack.Protected>
    </Stack>
  );
}
