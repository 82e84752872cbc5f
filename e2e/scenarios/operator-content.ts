import { getDemoId } from '../../dev/demo-data/demo-id';
import {
  addAccessStates,
  definePage,
  DRAFT_VENUE,
  hideWeeklySpecial,
  listAccessStates,
  previewMenu,
  PUBLISHED_VENUE,
  runSteps,
  scrollToEnd,
  tapButton,
  tapSave,
} from '../screenshots/operator-steps';
import type { Scenario } from '../screenshots/scenario';

const FAULTY_MENU = [
  'Kategorie;Gericht;Größe;Preis;Allergene',
  'Suppen;Tomatensuppe;;5,90;Sellerie',
  'Suppen;Zwiebelsuppe;;6,505;',
  'Getränke;Traubenschorle;0,3 l;3,60;keine',
  'Getränke;Traubenschorle;0,5 l;4,90;keine',
].join('\n');

const menuOrder = definePage('menu-order');
const menuImport = definePage('menu-import');
const weeklySpecial = definePage(
  'weekly-special',
  PUBLISHED_VENUE,
  getDemoId('lunch', PUBLISHED_VENUE),
);
const event = definePage('event', PUBLISHED_VENUE, getDemoId('event', PUBLISHED_VENUE, 0));
const expandStarters = tapButton(() => /^Vorspeisen/);

export const scenarios: Scenario[] = [
  ...addAccessStates(definePage('offers')),
  {
    ...definePage('offers'),
    state: 'empty',
    prepare: ({ server }) => server.database.deleteFrom('offers').execute(),
  },
  { ...definePage('offers'), screen: 'operator-offer', interact: tapButton(() => /Drei-Gänge/) },
  ...listAccessStates(definePage('offer')),
  { ...definePage('offer', PUBLISHED_VENUE, 'deleted'), state: 'not-found' },
  { ...definePage('offer'), state: 'new' },
  { ...definePage('offer'), state: 'invalid', interact: tapSave },

  ...addAccessStates(definePage('menu')),
  { ...definePage('menu', 'Alte Druckerei'), state: 'empty' },
  { ...definePage('menu'), screen: 'operator-dish', interact: tapButton(() => /Kürbissuppe/) },
  {
    ...definePage('menu'),
    screen: 'operator-dish',
    state: 'variants',
    variants: ['light', 'narrow'],
    interact: tapButton(() => /Jägerschnitzel/),
  },
  ...listAccessStates(definePage('dish')),
  { ...definePage('dish'), state: 'end', interact: scrollToEnd },
  { ...definePage('dish'), state: 'invalid', interact: tapSave },
  ...listAccessStates(menuOrder),
  { ...menuOrder, interact: expandStarters },
  {
    ...menuOrder,
    state: 'invalid',
    interact: runSteps(expandStarters, ({ page, texts }) =>
      page.getByLabel(texts.operator.menu.sectionName).clear(),
    ),
  },
  ...addAccessStates(menuImport),
  {
    ...menuImport,
    state: 'preview',
    variants: ['light', 'narrow'],
    interact: previewMenu(FAULTY_MENU),
  },
  { ...menuImport, state: 'invalid', interact: previewMenu('Suppe;5') },

  ...addAccessStates(definePage('specials', 'Kurpfälzer Stuben')),
  { ...definePage('specials', 'Hotel Schlossterrassen'), state: 'running' },
  { ...definePage('specials', 'Alte Druckerei'), state: 'empty' },
  { ...definePage('specials'), state: 'hidden', prepare: hideWeeklySpecial },
  {
    ...weeklySpecial,
    state: 'hidden',
    prepare: hideWeeklySpecial,
  },
  ...addAccessStates(definePage('special')),
  { ...definePage('special'), state: 'start', interact: tapButton(() => /^Beginn/) },
  {
    ...definePage('special'),
    state: 'invalid',
    interact: runSteps(
      tapButton(() => /^Beginn/),
      ({ page }) => page.getByRole('radio', { name: '09:00' }).tap(),
      tapSave,
    ),
  },
  ...addAccessStates(weeklySpecial),
  { ...definePage('weekly-special'), state: 'invalid', interact: tapSave },

  ...addAccessStates(definePage('events')),
  {
    ...definePage('events', DRAFT_VENUE),
    state: 'empty',
    prepare: ({ server }) => server.database.deleteFrom('events').execute(),
  },
  ...addAccessStates(event),
  { ...event, state: 'end', interact: scrollToEnd },
  { ...event, state: 'date', interact: tapButton(() => /^Datum/) },
  { ...definePage('event'), state: 'invalid', interact: tapSave },
];
