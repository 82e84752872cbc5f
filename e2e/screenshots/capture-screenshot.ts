import { getBerlinDateTime } from '@restaurant-finder/domain';
import type { Page } from 'playwright-core';

import { de } from '../../apps/mobile/src/i18n/de';
import { en } from '../../apps/mobile/src/i18n/en';
import { createPhonePage, type PhoneOptions } from '../support/create-phone-page';
import type { DemoServer } from '../support/demo-server';
import type { Environment } from '../support/start-environment';
import { trackActivity } from '../support/track-activity';
import { lengthenNames } from './lengthen-names';
import type { Screenshot } from './list-screenshots';
import { type Scenario, VARIANTS } from './scenario';

const API_REQUEST_PATTERN = /\/api\/(?!photos\/)/;

/** Draws the status bar's clock and the home indicator, to show what they would cover. */
function buildSystemBarStyle(now: Date): string {
  return `
    body::before, body::after {
      position: fixed; z-index: 99999; mix-blend-mode: difference; color: white;
    }
    body::before {
      content: '${getBerlinDateTime(now).time}'; top: 0; left: 11vw;
      font: 16px/env(safe-area-inset-top) Figtree_700Bold;
    }
    body::after {
      content: ''; bottom: 8px; left: 33vw; width: 34vw; border-radius: 3px; background: white;
      height: min(5px, env(safe-area-inset-bottom));
    }`;
}

async function runScenario(
  page: Page,
  server: DemoServer,
  scenario: Scenario & PhoneOptions,
): Promise<void> {
  const { state, requestPattern = API_REQUEST_PATTERN } = scenario;
  const { waitUntilIdle, stallRequests } = trackActivity(page);
  const context = { page, server, waitUntilIdle, texts: scenario.language === 'en' ? en : de };

  await scenario.prepare?.(context);
  if (state === 'loading') await stallRequests(requestPattern);
  if (state === 'error')
    await page.route(requestPattern, (route) => route.fulfill({ status: 500 }));

  await page.goto(scenario.path);
  await waitUntilIdle();
  if (scenario.interact) await scenario.interact(context).then(waitUntilIdle);
  if (state === 'offline') await page.context().setOffline(true).then(waitUntilIdle);
}

/** A failed scenario rejects, and still leaves a picture of where it stopped. */
async function capturePage(
  page: Page,
  server: DemoServer,
  scenario: Scenario,
  path: string,
): Promise<void> {
  const pageError = new Promise((_resolve, reject) => page.on('pageerror', reject));
  try {
    await Promise.race([runScenario(page, server, scenario), pageError]);
  } finally {
    await page.screenshot({ path, style: buildSystemBarStyle(server.dependencies.clock.now()) });
    await page.context().close();
  }
}

export async function captureScreenshot(
  environment: Environment,
  { scenario, variant }: Screenshot,
  path: string,
): Promise<void> {
  const options = { ...scenario, ...VARIANTS[variant] };
  const server = await environment.demoData.startServer(scenario.now);
  try {
    if (variant === 'long-names') await lengthenNames(server);
    await capturePage(await createPhonePage(environment, server, options), server, options, path);
  } finally {
    await server.close();
  }
}
