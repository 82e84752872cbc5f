import type { Route } from '@restaurant-finder/domain';

import type { Router } from '../../apps/server/src/routing/router';
import { straightLineRouter } from '../../apps/server/src/routing/straight-line-router';

export interface FakeRouter extends Router {
  /** Returned for every request. Without it, the route is the straight line. */
  fixedRoute?: Route;
  /** While true, `planRoute` rejects. */
  isFailing: boolean;
}

export function createFakeRouter(): FakeRouter {
  const router: FakeRouter = {
    isFailing: false,
    async planRoute(waypoints, mode) {
      if (router.isFailing) throw new Error('isFailing is true');
      return router.fixedRoute ?? straightLineRouter.planRoute(waypoints, mode);
    },
  };
  return router;
}
