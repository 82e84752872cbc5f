import { DarkTheme, DefaultTheme, SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';

import { useColors, useScheme } from '@/theme/use-theme';

import { BackgroundSync } from './background-sync';

const SLIDE_UP_OPTIONS = {
  animation: 'slide_from_bottom',
  animationDuration: 280,
  gestureEnabled: false,
} as const;

export function RootLayout(): ReactElement {
  const { background, text, accent, border } = useColors();
  const baseTheme = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const colors = {
    ...baseTheme.colors,
    background,
    card: background,
    text,
    primary: accent,
    border,
  };

  useEffect(() => void SplashScreen.hideAsync(), []);

  return (
    <ThemeProvider value={{ ...baseTheme, colors }}>
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="venues/[id]/book" options={SLIDE_UP_OPTIONS} />
        <Stack.Screen name="towns" options={SLIDE_UP_OPTIONS} />
      </Stack>
      <BackgroundSync />
    </ThemeProvider>
  );
}
