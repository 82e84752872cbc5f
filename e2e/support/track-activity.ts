import { setTimeout } from 'node:timers/promises';
import type { Page, Request } from 'playwright-core';

const POLL_INTERVAL_MS = 100;
/** Longer than the app's debounce delays. */
const IDLE_POLL_COUNT = 5;
const MAX_POLL_COUNT = 300;
const BUSY_SELECTOR = '[role="progressbar"]:visible, [aria-busy="true"]:visible';

export interface PageActivity {
  /** Waits until the app has rendered, and no request, skeleton or map is pending. */
  waitUntilIdle(): Promise<void>;
  /** Leaves the matching requests unanswered; `waitUntilIdle` then accepts a loading screen. */
  stallRequests(pattern: RegExp): Promise<void>;
}

export function trackActivity(page: Page): PageActivity {
  const pendingRequests = new Set<Request>();
  let isStalled = false;
  // Requests of the map's worker are covered by its aria-busy.
  page.on('request', (request) => request.url().startsWith('http') && pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  async function isIdle(): Promise<boolean> {
    if (pendingRequests.size > 0 || (await page.locator('#root [role]').count()) === 0)
      return false;
    return isStalled || (await page.locator(BUSY_SELECTOR).count()) === 0;
  }

  return {
    async waitUntilIdle() {
      let idleCount = 0;
      for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
        idleCount = (await isIdle()) ? idleCount + 1 : 0;
        if (idleCount === IDLE_POLL_COUNT) return;
        await setTimeout(POLL_INTERVAL_MS);
      }
      const urls = [...pendingRequests].map((request) => request.url());
      throw new Error(`The page did not become idle; pending requests: [${urls.join(', ')}]`);
    },
    async stallRequests(pattern) {
      isStalled = true;
      await page.route(pattern, (route) => void pendingRequests.delete(route.request()));
    },
  };
}
