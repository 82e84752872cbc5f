import type { Page } from 'playwright-core';
import { afterAll, onTestFinished } from 'vitest';

import { createPhonePage, type PhoneOptions } from './support/create-phone-page';
import type { DemoServer } from './support/demo-server';
import { startEnvironment } from './support/start-environment';

export interface BrowserTestContext {
  server: DemoServer;
  /** Opens the app on a further phone. */
  openApp(path: string, options?: PhoneOptions): Promise<Page>;
}

/** Starts Chromium and Metro for a test file. Each test calls the result to get its own server. */
export async function setUpEnvironment(): Promise<() => Promise<BrowserTestContext>> {
  const environment = await startEnvironment();
  afterAll(() => environment.stop());

  return async function startDemoServer() {
    const server = await environment.demoData.startServer();
    onTestFinished(() => server.close());

    async function openApp(path: string, options?: PhoneOptions): Promise<Page> {
      const page = await createPhonePage(environment, server, options);
      onTestFinished(() => page.context().close());
      await page.goto(path);
      return page;
    }
    return { server, openApp };
  };
}
