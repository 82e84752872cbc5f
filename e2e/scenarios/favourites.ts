import { addNetworkStates, type Scenario, type ScenarioContext } from '../screenshots/scenario';

/** The browser has no swipe event, so the touches are sent one by one. */
async function swipeFirstRow({ page }: ScenarioContext, { isReleased }: { isReleased: boolean }) {
  const row = (await page.getByRole('link', { name: /Zur Alten Kelter/ }).boundingBox())!;
  const session = await page.context().newCDPSession(page);
  const y = row.y + row.height / 2;
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: 300, y }],
  });
  for (let x = 280; x >= 120; x -= 20) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  }
  if (!isReleased) return;
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await page.getByRole('link', { name: /Zur Alten Kelter/ }).waitFor({ state: 'detached' });
}

const favourites = { screen: 'favourites', path: '/favourites', account: 'guest' } as const;

export const scenarios: Scenario[] = [
  ...addNetworkStates(favourites),
  { ...favourites, state: 'empty', account: undefined, variants: ['light', 'english', 'narrow'] },
  {
    ...favourites,
    state: 'swiping',
    interact: (context) => swipeFirstRow(context, { isReleased: false }),
  },
  {
    ...favourites,
    state: 'undo',
    interact: (context) => swipeFirstRow(context, { isReleased: true }),
  },
  {
    screen: 'favourites',
    state: 'signed-out',
    path: '/',
    async interact({ page, texts }) {
      await page
        .getByRole('button', { name: /zu Favoriten/ })
        .first()
        .click();
      await page.getByRole('tab', { name: texts.common.tabs.favourites }).click();
    },
  },
];
