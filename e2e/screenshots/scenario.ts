import type { Page } from 'playwright-core';

import type { de } from '../../apps/mobile/src/i18n/de';
import type { PhoneOptions } from '../support/create-phone-page';
import type { DemoServer } from '../support/demo-server';

export const VARIANTS = {
  light: {},
  dark: { colorScheme: 'dark' },
  english: { language: 'en' },
  narrow: { phone: 'small' },
  'long-names': {},
} satisfies Record<string, PhoneOptions>;

export type VariantName = keyof typeof VARIANTS;

export interface ScenarioContext {
  page: Page;
  server: DemoServer;
  /** The app's translations in the variant's language. */
  texts: typeof de;
  waitUntilIdle(): Promise<void>;
}

/** One state of one screen. Each file in e2e/scenarios exports a `scenarios` array. */
export interface Scenario extends Omit<PhoneOptions, 'colorScheme' | 'phone'> {
  screen: string;
  /**
   * Defaults to "content". Three names also set the network: with "loading" the requests stall,
   * with "error" they fail, and with "offline" the connection drops after `interact`.
   */
  state?: string;
  path: string;
  /** The requests that "loading" and "error" affect. Defaults to all but photos. */
  requestPattern?: RegExp;
  /** Defaults to all variants for "content", and to "light" for other states. */
  variants?: VariantName[];
  /** The time of the server and the app. Defaults to Thursday 2027-01-14, 12:20. */
  now?: string;
  /** Runs before the app starts, on this screenshot's own copy of the demo data. */
  prepare?(context: ScenarioContext): Promise<unknown>;
  /** Runs once the screen has loaded. */
  interact?(context: ScenarioContext): Promise<unknown>;
}

/** Returns `scenario`, and its loading, error and offline states. */
export function addNetworkStates(scenario: Scenario): Scenario[] {
  const networkScenarios = ['loading', 'error', 'offline'].map((state) => ({
    ...scenario,
    state,
    variants: undefined,
  }));
  return [scenario, ...networkScenarios];
}
