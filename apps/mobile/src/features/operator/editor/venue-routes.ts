import { router, useLocalSearchParams } from 'expo-router';

export type VenuePage =
  | 'profile'
  | 'photos'
  | 'hours'
  | 'booking-types'
  | 'instant-confirmation'
  | 'blocked-dates'
  | 'offers'
  | 'offer'
  | 'menu'
  | 'dish'
  | 'menu-order'
  | 'menu-import'
  | 'specials'
  | 'special'
  | 'weekly-special'
  | 'events'
  | 'event';

export function getOverviewPath(venueId: string): `/operator/venue/${string}` {
  return `/operator/venue/${venueId}`;
}

/** `entryId` selects the entry that an editor changes; without it, the editor adds one. */
export function openVenuePage(venueId: string, page: VenuePage, entryId?: string): void {
  router.navigate(`${getOverviewPath(venueId)}/${page}${entryId ? `?entryId=${entryId}` : ''}`);
}

export function useVenueParameters(): { venueId: string; entryId?: string } {
  return useLocalSearchParams<{ venueId: string; entryId?: string }>();
}
