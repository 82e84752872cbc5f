import { DEMO_ACCOUNTS } from '../../dev/demo-data/accounts';
import { getDemoId, getDemoVenueId } from '../../dev/demo-data/demo-id';
import {
  hideVenue,
  hideWeeklySpecial,
  previewMenu,
  PUBLISHED_VENUE,
  runSteps,
  scrollToEnd,
  tapButton,
  uploadPhoto,
} from '../screenshots/operator-steps';
import { addNetworkStates, type Scenario } from '../screenshots/scenario';

const DRAFT_VENUE = 'Milchschaum';
const EDITOR_PAGES = [
  'profile',
  'photos',
  'hours',
  'offers',
  'offer',
  'menu',
  'dish',
  'menu-order',
  'menu-import',
  'specials',
  'special',
  'weekly-special',
  'events',
  'event',
  'booking-types',
  'instant-confirmation',
  'blocked-dates',
];
const FAULTY_MENU = [
  'Kategorie;Gericht;Größe;Preis;Allergene',
  'Suppen;Tomatensuppe;;5,90;Sellerie',
  'Suppen;Zwiebelsuppe;;6,505;',
  'Getränke;Traubenschorle;0,3 l;3,60;keine',
  'Getränke;Traubenschorle;0,5 l;4,90;keine',
].join('\n');

function definePage(page: string, venueName = PUBLISHED_VENUE, query = ''): Scenario {
  const path = `/operator/venue/${getDemoVenueId(venueName)}/${page}${query}`;
  return { screen: `operator-${page || 'venue'}`, path, account: 'operator' };
}

const save = tapButton((texts) => texts.common.save);
const venues: Scenario = { screen: 'operator-venues', path: '/operator', account: 'operator' };
const application: Scenario = {
  screen: 'operator-application',
  path: '/operator/apply',
  account: 'guest',
};
const newVenue: Scenario = {
  screen: 'operator-new-venue',
  path: '/operator/new',
  account: 'operator',
};
const hours = definePage('hours');
const photos = definePage('photos');
const menuImport = definePage('menu-import');

