import { createORPCClient } from '@orpc/client';
import { OpenAPILink } from '@orpc/openapi-client/fetch';
import { API_PREFIX, type ApiClient, contract } from '@restaurant-finder/domain';

export function createApiClient(origin: string, token?: string): ApiClient {
  return createORPCClient(
    new OpenAPILink(contract, {
      url: origin + API_PREFIX,
      headers: token ? { authorization: `Bearer ${token}` } : {},
    }),
  );
}
