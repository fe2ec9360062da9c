import { BeVietnamPro_400Regular } from '@expo-google-fonts/be-vietnam-pro/400Regular';
import { BeVietnamPro_600SemiBold } from '@expo-google-fonts/be-vietnam-pro/600SemiBold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { onlineManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useIsOnline, useSession, useSessionState } from '@/services/hooks/contexts';
import { usePalette } from '@/utils/usePalette';

import { CrashScreen } from './CrashScreen';
import { StateProvider } from './StateProvider';

export function RootLayout() {
  const session = useSession();
  const state = useSessionState();
  const isOnline = useIsOnline();
  const palette = usePalette();
  const [areFontsLoaded, fontError] = useFonts({
    BeVietnamPro_400Regular,
    BeVietnamPro_600SemiBold,
    ...MaterialIcons.font,
  });
  const isReady = (areFontsLoaded || fontError !== null) && state.status !== 'loading';

  useEffect(() => void session.restoreSession(), [session]);
  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (state.status === 'failed') return <CrashScreen error={state.error} retry={session.restoreSession} />;
  const isSignedIn = state.status === 'signedIn';
  return (
    <GestureHandlerRootView>
      <StatusBar style="auto" />
      <ThemeProvider
        value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } }}
      >
        <StateProvider>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={isSignedIn}>
              <Stack.Screen name="(signed-in)" />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn}>
              <Stack.Screen name="sign-in" />
            </Stack.Protected>
          </Stack>
        </StateProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
