import { DEMO_ACCOUNTS } from '../../dev/demo-data/accounts';
import { getDemoVenueId } from '../../dev/demo-data/demo-id';
import {
  addAccessStates,
  definePage,
  DRAFT_VENUE,
  hideVenue,
  scrollToEnd,
  tapButton,
} from '../screenshots/operator-steps';
import type { Scenario } from '../screenshots/scenario';

const venues: Scenario = { screen: 'operator-venues', path: '/operator', account: 'operator' };
const application: Scenario = {
  screen: 'operator-application',
  path: '/operator/apply',
  account: 'guest',
};
const claim: Scenario = {
  screen: 'operator-claim',
  path: `/operator/claim/${getDemoVenueId('Currybude 69')}`,
  account: 'guest',
};

export const scenarios: Scenario[] = [
  ...addAccessStates(venues),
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
  { ...application, state: 'offline' },
  { ...application, state: 'signed-out', account: undefined },
  {
    ...application,
    state: 'invalid',
    interact: tapButton((texts) => texts.operator.application.submit),
  },
  ...addAccessStates(claim),

  ...addAccessStates(definePage('')),
  { ...definePage(''), state: 'forbidden', account: 'secondOperator' },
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
];
