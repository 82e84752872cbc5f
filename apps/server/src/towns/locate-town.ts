import type { Coordinates } from '@restaurant-finder/domain';
import Flatbush from 'flatbush';

import { allTowns, listTownsWithPostcode, type TownRecord } from './towns';

/** 15 to 20 km: a position farther from the bounding box of a town does not belong to it. */
const MAX_DISTANCE_DEGREES = 0.2;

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

/**
 * Returns the town in which `position` most probably lies, or undefined if no town is within about
 * 20 km. Bounding boxes overlap at state borders, where `postcode` decides.
 */
export function locateTown(position: Coordinates, postcode = ''): TownRecord | undefined {
  const { lat, lng } = position;
  let candidates = listTownsWithPostcode(postcode).filter((town) => isNearTown(town, position));
  if (candidates.length === 0) {
    candidates = getTownsByIndex(boundingBoxIndex.search(lng, lat, lng, lat));
  }
  if (candidates.length === 0) {
    candidates = getTownsByIndex(boundingBoxIndex.neighbors(lng, lat, 1, MAX_DISTANCE_DEGREES));
  }
  return candidates.sort(
    (first, second) => getRelativeDistance(first, position) - getRelativeDistance(second, position),
  )[0];
}
