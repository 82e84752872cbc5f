import type { Coordinates, FederalState } from '@restaurant-finder/domain';

import { locateTown } from './locate-town';
import { searchTowns } from './search-towns';
import { listTownsWithPostcode, type TownRecord } from './towns';

export interface GeocodingRequest {
  postcode: string;
  town: string;
  /** The position that the operator chose on the map. It overrides the centre of the town. */
  pin?: Coordinates;
}

export interface GeocodingResult extends Coordinates {
  town: string;
  state: FederalState;
}

export interface Geocoder {
  /** Resolves to null if the pin lies outside Germany, or if the address is unknown without one. */
  geocode(request: GeocodingRequest): Promise<GeocodingResult | null>;
}

function findTownByAddress({ postcode, town }: GeocodingRequest): TownRecord | undefined {
  return (
    searchTowns(`${postcode} ${town}`)[0] ??
    listTownsWithPostcode(postcode)[0] ??
    searchTowns(town)[0]
  );
}

export const townFileGeocoder: Geocoder = {
  geocode(request) {
    const town = request.pin ? locateTown(request.pin, request) : findTownByAddress(request);
    if (!town) return Promise.resolve(null);
    const { lat, lng } = request.pin ?? town;
    return Promise.resolve({ lat, lng, town: town.name, state: town.stateCode });
  },
};
