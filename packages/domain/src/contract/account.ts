import { oc } from '@orpc/contract';
import { type } from 'arktype';

import { FeedbackInput, ProfileUpdate, User } from '../schemas/user';

export const accountContract = {
  get: oc.route({ method: 'GET', path: '/account' }).output(User),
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
