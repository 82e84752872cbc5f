import type { Browser } from 'playwright-core';

import { createDemoData, type DemoData } from './demo-server';
import { launchBrowser } from './launch-browser';
import { startPreview } from './start-preview';

export interface Environment {
  browser: Browser;
  previewUrl: string;
  demoData: DemoData;
  stop(): Promise<void>;
}

/** Starts Chromium and Metro, and seeds the demo data. Needs DATABASE_URL. */
export async function startEnvironment(): Promise<Environment> {
  const startups = [launchBrowser(), startPreview(), createDemoData()] as const;

  async function stop(): Promise<void> {
    await Promise.allSettled([
      startups[0].then((browser) => browser.close()),
      startups[1].then((preview) => preview.stop()),
      startups[2].then((demoData) => demoData.remove()),
    ]);
  }

  try {
    const [browser, preview, demoData] = await Promise.all(startups);
    return { browser, previewUrl: preview.url, demoData, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
