import { implement } from '@orpc/server';
import { contract } from '@restaurant-finder/domain';

import { requireSession } from '../auth/sessions';
import type { Dependencies } from '../dependencies';

export interface RequestContext {
  dependencies: Dependencies;
  sessionToken: string | undefined;
  clientAddress: string;
}

// The compiler checks each output here; the app and the tests' client validate it on receipt.
export const publicApi = implement(contract)
  .$config({ initialOutputValidationIndex: NaN })
  .$context<RequestContext>();

/** Adds `user` and `sessionId` to the context, or fails with `UNAUTHORIZED`. */
export const signedInApi = publicApi.use(async ({ context, next }) =>
  next({ context: await requireSession(context.dependencies, context.sessionToken) }),
);
