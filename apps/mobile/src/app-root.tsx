import { ExpoRoot, SplashScreen } from 'expo-router';
import type { ReactElement } from 'react';

import { type AppProps, AppProviders } from './app-providers';

// The root layout hides it, once the saved state and the fonts are loaded.
void SplashScreen.preventAutoHideAsync();

const routes = require.context('./app');

export function AppRoot({ adapters, config }: AppProps): ReactElement {
  return (
    <AppProviders adapters={adapters} config={config}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
