import {
  type Coordinates,
  Latitude,
  Longitude,
  MAX_DESCRIPTION_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_VENUE_AREAS,
  normalizePhone,
  normalizeWebsite,
  type OpeningHours,
  UNKNOWN_SCHEDULE,
  type VenueProfile,
} from '@restaurant-finder/domain';
import { type } from 'arktype';

import { locateTown } from '../towns/locate-town';
import { mapAreas, mapProperties, type Tags } from './map-tags';
import { parseOpeningHours } from './parse-opening-hours';

export type SkipReason =
  | 'not a GeoJSON feature'
  | 'no tag of a supported venue type'
  | 'no name'
  | 'no OpenStreetMap id (export with "osmium export -a type,id")'
  | 'no valid coordinates'
  | 'outside Germany';

export interface ImportedVenue extends Omit<VenueProfile, 'phone' | 'bookingTypes'> {
  osmId: string;
  phone: string | null;
  hours: OpeningHours;
  /** The feature has an `opening_hours` tag that a schedule cannot express. */
  hasUnsupportedHours: boolean;
}

const Feature = type({
  'id?': 'unknown',
  properties: 'Record<string, unknown> | null',
  geometry: type({ 'coordinates?': 'unknown[]' }).or('null'),
});
type Feature = typeof Feature.infer;

const Position = type([Longitude, Latitude, '...', 'number[]']);

/** The nesting of a MultiPolygon's coordinates above its positions. */
const MAX_GEOMETRY_DEPTH = 3;

function readTags({ properties }: Feature): Tags {
  const tags: Tags = {};
  for (const [key, value] of Object.entries(properties ?? {})) {
    if (typeof value !== 'string' && typeof value !== 'number') continue;
    tags[key] = String(value)
      .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
      .trim()
      .normalize('NFC');
  }
  return tags;
}

/** Overpass Turbo writes "node/123" as the id; osmium writes the attributes `@type` and `@id`. */
function findOsmId(feature: Feature, tags: Tags): string | undefined {
  return [feature.id, tags['@id'], `${tags['@type']}/${tags['@id']}`].find(
    (id): id is string => typeof id === 'string' && /^(?:node|way|relation)\/\d{1,19}$/.test(id),
  );
}

function listPositions(coordinates: unknown, depth = 0): (typeof Position.infer)[] {
  if (Position.allows(coordinates)) return [coordinates];
  if (!Array.isArray(coordinates) || depth === MAX_GEOMETRY_DEPTH) return [];
  return coordinates.flatMap((child) => listPositions(child, depth + 1));
}

function getMidpoint(values: number[]): number {
  const minimum = values.reduce((first, second) => Math.min(first, second));
  const maximum = values.reduce((first, second) => Math.max(first, second));
  return (minimum + maximum) / 2;
}

/** Returns the centre of the geometry's bounding box. */
function findCentre({ geometry }: Feature): Coordinates | undefined {
  const positions = listPositions(geometry?.coordinates);
  if (positions.length === 0) return undefined;
  return {
    lat: getMidpoint(positions.map(([, lat]) => lat)),
    lng: getMidpoint(positions.map(([lng]) => lng)),
  };
}

/** Returns the first value of the tag `key` or `contact:key`. */
function getContactValue(tags: Tags, key: string): string {
  return (tags[key] ?? tags[`contact:${key}`])?.split(';')[0] ?? '';
}

/** Drops half a surrogate pair at the cut, which PostgreSQL would refuse. */
function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/\p{Surrogate}$/u, '');
}

function formatStreet(tags: Tags): string {
  const street = tags['addr:street'] ?? tags['addr:place'];
  return street ? `${street} ${tags['addr:housenumber'] ?? ''}`.trim() : '';
}

export function convertFeature(feature: unknown): ImportedVenue | SkipReason {
  if (!Feature.allows(feature)) return 'not a GeoJSON feature';
  const tags = readTags(feature);
  const areas = mapAreas(tags);
  if (areas.length === 0) return 'no tag of a supported venue type';
  if (!tags.name) return 'no name';
  const osmId = findOsmId(feature, tags);
  if (!osmId) return 'no OpenStreetMap id (export with "osmium export -a type,id")';
  const centre = findCentre(feature);
  if (!centre) return 'no valid coordinates';

  const postcode = /^\d{5}$/.exec(tags['addr:postcode'] ?? '')?.[0] ?? '';
  const town = locateTown(centre, { postcode, town: tags['addr:city'] });
  if (!town || (tags['addr:country'] ?? 'DE').toUpperCase() !== 'DE') return 'outside Germany';

  const schedule = tags.opening_hours ? parseOpeningHours(tags.opening_hours) : null;
  const phone = getContactValue(tags, 'phone');
  return {
    ...centre,
    osmId,
    name: truncateText(tags.name, MAX_TITLE_LENGTH),
    description: truncateText(tags.description ?? '', MAX_DESCRIPTION_LENGTH),
    areas: areas.slice(0, MAX_VENUE_AREAS),
    properties: mapProperties(tags),
    street: truncateText(formatStreet(tags), MAX_TITLE_LENGTH),
    postcode,
    town: truncateText(tags['addr:city'] || town.name, MAX_TITLE_LENGTH),
    phone: phone ? normalizePhone(phone) : null,
    website: normalizeWebsite(getContactValue(tags, 'website')),
    hours: { ...(schedule ?? UNKNOWN_SCHEDULE), state: town.stateCode },
    hasUnsupportedHours: Boolean(tags.opening_hours) && !schedule,
  };
}
