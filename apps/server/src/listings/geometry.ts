import {
  type Coordinates,
  DEFAULT_RADIUS_KM,
  getDistanceMeters,
  type SearchRegion,
  toVector,
} from '@restaurant-finder/domain';
import { earthRadius } from 'geolib';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

/** From the radius that geolib uses, so that the app and the server compute equal distances. */
const EARTH_DIAMETER_METERS = 2 * earthRadius;

/** Returns the `cube` literal of the Earth-centred Cartesian point of `coordinates`. */
export function toCubePoint(coordinates: Coordinates): string {
  const { x, y, z } = toVector(coordinates);
  return `(${x},${y},${z})`;
}

/** Converts a straight-line distance through the Earth to whole metres on its surface. */
export function toDistanceMeters(chordMeters: number): number {
  return Math.round(
    EARTH_DIAMETER_METERS * Math.asin(Math.min(1, chordMeters / EARTH_DIAMETER_METERS)),
  );
}

function toChordMeters(distanceMeters: number): number {
  return EARTH_DIAMETER_METERS * Math.sin(distanceMeters / EARTH_DIAMETER_METERS);
}

/** The chord from `origin` to a row of `venue_listings`. Ordering by it uses the index. */
export function buildChordDistance(origin: Coordinates): RawBuilder<number> {
  return sql`(venue_listings.location <-> ${toCubePoint(origin)}::cube)`;
}

/** The index condition is the enclosing cube, which also ends a nearest-first scan. */
function buildEnclosingCubeFilter(centre: Coordinates, chordMeters: number): RawBuilder<SqlBool> {
  return sql`venue_listings.location <@ cube_enlarge(${toCubePoint(centre)}::cube, ${chordMeters}, 3)`;
}

/** Selects the rows of `venue_listings` in `bbox`, or else within `radiusKm` of the origin. */
export function buildRegionFilter(region: SearchRegion): RawBuilder<SqlBool> {
  if (region.bbox) {
    const [south, north, west, east] = region.bbox;
    const centre = { lat: (south + north) / 2, lng: (west + east) / 2 };
    const cornerMeters = Math.max(
      getDistanceMeters(centre, { lat: south, lng: west }),
      getDistanceMeters(centre, { lat: north, lng: west }),
    );
    // `coalesce` hides the comparisons from the planner, which would otherwise expect one venue in
    // a city and sort all of them instead of scanning nearest first.
    return sql`${buildEnclosingCubeFilter(centre, cornerMeters + 1)} and coalesce(
      venue_listings.lat between ${south} and ${north}
        and venue_listings.lng between ${west} and ${east},
      false
    )`;
  }
  // Half a metre includes the venues whose rounded distance equals the radius.
  const chordMeters = toChordMeters((region.radiusKm ?? DEFAULT_RADIUS_KM) * 1000 + 0.5);
  return sql`${buildEnclosingCubeFilter(region, chordMeters)}
    and ${buildChordDistance(region)} < ${chordMeters}`;
}
