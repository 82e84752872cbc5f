import type { Area, Coordinates, TownWithVenueCount } from '@restaurant-finder/domain';

import type { Dependencies } from '../dependencies';
import { addVenueCounts, findNearestVenue } from '../listings/listing-queries';
import { locateTown } from './locate-town';
import { toTown } from './towns';

export async function findNearestTownWithVenues(
  dependencies: Dependencies,
  { lat, lng, area }: Coordinates & { area?: Area },
): Promise<TownWithVenueCount | null> {
  const venue = await findNearestVenue(dependencies, { lat, lng }, area);
  const town = venue && locateTown(venue, { town: venue.town });
  if (!town) return null;
  const [townWithCount] = await addVenueCounts(dependencies, [toTown(town)]);
  return townWithCount ?? null;
}
