import { publicApi } from '../api/implementers';
import { listVenuesInBounds } from './list-in-bounds';

export const mapHandlers = {
  listInBounds: publicApi.venues.listInBounds.handler(({ context, input }) =>
    listVenuesInBounds(context.dependencies, input),
  ),
};
