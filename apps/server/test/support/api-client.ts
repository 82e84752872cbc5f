import { createORPCClient } from '@orpc/client';
import { ResponseValidationPlugin } from '@orpc/contract/plugins';
import { OpenAPILink } from '@orpc/openapi-client/fetch';
import { API_PREFIX, type ApiClient, contract } from '@restaurant-finder/domain';

/** The client validates each response against the contract. */
export function createApiClient(origin: string, token?: string): ApiClient {
  return createORPCClient(
    new OpenAPILink(contract, {
      url: origin + API_PREFIX,
      plugins: [new ResponseValidationPlugin(contract)],
      headers: token ? { authorization: `Bearer ${token}` } : {},
    }),
  );
}
