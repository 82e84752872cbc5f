import { createContext, type ReactElement, type ReactNode, use } from 'react';

import type { Adapters } from './adapters';

const AdaptersContext = createContext<Adapters | null>(null);

interface AdaptersProviderProps {
  adapters: Adapters;
  children: ReactNode;
}

export function AdaptersProvider({ adapters, children }: AdaptersProviderProps): ReactElement {
  return <AdaptersContext value={adapters}>{children}</AdaptersContext>;
}

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error('useAdapters was called outside an AdaptersProvider');
  return adapters;
}
