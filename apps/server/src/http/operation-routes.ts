import { StandardBracketNotationSerializer } from '@orpc/openapi-client/standard';
import { type AnyProcedure, call, isProcedure, traverseContractProcedures } from '@orpc/server';
import { API_PREFIX } from '@restaurant-finder/domain';
import type { Type } from 'arktype';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { ApiError } from '../api/api-error';
import { handlers } from '../api/handlers';
import type { RequestContext } from '../api/implementers';
import { SerializedOutput } from '../api/serialized-output';
import { getBearerToken } from '../auth/sessions';
import type { Dependencies } from '../dependencies';
import { assertStorable } from './assert-storable';
import { getClientAddress } from './client-address';

const bracketNotation = new StandardBracketNotationSerializer({
  maxBracketNotationArrayIndex: 100,
});

function listOptionalKeys(procedure: AnyProcedure): string[] {
  const schema = procedure['~orpc'].inputSchema as Type<{ optional?: unknown }> | undefined;
  return schema?.in.props.filter(({ kind }) => kind === 'optional').map(({ key }) => key) ?? [];
}

/** An optional parameter without a value, as in `?area=&cursor=`, counts as absent. */
function readQuery(request: FastifyRequest, optionalKeys: string[]): unknown {
  return bracketNotation.deserialize(
    Object.entries(request.query as object).filter(
      ([key, value]) => value !== '' || !optionalKeys.includes(key),
    ),
  );
}

/** Merges the path parameters into the query of a GET request, or the body of any other. */
function readInput(request: FastifyRequest, optionalKeys: string[]): object {
  const data = request.method === 'GET' ? readQuery(request, optionalKeys) : (request.body ?? {});
  if (typeof data !== 'object' || Array.isArray(data)) {
    throw new ApiError('BAD_REQUEST', 'Input must be a JSON object');
  }
  assertStorable(data);
  assertStorable(request.params);
  return { ...data, ...(request.params as object) };
}

function registerOperation(
  app: FastifyInstance,
  dependencies: Dependencies,
  procedure: AnyProcedure,
): void {
  const { method = 'POST', path = '', successStatus = 200 } = procedure['~orpc'].route;
  const optionalKeys = method === 'GET' ? listOptionalKeys(procedure) : [];
  app.route({
    method,
    url: API_PREFIX + path.replace(/\{(\w+)\}/g, ':$1'),
    exposeHeadRoute: false,
    async handler(request, reply) {
      const context: RequestContext = {
        dependencies,
        sessionToken: getBearerToken(request),
        clientAddress: getClientAddress(request),
      };
      const output: unknown = await call(procedure, readInput(request, optionalKeys), { context });
      reply.status(successStatus).header('cache-control', 'no-store');
      if (output instanceof SerializedOutput)
        return reply.type('application/json').send(output.json);
      return reply.send(output);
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
