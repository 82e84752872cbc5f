import { addNetworkStates, type Scenario, type ScenarioContext } from '../screenshots/scenario';
import { dragTouch } from '../support/drag-touch';

async function swipeFirstRow(
  { page }: ScenarioContext,
  { isReleased }: { isReleased: boolean },
): Promise<void> {
  const row = (await page.getByRole('link', { name: /Zur Alten Kelter/ }).boundingBox())!;
  const releaseTouch = await dragTouch(
    page,
    { x: 300, y: row.y + row.height / 2 },
    { x: -180, y: 0 },
  );
  if (!isReleased) return;
  await releaseTouch();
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
