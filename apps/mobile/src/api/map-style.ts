import { useQuery } from '@tanstack/react-query';
import { type } from 'arktype';

import { useAdapters } from '@/adapters/context';
import type { MapStyle } from '@/adapters/map-view';

/** MapLibre validates the rest. This rejects an error body or a captive portal's response. */
const StyleOutline = type({ version: '8', sources: 'object', layers: 'object[]' });

/** Returns undefined while the style is loading, and when it is unavailable. */
export function useRemoteMapStyle(url: string): MapStyle | undefined {
  const { fetch } = useAdapters();
  return useQuery({
    queryKey: ['mapStyle', url],
    staleTime: Infinity,
    meta: { isPublic: true, isSilent: true, isTransient: true },
    async queryFn({ signal }) {
      const response = await fetch(url, { signal });
      return StyleOutline.assert(await response.json()) as MapStyle;
    },
  }).data;
}
