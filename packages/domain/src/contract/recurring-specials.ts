import { oc } from '@orpc/contract';
import { type } from 'arktype';

import { Id, IdInput, pageOf } from '../schemas/primitives';
import {
  RecurringSpecial,
  RecurringSpecialCreation,
  RecurringSpecialUpdate,
} from '../schemas/recurring-special';

export const recurringSpecialsContract = {
  list: oc
    .route({ method: 'GET', path: '/venues/{venueId}/recurring-specials' })
    .input(type({ venueId: Id }))
    .output(pageOf(RecurringSpecial)),
  create: oc
    .route({ method: 'POST', path: '/venues/{venueId}/recurring-specials' })
    .input(RecurringSpecialCreation)
    .output(RecurringSpecial),
  update: oc
    .route({ method: 'PUT', path: '/recurring-specials/{id}' })
    .input(RecurringSpecialUpdate)
    .output(RecurringSpecial),
  delete: oc.route({ method: 'DELETE', path: '/recurring-specials/{id}' }).input(IdInput),
};
