import { addNetworkStates, type Scenario, type ScenarioContext } from '../screenshots/scenario';

const NORTH_SEA_COAST = { lat: 54.3, lng: 8.65 };

function openRestaurants({ page, texts }: ScenarioContext): Promise<void> {
  return page.getByRole('button', { name: texts.areas.restaurant, exact: true }).tap();
}

function searchFor(query: string): Scenario['interact'] {
  return ({ page }) => page.getByRole('searchbox').fill(query);
}

async function saveTowns({ page, texts }: ScenarioContext): Promise<void> {
  for (const name of ['Freiburg im Breisgau', 'Husum', 'Heidelberg']) {
    await page.getByText(texts.discover.tagline).tap();
    await page.getByRole('searchbox').fill(name);
    await page
      .getByRole('button')
      .filter({ has: page.getByText(name, { exact: true }) })
      .first()
      .tap();
    await page.getByRole('searchbox').waitFor({ state: 'detached' });
  }
}

export const scenarios: Scenario[] = [
  ...addNetworkStates({ screen: 'discover', path: '/' }),
  {
    screen: 'discover',
    state: 'location-explanation',
    path: '/',
    locationPermission: 'undetermined',
    variants: ['light', 'narrow'],
  },
  { screen: 'discover', state: 'empty', path: '/', position: NORTH_SEA_COAST },
  {
    screen: 'discover',
    state: 'no-town',
    path: '/',
    locationPermission: 'denied',
    interact: ({ page, texts }) => page.getByRole('button', { name: texts.common.close }).tap(),
  },
  { screen: 'discover', state: 'town', path: '/', position: NORTH_SEA_COAST, interact: saveTowns },

  { screen: 'results', path: '/', interact: openRestaurants },
  ...addNetworkStates({ screen: 'results', path: '/results' }).slice(1),
  { screen: 'results', state: 'empty', path: '/results', position: NORTH_SEA_COAST },
  {
    screen: 'results',
    state: 'filters',
    path: '/results',
    variants: ['light', 'dark', 'narrow'],
    interact: ({ page, texts }) => page.getByRole('button', { name: texts.filter.title }).tap(),
  },

  { screen: 'search', state: 'suggestions', path: '/search', variants: ['light', 'narrow'] },
  ...addNetworkStates({ screen: 'search', path: '/search', interact: searchFor('schnitzel') }),
  { screen: 'search', state: 'empty', path: '/search', interact: searchFor('Labskaus') },
  {
    screen: 'search',
    state: 'long-name',
    path: '/search',
    variants: ['light', 'narrow'],
    interact: searchFor('Jagdschlösschen'),
  },
  {
    screen: 'search',
    state: 'allergens',
    path: '/search',
    async interact({ page, texts }) {
      await page.getByRole('button', { name: texts.filter.withoutAllergens }).tap();
      await page.getByRole('checkbox', { name: texts.dishes.allergens.gluten }).tap();
    },
  },

  {
    screen: 'towns',
    path: '/',
    async interact(context) {
      await saveTowns(context);
      await context.page.getByText(context.texts.discover.tagline).tap();
    },
  },
  { screen: 'towns', state: 'prompt', path: '/', locationPermission: 'denied' },
  ...addNetworkStates({ screen: 'town-search', path: '/towns', interact: searchFor('freib') }),
  { screen: 'town-search', state: 'empty', path: '/towns', interact: searchFor('Atlantis') },
  { screen: 'not-found', path: '/no-such-page', variants: ['light'] },
];
