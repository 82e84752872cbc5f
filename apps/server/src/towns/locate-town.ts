import type { Coordinates } from '@restaurant-finder/domain';
import Flatbush from 'flatbush';

import { expandUmlauts, splitWords } from '../text/words';
import { allTowns, listTownsWithPostcode, type TownRecord } from './towns';

/** 15 to 20 km: a position farther from the bounding box of a town does not belong to it. */
const MAX_DISTANCE_DEGREES = 0.2;

/** These quarters kept the name of Mainz (RP) when they became part of Wiesbaden (HE). */
const WIESBADEN_QUARTERS = /^mainz (amoeneburg|kastel|kostheim) /;

const boundingBoxIndex = new Flatbush(allTowns.length);
for (const { bbox } of allTowns) {
  const [south, north, west, east] = bbox;
  boundingBoxIndex.add(west, south, east, north);
}
boundingBoxIndex.finish();

function getTownsByIndex(indexes: number[]): TownRecord[] {
  return indexes.flatMap((index) => allTowns[index] ?? []);
}

/** The distance from the centre of `town`, as a multiple of the size of its bounding box. */
function getRelativeDistance(town: TownRecord, { lat, lng }: Coordinates): number {
  const [south, north, west, east] = town.bbox;
  return Math.hypot((lat - town.lat) / (north - south), (lng - town.lng) / (east - west));
}

function isNearTown({ bbox }: TownRecord, { lat, lng }: Coordinates): boolean {
  const margin = MAX_DISTANCE_DEGREES;
  const [south, north, west, east] = bbox;
  return (
    lat >= south - margin && lat <= north + margin && lng >= west - margin && lng <= east + margin
  );
}

/** Each word is followed by a space, so that a prefix consists of whole words. */
function normalizeName(name: string): string {
  return `${splitWords(name).map(expandUmlauts).join(' ')} `.replace(
    WIESBADEN_QUARTERS,
    'wiesbaden ',
  );
}

/** Accepts "Ludwigshafen" for Ludwigshafen am Rhein, and "Ulm-Söflingen" for Ulm. */
function matchesName(town: TownRecord, name: string): boolean {
  const townName = normalizeName(town.name);
  const givenName = normalizeName(name);
  return townName.startsWith(givenName) || givenName.startsWith(townName);
}

function listCandidates(position: Coordinates, postcode: string): TownRecord[] {
  const { lat, lng } = position;
  const postcodeTowns = listTownsWithPostcode(postcode).filter((town) =>
    isNearTown(town, position),
  );
  if (postcodeTowns.length > 0) return postcodeTowns;
  const enclosingTowns = getTownsByIndex(boundingBoxIndex.search(lng, lat, lng, lat));
  if (enclosingTowns.length > 0) return enclosingTowns;
  return getTownsByIndex(boundingBoxIndex.neighbors(lng, lat, 1, MAX_DISTANCE_DEGREES));
}

/**
 * Returns the town in which `position` most probably lies, or undefined if no town is within about
 * 20 km. Bounding boxes overlap at state borders, where the postcode decides, and then the name.
 */
export function locateTown(
  position: Coordinates,
  { postcode = '', town: name }: { postcode?: string; town?: string } = {},
): TownRecord | undefined {
  const candidates = listCandidates(position, postcode).sort(
    (first, second) => getRelativeDistance(first, position) - getRelativeDistance(second, position),
  );
  return candidates.find((town) => name && matchesName(town, name)) ?? candidates[0];
}
