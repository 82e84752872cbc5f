import { signedInApi } from '../api/implementers';
import {
  addPreferredTown,
  listPreferredTowns,
  mergePreferredTowns,
  removePreferredTown,
  setActiveTown,
} from './preferred-town-operations';

const { preferredTowns } = signedInApi;

export const preferredTownHandlers = {
  list: preferredTowns.list.handler(({ context }) =>
    listPreferredTowns(context.dependencies, context.user),
  ),
  add: preferredTowns.add.handler(({ context, input }) =>
    addPreferredTown(context.dependencies, context.user, input.town),
  ),
  remove: preferredTowns.remove.handler(({ context, input }) =>
    removePreferredTown(context.dependencies, context.user, input.townId),
  ),
  setActive: preferredTowns.setActive.handler(({ context, input }) =>
    setActiveTown(context.dependencies, context.user, input.townId),
  ),
  merge: preferredTowns.merge.handler(({ context, input }) =>
    mergePreferredTowns(context.dependencies, context.user, input),
  ),
};
