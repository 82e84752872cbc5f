import { toMapPixel } from '@restaurant-finder/domain';

import { refreshListings } from '../../apps/server/src/listings/refresh-listings';
import { getDemoVenueId } from '../../dev/demo-data/demo-id';
import { addNetworkStates, type Scenario, type ScenarioContext } from '../screenshots/scenario';

const POSITION = { lat: 49.4094, lng: 8.6942 };
const LONG_VENUE_NAME = 'Historisches Gast- und Weinhaus Zum Kurfürstlichen Jagdschlösschen';
const INITIAL_ZOOM = 14;

/** Pins are drawn on a canvas, so the tap's position is computed from the initial camera. */
function tapPin(venueName: string) {
  return async ({ page, server }: ScenarioContext) => {
    const venue = await server.database
      .selectFrom('venues')
      .select(['lat', 'lng'])
      .where('id', '=', getDemoVenueId(venueName))
      .executeTakeFirstOrThrow();
    const canvas = (await page.locator('canvas').boundingBox())!;
    const [pin, center] = [toMapPixel(venue, INITIAL_ZOOM), toMapPixel(POSITION, INITIAL_ZOOM)];
    await page.touchscreen.tap(
      canvas.width / 2 + pin.x - center.x,
      canvas.height / 2 + pin.y - center.y,
    );
  };
}

async function zoomOut({ page }: ScenarioContext, stepCount: number) {
  await page.locator('canvas').focus();
  for (let step = 0; step < stepCount; step++) await page.keyboard.press('-');
}

const map = { screen: 'map', path: '/map', position: POSITION };

export const scenarios: Scenario[] = [
  ...addNetworkStates(map),
  {
    ...map,
    state: 'card',
    variants: ['light', 'dark', 'english', 'narrow'],
    interact: tapPin('Zur Alten Kelter'),
  },
  {
    ...map,
    state: 'grey',
    variants: ['light', 'dark'],
    hasBasemap: false,
    interact: tapPin('Zur Alten Kelter'),
  },
  {
    ...map,
    state: 'same-location',
    variants: ['light', 'narrow'],
    async prepare({ server: { database, dependencies } }) {
      const ids = [LONG_VENUE_NAME, 'Zur Alten Kelter'].map(getDemoVenueId);
      await database
        .updateTable('venues')
        .set({ lat: 49.413, lng: 8.694 })
        .where('id', 'in', ids)
        .execute();
      await refreshListings(database, ids, dependencies.clock.now());
    },
    interact: tapPin('Zur Alten Kelter'),
  },
  { ...map, state: 'moved', interact: (context) => zoomOut(context, 1) },
  {
    ...map,
    state: 'clusters',
    variants: ['light', 'dark'],
    async interact(context) {
      await zoomOut(context, 4);
      await context.page.getByRole('button', { name: context.texts.map.searchArea }).click();
    },
  },
  { ...map, state: 'germany', locationPermission: 'denied' },
  { ...map, state: 'empty', position: { lat: 49.47, lng: 8.77 } },
  {
    ...map,
    state: 'query',
    interact: ({ page, texts }) =>
      page.getByRole('button', { name: texts.map.search, exact: true }).click(),
  },
];
