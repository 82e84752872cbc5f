import { BOOKING_TYPES } from '@restaurant-finder/domain';

import { getDemoVenueId } from '../../dev/demo-data/demo-id';
import { addNetworkStates, type Scenario, type ScenarioContext } from '../screenshots/scenario';

const LONGEST_NAME = 'Historisches Gast- und Weinhaus Zum Kurfürstlichen Jagdschlösschen';

function getVenuePath(name: string): string {
  return `/venues/${getDemoVenueId(name)}`;
}

const path = getVenuePath('Zur Alten Kelter');

function scrollToSection(
  name: 'offers' | 'menu' | 'events' | 'hours' | 'location',
): Scenario['interact'] {
  return ({ page, texts }) =>
    page.getByRole('heading', { name: texts.venue[name], exact: true }).evaluate((heading) => {
      heading.style.scrollMarginTop = '166px';
      heading.scrollIntoView();
    });
}

async function excludeGluten({ page, texts }: ScenarioContext): Promise<void> {
  await page.getByRole('button', { name: texts.filter.withoutAllergens }).tap();
  await page.getByRole('checkbox', { name: texts.dishes.allergens.gluten }).tap();
  await page.getByRole('button', { name: texts.filter.apply }).tap();
}

export const scenarios: Scenario[] = [
  ...addNetworkStates({ screen: 'venue', path }),
  ...(['offers', 'events', 'hours', 'location'] as const).map((name) => ({
    screen: 'venue',
    state: name,
    path,
    interact: scrollToSection(name),
  })),
  {
    screen: 'venue',
    state: 'long-name',
    path: getVenuePath(LONGEST_NAME),
    variants: ['light', 'narrow'],
  },
  {
    screen: 'venue',
    state: 'no-photo',
    path: getVenuePath('Currybude 69'),
    variants: ['light', 'dark'],
  },
  {
    screen: 'venue',
    state: 'booking-types',
    path,
    prepare: ({ server }) =>
      server.database
        .updateTable('venues')
        .set({ bookingTypes: [...BOOKING_TYPES] })
        .execute(),
    interact: ({ page, texts }) =>
      page.getByRole('button', { name: texts.booking.requestOther }).tap(),
  },
  { screen: 'venue', state: 'not-found', path: getVenuePath('Deleted venue') },
  {
    screen: 'venue',
    state: 'photo-viewer',
    path,
    interact: ({ page }) => page.getByRole('button', { name: /^Foto 1/ }).tap(),
  },

  ...addNetworkStates({ screen: 'menu', path: `${path}/menu` }),
  { screen: 'menu', state: 'filtered', path: `${path}/menu`, interact: excludeGluten },
  {
    screen: 'menu',
    state: 'empty',
    path: `${path}/menu`,
    prepare: ({ server }) =>
      server.database.updateTable('menuItems').set({ allergens: null }).execute(),
    interact: excludeGluten,
  },
];
