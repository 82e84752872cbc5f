import { implement } from '@orpc/server';
import { contract } from '@restaurant-finder/domain';

import { requireSession } from '../auth/sessions';
import type { Dependencies } from '../dependencies';

export interface RequestContext {
  dependencies: Dependencies;
  sessionToken: string | undefined;
  clientAddress: string;
}

export const publicApi = implement(contract).$context<RequestContext>();

/** Adds `user` and `sessionId` to the context, or fails with `UNAUTHORIZED`. */
export const signedInApi = publicApi.use(async ({ context, next }) =>
  next({ context: await requireSession(context.dependencies, context.sessionToken) }),
);
