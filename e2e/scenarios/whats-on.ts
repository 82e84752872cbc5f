import { addNetworkStates, type Scenario, type ScenarioContext } from '../screenshots/scenario';

function selectSegment(segment: 'later' | 'events') {
  return ({ page, texts }: ScenarioContext) =>
    page.getByRole('tab', { name: texts.whatsOn.segments[segment] }).click();
}

const specials = { screen: 'specials', path: '/whats-on' };
const laterSpecials = { ...specials, screen: 'later-today', interact: selectSegment('later') };
const events = { ...specials, screen: 'events', interact: selectSegment('events') };

export const scenarios: Scenario[] = [
  ...[specials, laterSpecials, events].flatMap((scenario) => [
    ...addNetworkStates(scenario),
    { ...scenario, state: 'empty', position: { lat: 52.52, lng: 13.4 } },
  ]),
  { ...specials, state: 'no-town', locationPermission: 'denied' },
  {
    ...specials,
    state: 'radius',
    interact: ({ page, texts }) => page.getByRole('button', { name: texts.filter.radius }).click(),
  },
];
