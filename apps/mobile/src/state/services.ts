import type { RouterUtils } from '@orpc/tanstack-query';
import type { ApiClient } from '@restaurant-finder/domain';
import { createContext, use } from 'react';

import type { AuthClient } from '@/api/auth-client';

import type { AppConfig } from './app-config';
import type { Locator } from './locator';
import type { Stores } from './stores';

/** The objects that exist once for a running app. */
export interface Services {
  config: AppConfig;
  stores: Stores;
  /** TanStack Query options and keys for each operation; `.call(input)` calls it directly. */
  api: RouterUtils<ApiClient>;
  authClient: AuthClient;
  locator: Locator;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside AppProviders');
  return services;
}
