import {
  getRouteMeters,
  projectOntoSegments,
  splitIntoSegments,
  toVector,
  type Coordinates,
  type Route,
} from '@restaurant-finder/domain';
import { useMemo } from 'react';

/** The share of `route`, from 0 to 1, that lies ahead of `position`. Without a position it is 1. */
export function useRemainingShare(route: Route, position: Coordinates | undefined): number {
  const segments = useMemo(() => splitIntoSegments(route.coordinates, Infinity), [route]);
  const progress = position && projectOntoSegments(toVector(position), segments);
  return progress ? 1 - progress.alongMeters / Math.max(getRouteMeters(segments), 1) : 1;
}
