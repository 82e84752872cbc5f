import { StandardBracketNotationSerializer } from '@orpc/openapi-client/standard';
import { type AnyProcedure, call, isProcedure, traverseContractProcedures } from '@orpc/server';
import { API_PREFIX } from '@restaurant-finder/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { ApiError } from '../api/api-error';
import { handlers } from '../api/handlers';
import type { RequestContext } from '../api/implementers';
import { getBearerToken } from '../auth/sessions';
import type { Dependencies } from '../dependencies';
import { assertStorable } from './assert-storable';

const bracketNotation = new StandardBracketNotationSerializer({
  maxBracketNotationArrayIndex: 100,
});

/** Merges the path parameters into the query of a GET request, or the body of any other. */
function readInput(request: FastifyRequest): object {
  const data =
    request.method === 'GET'
      ? bracketNotation.deserialize(Object.entries(request.query as object))
      : (request.body ?? {});
  if (typeof data !== 'object' || Array.isArray(data)) {
    throw new ApiError('BAD_REQUEST', 'Input must be a JSON object');
  }
  const input = { ...data, ...(request.params as object) };
  assertStorable(input);
  return input;
}

function registerOperation(
  app: FastifyInstance,
  dependencies: Dependencies,
  procedure: AnyProcedure,
): void {
  const { method = 'POST', path = '', successStatus = 200 } = procedure['~orpc'].route;
  app.route({
    method,
    url: API_PREFIX + path.replace(/\{(\w+)\}/g, ':$1'),
    exposeHeadRoute: false,
    async handler(request, reply) {
      const context: RequestContext = {
        dependencies,
        sessionToken: getBearerToken(request),
        clientAddress: request.ip,
      };
      const output: unknown = await call(procedure, readInput(request), { context });
      return reply.status(successStatus).header('cache-control', 'no-store').send(output);
    },
  });
}

/**
 * Serves each operation as a Fastify route. oRPC's own `OpenAPIHandler` would parse and route the
 * URL a second time and deep-copy each response.
 */
export function registerOperationRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  traverseContractProcedures({ router: handlers, path: [] }, ({ contract: procedure }) => {
    if (isProcedure(procedure)) registerOperation(app, dependencies, procedure);
  });
}
