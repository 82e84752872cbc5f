import { publicApi } from '../api/implementers';
import { listVenuesAlongRoute } from './list-along-route';
import { planRoute } from './plan-route';

export const routingHandlers = {
  routes: {
    plan: publicApi.routes.plan.handler(({ context, input }) =>
      planRoute(context.dependencies, input),
    ),
  },
};

export const corridorHandlers = {
  listAlongRoute: publicApi.venues.listAlongRoute.handler(({ context, input }) =>
    listVenuesAlongRoute(context.dependencies, input),
  ),
};
