import { publicApi } from '../api/implementers';
import { listUpcomingEvents } from './list-events';
import { listActiveSpecials, listLaterSpecials } from './list-specials';

export const whatsOnHandlers = {
  specials: {
    listActive: publicApi.specials.listActive.handler(({ context, input }) =>
      listActiveSpecials(context.dependencies, input),
    ),
    listLaterToday: publicApi.specials.listLaterToday.handler(({ context, input }) =>
      listLaterSpecials(context.dependencies, input),
    ),
  },
  events: {
    listUpcoming: publicApi.events.listUpcoming.handler(({ context, input }) =>
      listUpcomingEvents(context.dependencies, input),
    ),
  },
};
