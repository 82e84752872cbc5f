import type { Locale } from '@restaurant-finder/domain';
import type { Page } from 'playwright-core';

import { createSession, USER_COLUMNS } from '../../apps/server/src/auth/sessions';
import { DEMO_ACCOUNTS } from '../../dev/demo-data/accounts';
import type { PreviewSettings } from '../../dev/preview/preview-settings';
import type { DemoServer } from './demo-server';
import type { Environment } from './start-environment';

const ACTION_TIMEOUT_MS = 30_000;

export const PHONES = {
  regular: { viewport: { width: 390, height: 844 }, insets: { top: 54, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

export interface PhoneOptions extends Partial<
  Pick<PreviewSettings, 'locationPermission' | 'pushPermission' | 'position'>
> {
  /** The demo account that is already signed in. */
  account?: keyof typeof DEMO_ACCOUNTS;
  language?: Locale;
  colorScheme?: 'light' | 'dark';
  phone?: keyof typeof PHONES;
  /** With false, the map is grey even if style URLs are configured. */
  hasBasemap?: boolean;
}

/** Returns the entry that the app's session store writes through the preview's secure storage. */
async function createSessionEntry(
  { database, dependencies }: DemoServer,
  account: keyof typeof DEMO_ACCOUNTS,
  locale: Locale,
): Promise<{ name: string; value: string }> {
  const user = await database
    .updateTable('users')
    .set({ locale })
    .where('id', '=', DEMO_ACCOUNTS[account].id)
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow();
  const token = await createSession(database, user.id, dependencies.clock.now());
  const state = { session: { token, user }, hasExpired: false };
  return { name: 'secure:session', value: JSON.stringify({ state, version: 1 }) };
}

function getMapStyleUrls(server: DemoServer, hasBasemap: boolean): PreviewSettings['mapStyleUrls'] {
  const missingStyleUrl = `${server.url}/missing-style.json`;
  const environment = hasBasemap ? process.env : {};
  return {
    light: environment.EXPO_PUBLIC_MAP_STYLE_LIGHT_URL ?? missingStyleUrl,
    dark: environment.EXPO_PUBLIC_MAP_STYLE_DARK_URL ?? missingStyleUrl,
  };
}

/** Returns a blank page that emulates a phone at the server's time. `page.goto('/')` starts the app. */
export async function createPhonePage(
  { browser, previewUrl }: Environment,
  server: DemoServer,
  {
    account,
    language = 'de',
    colorScheme,
    phone = 'regular',
    hasBasemap = true,
    locationPermission,
    pushPermission,
    position,
  }: PhoneOptions = {},
): Promise<Page> {
  const localStorage = account ? [await createSessionEntry(server, account, language)] : [];
  const context = await browser.newContext({
    baseURL: previewUrl,
    viewport: PHONES[phone].viewport,
    deviceScaleFactor: 2,
    isMobile: true,
    hasTouch: true,
    locale: language,
    colorScheme,
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin: new URL(previewUrl).origin, localStorage }] },
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);

  const settings: Partial<PreviewSettings> = {
    apiUrl: server.url,
    mapStyleUrls: getMapStyleUrls(server, hasBasemap),
    fixedTime: server.dependencies.clock.now().toISOString(),
    locationPermission,
    pushPermission,
    position,
  };
  await context.addInitScript(`globalThis.previewSettings = ${JSON.stringify(settings)}`);

  const page = await context.newPage();
  page.on('dialog', (dialog) => void dialog.accept());
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONES[phone].insets });
  return page;
}
