import { signedInApi } from '../api/implementers';
import { toSinglePage } from '../api/paging';
import {
  createRecurringSpecial,
  deleteRecurringSpecial,
  listRecurringSpecials,
  updateRecurringSpecial,
} from './recurring-special-operations';

const { recurringSpecials } = signedInApi;

export const recurringSpecialHandlers = {
  list: recurringSpecials.list.handler(async ({ context, input }) =>
    toSinglePage(await listRecurringSpecials(context.dependencies, context.user, input.venueId)),
  ),
  create: recurringSpecials.create.handler(({ context, input }) =>
    createRecurringSpecial(context.dependencies, context.user, input),
  ),
  update: recurringSpecials.update.handler(({ context, input }) =>
    updateRecurringSpecial(context.dependencies, context.user, input),
  ),
  delete: recurringSpecials.delete.handler(({ context, input }) =>
    deleteRecurringSpecial(context.dependencies, context.user, input.id),
  ),
};
