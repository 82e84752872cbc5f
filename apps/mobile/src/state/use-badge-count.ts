import { useStore } from 'zustand';

import { useServices } from './services';
import type { BadgeCounts } from './stores';

export function useBadgeCount(name: keyof BadgeCounts): number {
  return useStore(useServices().stores.badges, (counts) => counts[name]);
}
