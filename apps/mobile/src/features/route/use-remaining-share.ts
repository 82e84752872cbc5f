import {
  type Coordinates,
  createRouteLine,
  getRouteMeters,
  projectOntoLine,
  type Route,
  toVector,
} from '@restaurant-finder/domain';
import { useMemo } from 'react';

/** The share of `route`, from 0 to 1, that lies ahead of `position`. Without a position it is 1. */
export function useRemainingShare(route: Route, position: Coordinates | undefined): number {
  const line = useMemo(() => createRouteLine(route.coordinates), [route]);
  const progress = position && projectOntoLine(toVector(position), line);
  return progress ? 1 - progress.alongMeters / Math.max(getRouteMeters(line), 1) : 1;
}
