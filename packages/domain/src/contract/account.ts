import { oc } from '@orpc/contract';
import { type } from 'arktype';

import { Booking } from '../schemas/booking';
import { pageOf } from '../schemas/primitives';
import { PreferredTowns } from '../schemas/town';
import { FeedbackInput, ProfileUpdate, User } from '../schemas/user';
import { VenueSummary } from '../schemas/venue';

/** `pushToken` is the one that the calling session has registered. */
export const AccountOverview = type({
  user: User,
  pushToken: 'string | null',
  unreadCount: 'number',
  openRequestCount: 'number',
  favourites: VenueSummary.array(),
  preferredTowns: PreferredTowns,
  upcomingBookings: pageOf(Booking),
});
export type AccountOverview = typeof AccountOverview.infer;

export const accountContract = {
  get: oc.route({ method: 'GET', path: '/account' }).output(User),
  getOverview: oc
    .route({
      method: 'GET',
      path: '/account/overview',
      summary: 'Get what the app keeps of the account on the device',
    })
    .output(AccountOverview),
  update: oc.route({ method: 'PATCH', path: '/account' }).input(ProfileUpdate).output(User),
  export: oc
    .route({ method: 'GET', path: '/account/export', summary: 'Export all data of the user' })
    .output(type({ exportedAt: 'string', profile: User, '[string]': 'unknown' })),
  delete: oc.route({ method: 'DELETE', path: '/account' }),
};

export const feedbackContract = {
  create: oc.route({ method: 'POST', path: '/feedback' }).input(FeedbackInput),
};

export const LegalLinks = type({ imprintUrl: 'string | null', privacyUrl: 'string | null' });
export type LegalLinks = typeof LegalLinks.infer;

export const legalContract = {
  getLinks: oc.route({ method: 'GET', path: '/legal-links' }).output(LegalLinks),
};
