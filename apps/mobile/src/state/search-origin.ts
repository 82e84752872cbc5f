import {
  type Coordinates,
  DEFAULT_RADIUS_KM,
  isInBoundingBox,
  type SearchRegion,
  type Town,
} from '@restaurant-finder/domain';

import type { LocationState } from './stores';

/** The point from which lists count distances. */
export interface SearchOrigin {
  coordinates: Coordinates;
  /** Null for "Near me". */
  town: Town | null;
  isTownCenter: boolean;
}

interface OriginInputs {
  locationStatus: LocationState['status'];
  lastPosition: Coordinates | null;
  activeTown: Town | null;
  prefersTown: boolean;
}

/** Returns null while there is neither a position nor a town. */
export function resolveSearchOrigin({
  locationStatus,
  lastPosition,
  activeTown,
  prefersTown,
}: OriginInputs): SearchOrigin | null {
  const isUnavailable = locationStatus === 'unavailable';
  if (activeTown && (prefersTown || isUnavailable)) {
    if (lastPosition && !isUnavailable && isInBoundingBox(lastPosition, activeTown.bbox)) {
      return { coordinates: lastPosition, town: activeTown, isTownCenter: false };
    }
    const { lat, lng } = activeTown;
    return { coordinates: { lat, lng }, town: activeTown, isTownCenter: true };
  }
  return lastPosition && { coordinates: lastPosition, town: null, isTownCenter: false };
}

/** Without `radiusKm`, the region is the whole selected town or the default radius. */
export function getSearchRegion(
  { coordinates, town }: SearchOrigin,
  radiusKm?: number,
): SearchRegion {
  if (town && radiusKm === undefined) return { ...coordinates, bbox: town.bbox };
  return { ...coordinates, radiusKm: radiusKm ?? DEFAULT_RADIUS_KM };
}
