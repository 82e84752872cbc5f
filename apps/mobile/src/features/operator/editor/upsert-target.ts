import type { ManagedVenue, UpsertTarget } from '@restaurant-finder/domain';

/** Selects `entry` for an update, or a creation if it is undefined. */
export function getUpsertTarget(
  venue: ManagedVenue,
  entry: { id: string } | undefined,
): UpsertTarget & { venueId: string } {
  return { venueId: venue.id, ...(entry && { id: entry.id, version: venue.version }) };
}
