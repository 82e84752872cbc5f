import type { User } from '@restaurant-finder/domain';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';

import { AppProviders } from '@/app-providers';
import { loadStores } from '@/state/stores';

import { HEIDELBERG } from '../../../server/test/support/venue-values';
import { createFakeDevice, type DeviceOptions, type FakeDevice } from './fakes/fake-device';
import { LayoutEvents } from './layout-events';
import { routeContext } from './route-context';
import { server, serverState } from './server';

interface AppOptions extends Partial<Omit<DeviceOptions, 'now'>> {
  /** The link that starts the app. */
  path?: string;
  /** A user from a factory, whose session the device already holds. */
  user?: User & { token: string };
  /** Runs before the app starts, for example to add a network fault. */
  prepareDevice?: (device: FakeDevice) => unknown;
}

let currentDevice: FakeDevice | undefined;

afterEach(() => {
  currentDevice = undefined;
});

/** Sets the server's clock and the device's, and fires the device's due timeouts. */
export async function setTime(instant: string) {
  await server.setTime(instant);
  serverState.now = instant;
  act(() => currentDevice?.clock.setTime(new Date(instant)));
}

async function startApp(device: FakeDevice, path: string) {
  const config = {
    apiUrl: serverState.url,
    appVersion: '1.0.0',
    // The server answers these with 404, so the map is grey.
    mapStyleUrls: { light: `${serverState.url}/light.json`, dark: `${serverState.url}/dark.json` },
  };
  render(
    <LayoutEvents>
      <AppProviders adapters={device} config={config}>
        <ExpoRoot context={routeContext} location={path} />
      </AppProviders>
    </LayoutEvents>,
  );
  await waitFor(() => expect(screen.toJSON()).not.toBeNull(), { interval: 5 });
}

/** Defaults to a signed-out guest in Heidelberg, on a German phone with the location granted. */
export async function renderApp({
  path = '/',
  user,
  prepareDevice,
  ...deviceOptions
}: AppOptions = {}) {
  const device = createFakeDevice({
    now: new Date(serverState.now),
    languageTag: 'de-DE',
    locationPermission: 'granted',
    position: HEIDELBERG,
    ...deviceOptions,
  });
  currentDevice = device;
  if (user) {
    const { token, ...profile } = user;
    (await loadStores(device)).session.setState({ session: { token, user: profile } });
  }
  await prepareDevice?.(device);
  await startApp(device, path);

  return {
    device,
    setOnline: (isOnline: boolean) => act(() => device.network.setOnline(isOnline)),
    setForeground: (isForeground: boolean) => act(() => device.appState.emit(isForeground)),

    /** The offline cache is written at intervals; wait for this before a restart. */
    waitUntilStored: (text: string) =>
      waitFor(() => expect([...device.storage.entries.values()].join()).toContain(text)),

    /** Ends the app and starts it again, with the same storage, permissions and network state. */
    async restart(options: Pick<AppOptions, 'path' | 'prepareDevice'> = {}) {
      await screen.unmountAsync();
      await options.prepareDevice?.(device);
      await startApp(device, options.path ?? '/');
    },
  };
}
