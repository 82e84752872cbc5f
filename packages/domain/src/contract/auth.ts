import { oc } from '@orpc/contract';
import { type } from 'arktype';

import { Locale } from '../schemas/catalog';
import { EmailAddress, User } from '../schemas/user';

export const authContract = {
  requestCode: oc
    .route({ method: 'POST', path: '/auth/codes', summary: 'Mail a sign-in code' })
    .input(type({ email: EmailAddress, 'locale?': Locale })),
  verifyCode: oc
    .route({ method: 'POST', path: '/auth/sessions', summary: 'Exchange a code for a session' })
    .input(type({ email: EmailAddress, code: 'string <= 20', 'locale?': Locale }))
    .output(type({ token: 'string', user: User })),
  signOut: oc.route({
    method: 'DELETE',
    path: '/auth/sessions/current',
    summary: 'End the session and remove its push token',
  }),
};
