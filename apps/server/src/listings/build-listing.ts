import { addMinutes, MINUTES_PER_DAY, type OpeningHours } from '@restaurant-finder/domain';

import type { Row } from '../database/tables';
import { getVenueHours } from '../venues/venue-hours';
import { toCubePoint } from './geometry';
import type { ListingSource } from './listing-sources';
import { deriveOpenMinutes, hasIrregularHours } from './open-minutes';

const MAX_SUMMARY_SPECIALS = 3;
const IRREGULAR_HOURS_REFRESH_DAYS = 90;

function getRefreshDueAt(source: ListingSource, hours: OpeningHours, now: Date): Date | null {
  const dueTimes = source.specials.map((special) => new Date(special.endsAt));
  if (source.hasRecurringSpecials) dueTimes.push(addMinutes(now, MINUTES_PER_DAY));
  if (hasIrregularHours(hours))
    dueTimes.push(addMinutes(now, IRREGULAR_HOURS_REFRESH_DAYS * MINUTES_PER_DAY));
  return dueTimes.sort((first, second) => first.getTime() - second.getTime())[0] ?? null;
}

export function buildListing(
  source: ListingSource,
  entries: Row<'searchEntries'>[],
  now: Date,
): Row<'venueListings'> {
  const { id, name, town, areas, properties, lat, lng } = source;
  const hours = getVenueHours(source, now);
  const coverPhoto = source.photos[0] ?? null;
  const specials = source.specials
    .slice(0, MAX_SUMMARY_SPECIALS)
    .map(({ title, priceCents, startsAt, endsAt }) => ({ title, priceCents, startsAt, endsAt }));
  return {
    id,
    lat,
    lng,
    location: toCubePoint(source),
    areas,
    properties,
    ...deriveOpenMinutes(hours, now),
    refreshDueAt: getRefreshDueAt(source, hours, now),
    searchText: [...new Set(entries.flatMap((entry) => entry.searchText.split(' ')))].join(' '),
    summary: { id, name, town, areas, properties, lat, lng, coverPhoto, hours, specials },
  };
}
