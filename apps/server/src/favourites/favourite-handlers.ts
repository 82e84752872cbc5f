import { signedInApi } from '../api/implementers';
import { toSinglePage } from '../api/paging';
import {
  addFavourite,
  listFavourites,
  mergeFavourites,
  removeFavourite,
} from './favourite-operations';

const { favourites } = signedInApi;

export const favouriteHandlers = {
  list: favourites.list.handler(async ({ context }) =>
    toSinglePage(await listFavourites(context.dependencies, context.user)),
  ),
  add: favourites.add.handler(({ context, input }) =>
    addFavourite(context.dependencies, context.user, input.venueId),
  ),
  remove: favourites.remove.handler(({ context, input }) =>
    removeFavourite(context.dependencies, context.user, input.venueId),
  ),
  merge: favourites.merge.handler(async ({ context, input }) =>
    toSinglePage(await mergeFavourites(context.dependencies, context.user, input.venueIds)),
  ),
};