export const scenarios: Scenario[] = [
  ...addNetworkStates(venues),
  { ...venues, state: 'signed-out', account: undefined },
  { ...venues, state: 'empty', account: 'guest', variants: ['light', 'narrow'] },
  { ...venues, state: 'application-open', account: 'applicant' },
  { ...venues, state: 'application-rejected', account: 'rejectedApplicant' },
  {
    ...venues,
    state: 'application-approved',
    account: 'secondGuest',
    prepare: ({ server }) =>
      server.database
        .updateTable('users')
        .set({ role: 'operator' })
        .where('id', '=', DEMO_ACCOUNTS.secondGuest.id)
        .execute(),
  },
  application,
  {
    ...application,
    state: 'invalid',
    interact: tapButton((texts) => texts.operator.application.submit),
  },
  {
    screen: 'operator-claim',
    path: `/operator/claim/${getDemoVenueId('Currybude 69')}`,
    account: 'guest',
  },

  ...addNetworkStates(definePage('')),
  { ...definePage(''), state: 'end', interact: scrollToEnd },
  { ...definePage('', DRAFT_VENUE), state: 'draft', variants: ['light', 'dark', 'narrow'] },
  {
    ...definePage('', DRAFT_VENUE),
    state: 'preview',
    interact: tapButton((texts) => texts.operator.overview.preview),
  },
  { ...definePage(''), state: 'hidden', prepare: hideVenue },
  {
    ...definePage('', 'Historisches Gast- und Weinhaus Zum Kurfürstlichen Jagdschlösschen'),
    state: 'long-name',
    account: 'secondOperator',
    variants: ['narrow'],
  },

  newVenue,
  {
    ...newVenue,
    state: 'invalid',
    interact: runSteps(
      tapButton((texts) => texts.operator.profile.saveDraft),
      ({ page, texts }) => page.getByLabel(texts.operator.profile.phone).scrollIntoViewIfNeeded(),
    ),
  },
  definePage('profile'),
  { ...definePage('profile'), state: 'end', interact: scrollToEnd },
  {
    ...definePage('profile'),
    state: 'pin',
    interact: tapButton((texts) => texts.operator.pin.title),
  },

  photos,
  { ...photos, state: 'actions', interact: tapButton(() => /^Foto 2/) },
  {
    ...photos,
    state: 'upload-failed',
    prepare: ({ page }) => page.route('**/photos/gallery?*', (route) => route.abort()),
    interact: uploadPhoto,
  },
  { ...definePage('photos', DRAFT_VENUE), state: 'empty' },

  hours,
  {
    ...hours,
    state: 'weekday',
    variants: ['light', 'narrow'],
    interact: tapButton(() => /^Dienstag/),
  },
  { ...hours, state: 'holiday', interact: tapButton((texts) => texts.operator.hours.holidays) },
  { ...hours, state: 'exception', interact: tapButton(() => /Feb/) },
  {
    ...hours,
    state: 'stale',
    interact: runSteps(
      ({ server }) => server.database.updateTable('venues').set({ version: 9 }).execute(),
      save,
    ),
  },

  definePage('offers'),
  {
    ...definePage('offers'),
    state: 'empty',
    prepare: ({ server }) => server.database.deleteFrom('offers').execute(),
  },
  { ...definePage('offers'), screen: 'operator-offer', interact: tapButton(() => /Drei-Gänge/) },
  { ...definePage('offer'), state: 'invalid', interact: save },

  definePage('menu'),
  { ...definePage('menu', 'Alte Druckerei'), state: 'empty' },
  { ...definePage('menu'), screen: 'operator-dish', interact: tapButton(() => /Kürbissuppe/) },
  {
    ...definePage('menu'),
    screen: 'operator-dish',
    state: 'variants',
    variants: ['light', 'narrow'],
    interact: runSteps(
      tapButton(() => /Jägerschnitzel/),
      ({ page }) => page.getByRole('checkbox', { name: 'Gluten' }).scrollIntoViewIfNeeded(),
    ),
  },
  { ...definePage('dish'), state: 'end', interact: scrollToEnd },
  { ...definePage('dish'), state: 'invalid', interact: save },
  { ...definePage('menu-order'), interact: tapButton(() => /^Vorspeisen/) },
  menuImport,
  {
    ...menuImport,
    state: 'preview',
    variants: ['light', 'narrow'],
    interact: previewMenu(FAULTY_MENU),
  },
  { ...menuImport, state: 'invalid', interact: previewMenu('Suppe;5') },

  definePage('specials', 'Kurpfälzer Stuben'),
  { ...definePage('specials', 'Hotel Schlossterrassen'), state: 'running' },
  { ...definePage('specials', 'Alte Druckerei'), state: 'empty' },
  { ...definePage('specials'), state: 'hidden', prepare: hideWeeklySpecial },
  {
    ...definePage(
      'weekly-special',
      PUBLISHED_VENUE,
      `?entryId=${getDemoId('lunch', PUBLISHED_VENUE)}`,
    ),
    state: 'hidden',
    prepare: hideWeeklySpecial,
  },
  definePage('special'),
  { ...definePage('special'), state: 'start', interact: tapButton(() => /^Beginn/) },
  {
    ...definePage('special'),
    state: 'invalid',
    interact: runSteps(
      tapButton(() => /^Beginn/),
      ({ page }) => page.getByRole('radio', { name: '09:00' }).tap(),
      save,
    ),
  },
  definePage('weekly-special', PUBLISHED_VENUE, `?entryId=${getDemoId('lunch', PUBLISHED_VENUE)}`),

  definePage('events'),
  {
    ...definePage('events', DRAFT_VENUE),
    state: 'empty',
    prepare: ({ server }) => server.database.deleteFrom('events').execute(),
  },
  definePage('event', PUBLISHED_VENUE, `?entryId=${getDemoId('event', PUBLISHED_VENUE, 0)}`),
  { ...definePage('event'), state: 'invalid', interact: save },

  definePage('booking-types'),
  definePage('instant-confirmation', 'Kurpfälzer Stuben'),
  { ...definePage('instant-confirmation'), state: 'off' },
  { ...definePage('blocked-dates'), interact: tapButton(() => / 23\.? Jan/) },

  ...EDITOR_PAGES.flatMap((page) => addNetworkStates(definePage(page)).slice(1)),
];
