import type { Page } from 'playwright-core';

const STEP_COUNT = 10;

interface Point {
  x: number;
  y: number;
}

/** Moves a finger from `start` by `offset`, and returns the function that lifts it. */
export async function dragTouch(
  page: Page,
  start: Point,
  offset: Point,
): Promise<() => Promise<unknown>> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step++) {
    const fraction = step / STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: start.x + offset.x * fraction, y: start.y + offset.y * fraction }],
    });
  }
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
