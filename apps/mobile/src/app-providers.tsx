import './configure-arktype';

import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import type { Adapters } from '@/adapters/adapters';
import { AdaptersProvider } from '@/adapters/context';
import type { AppConfig } from '@/state/app-config';
import { ServicesContext } from '@/state/services';
import { fontSources } from '@/theme/typography';

import { type AppRuntime, loadAppRuntime } from './app-runtime';

export interface AppProps {
  adapters: Adapters;
  config: AppConfig;
}

/** Renders nothing until the saved state and the fonts are loaded; the splash screen covers that. */
export function AppProviders({
  adapters,
  config,
  children,
}: AppProps & { children: ReactNode }): ReactElement | null {
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);
  const [areFontsLoaded, fontError] = useFonts(fontSources);

  useEffect(() => {
    const pendingStop = loadAppRuntime(adapters, config).then((loadedRuntime) => {
      const stop = loadedRuntime.start();
      setRuntime(loadedRuntime);
      return stop;
    });
    return () => void pendingStop.then((stop) => stop());
  }, [adapters, config]);

  if (!runtime || !(areFontsLoaded || fontError)) return null;
  return (
    <AdaptersProvider adapters={adapters}>
      <ServicesContext value={runtime.services}>
        <I18nextProvider i18n={runtime.i18n}>
          <QueryClientProvider client={runtime.queryClient}>
            <GestureHandlerRootView>
              <KeyboardProvider>{children}</KeyboardProvider>
            </GestureHandlerRootView>
          </QueryClientProvider>
        </I18nextProvider>
      </ServicesContext>
    </AdaptersProvider>
  );
}
