import { createORPCClient } from '@orpc/client';
import { OpenAPILink } from '@orpc/openapi-client/fetch';
import { API_PREFIX, type ApiClient, contract } from '@restaurant-finder/domain';

import type { Backend, operations } from './backend/operations.mjs';
import { nodeNetwork } from './node-network';

type RemoteOperations<Operations> = {
  [Name in keyof Operations]: Operations[Name] extends (
    backend: Backend,
    ...args: infer Args
  ) => infer Result
    ? (...args: Args) => Promise<Awaited<Result>>
    : never;
};

/** The real server's address and time in the current test. */
export const serverState = { url: '', now: '' };

export function createApiClient(token?: string): ApiClient {
  return createORPCClient(
    new OpenAPILink(contract, {
      url: serverState.url + API_PREFIX,
      headers: token ? { authorization: `Bearer ${token}` } : {},
      fetch: (request) => nodeNetwork.fetch(request),
    }),
  );
}

function addApiClient(_key: string, value: { token?: string } | null) {
  // Not enumerable, so that the user can still be serialized.
  return value?.token
    ? Object.defineProperty(value, 'api', { value: createApiClient(value.token) })
    : value;
}

async function callOperation(name: string, args: unknown[]) {
  const response = await nodeNetwork.fetch(process.env.TEST_BACKEND_URL!, {
    method: 'POST',
    body: JSON.stringify({ workerId: process.env.JEST_WORKER_ID, name, args }),
  });
  const body = await response.text();
  if (!response.ok) throw new Error(`server.${name} failed: ${body}`);
  return JSON.parse(body, addApiClient).result;
}

/** Runs the factories and controls of backend/operations.mts. Dates in results are ISO strings. */
export const server = new Proxy({} as RemoteOperations<typeof operations>, {
  get:
    (_target, name: string) =>
    (...args: unknown[]) =>
      callOperation(name, args),
});

beforeEach(async () => {
  Object.assign(serverState, await server.reset());
});
