import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { AppProviders, type AppProps } from './app-providers';

const routes = require.context('./app');

export function AppRoot({ adapters, config }: AppProps): ReactElement {
  return (
    <AppProviders adapters={adapters} config={config}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
