import type { Coordinates, TownWithVenueCount } from '@restaurant-finder/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { resolveSearchOrigin, type SearchOrigin } from './search-origin';
import { useServices } from './services';
import type { LocationState } from './stores';
import { useSetting } from './use-settings';

export function useLocationState(): LocationState {
  return useStore(useServices().stores.location);
}

/** The guest's position, or null if it is not known. */
export function usePosition(): Coordinates | null {
  const [lastPosition] = useSetting('lastPosition');
  return useLocationState().status === 'unavailable' ? null : lastPosition;
}

export function useActiveTown(): TownWithVenueCount | null {
  return useStore(
    useServices().stores.towns,
    ({ items, activeTownId }) => items.find((town) => town.id === activeTownId) ?? null,
  );
}

export function useSearchOrigin(): SearchOrigin | null {
  const locationStatus = useLocationState().status;
  const [lastPosition] = useSetting('lastPosition');
  const [prefersTown] = useSetting('prefersTown');
  const activeTown = useActiveTown();
  return useMemo(
    () => resolveSearchOrigin({ locationStatus, lastPosition, activeTown, prefersTown }),
    [locationStatus, lastPosition, activeTown, prefersTown],
  );
}
