import type { Scenario, ScenarioContext } from '../screenshots/scenario';
import { dragTouch } from '../support/drag-touch';

function pressButton({ page }: ScenarioContext, name: string | RegExp) {
  return page.getByRole('button', { name }).first().click();
}

async function searchTown(context: ScenarioContext, buttonName: string, text: string) {
  await pressButton(context, buttonName);
  await context.page.getByRole('searchbox').fill(text);
}

async function chooseTown(context: ScenarioContext, buttonName: string, townName: string) {
  await searchTown(context, buttonName, townName);
  await pressButton(context, new RegExp(`^${townName}`));
}

async function planRoute(context: ScenarioContext, destination = 'Neckargemünd') {
  await chooseTown(context, context.texts.route.chooseDestination, destination);
  await context.waitUntilIdle();
}

function pressAfterPlanning(getName: (texts: ScenarioContext['texts']) => string) {
  return async (context: ScenarioContext) => {
    await planRoute(context);
    await pressButton(context, getName(context.texts));
  };
}

async function dragSheetDown(context: ScenarioContext) {
  await planRoute(context);
  const summary = (await context.page.getByRole('heading', { name: /km/ }).boundingBox())!;
  const releaseTouch = await dragTouch(context.page, summary, { x: 0, y: 280 });
  await releaseTouch();
}

const route = { screen: 'route', path: '/route', interact: planRoute };

export const scenarios: Scenario[] = [
  route,
  { ...route, state: 'loading', requestPattern: /\/api\/route/ },
  { ...route, state: 'error', requestPattern: /\/api\/route-venues/ },
  { ...route, state: 'offline' },
  { ...route, state: 'grey', hasBasemap: false },
  { ...route, state: 'initial', variants: ['light', 'narrow'], interact: undefined },
  {
    ...route,
    state: 'unavailable',
    prepare: async ({ server }) => (server.router.isFailing = true),
  },
  {
    ...route,
    state: 'empty',
    position: { lat: 49.47, lng: 8.77 },
    interact: (context) => planRoute(context, 'Heiligkreuzsteinach'),
  },
  {
    ...route,
    state: 'town-search',
    interact: (context) => searchTown(context, context.texts.route.chooseDestination, 'Neckar'),
  },
  { ...route, state: 'expanded', interact: pressAfterPlanning((texts) => texts.route.expandList) },
  { ...route, state: 'collapsed', interact: dragSheetDown },
  { ...route, state: 'width', interact: pressAfterPlanning(() => '±') },
  { ...route, state: 'navigating', interact: pressAfterPlanning((texts) => texts.route.navigate) },
  {
    ...route,
    state: 'via-points',
    variants: ['light', 'narrow'],
    async interact(context) {
      await planRoute(context, 'Heilbronn');
      await chooseTown(context, context.texts.route.addVia, 'Sinsheim');
    },
  },
  {
    ...route,
    state: 'no-position',
    locationPermission: 'denied',
    async interact(context) {
      await pressButton(context, context.texts.route.chooseStart);
      await pressButton(context, context.texts.route.myLocation);
      await planRoute(context);
    },
  },
];
