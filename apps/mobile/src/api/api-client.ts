import { createORPCClient } from '@orpc/client';
import { ResponseValidationPlugin } from '@orpc/contract/plugins';
import { OpenAPILink } from '@orpc/openapi-client/fetch';
import { API_PREFIX, type ApiClient, contract } from '@restaurant-finder/domain';

import type { Adapters } from '@/adapters/adapters';
import type { Stores } from '@/state/stores';

import { sendRequest } from './send-request';
import { expireSession } from './session';

/** Without `fixedToken`, each request carries the token of the current session. */
export function createApiClient(
  adapters: Adapters,
  stores: Stores,
  apiUrl: string,
  fixedToken?: string,
): ApiClient {
  const link = new OpenAPILink(contract, {
    url: apiUrl + API_PREFIX,
    plugins: [new ResponseValidationPlugin(contract)],
    async fetch(request, _init, { signal }) {
      const token = fixedToken ?? stores.session.getState().session?.token;
      if (token) request.headers.set('authorization', `Bearer ${token}`);
      const response = await sendRequest(adapters, stores, request, signal);
      if (token && response.status === 401) expireSession(stores, token);
      return response;
    },
  });
  return createORPCClient(link);
}
