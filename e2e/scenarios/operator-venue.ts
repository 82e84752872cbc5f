import {
  addAccessStates,
  definePage,
  DRAFT_VENUE,
  listAccessStates,
  runSteps,
  scrollToEnd,
  tapButton,
  tapSave,
  uploadPhoto,
} from '../screenshots/operator-steps';
import type { Scenario } from '../screenshots/scenario';

const newVenue: Scenario = {
  screen: 'operator-new-venue',
  path: '/operator/new',
  account: 'operator',
};
const hours = definePage('hours');
const photos = definePage('photos');
const blockedDates = definePage('blocked-dates');

export const scenarios: Scenario[] = [
  newVenue,
  { ...newVenue, state: 'offline' },
  { ...newVenue, state: 'signed-out', account: undefined },
  {
    ...newVenue,
    state: 'invalid',
    interact: runSteps(
      tapButton((texts) => texts.operator.profile.saveDraft),
      ({ page, texts }) => page.getByLabel(texts.operator.profile.phone).scrollIntoViewIfNeeded(),
    ),
  },
  ...addAccessStates(definePage('profile')),
  { ...definePage('profile'), state: 'end', interact: scrollToEnd },
  {
    ...definePage('profile'),
    state: 'pin',
    interact: tapButton((texts) => texts.operator.pin.title),
  },

  ...addAccessStates(photos),
  { ...photos, state: 'actions', interact: tapButton(() => /^Foto 2/) },
  {
    ...photos,
    state: 'upload-failed',
    prepare: ({ page }) => page.route('**/photos/gallery?*', (route) => route.abort()),
    interact: uploadPhoto,
  },
  { ...definePage('photos', DRAFT_VENUE), state: 'empty' },

  ...addAccessStates(hours),
  {
    ...hours,
    state: 'empty',
    prepare: ({ server }) =>
      server.database
        .updateTable('venues')
        .set({ schedule: JSON.stringify({ weekly: [], holiday: null, exceptions: [] }) })
        .execute(),
  },
  {
    ...hours,
    state: 'save-failed',
    prepare: ({ page }) => page.route('**/schedule', (route) => route.abort()),
    interact: tapSave,
  },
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
      tapSave,
    ),
  },

  ...addAccessStates(definePage('booking-types')),
  ...addAccessStates(definePage('instant-confirmation', 'Kurpfälzer Stuben')),
  { ...definePage('instant-confirmation'), state: 'off' },
  ...listAccessStates(blockedDates),
  { ...blockedDates, interact: tapButton(() => / 23\.? Jan/) },
  { ...blockedDates, state: 'empty' },
];
