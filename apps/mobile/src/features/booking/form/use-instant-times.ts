import type { VenueDetail } from '@restaurant-finder/domain';

import { useTableSlots } from '@/api/bookings';

import type { BookingValues } from './booking-values';

/** The times at which a table for the form's date and party would be confirmed at once. */
export function useInstantTimes(
  venue: VenueDetail,
  { type, date, partySize }: BookingValues,
): string[] {
  const isApplicable = venue.hasInstantConfirmation && type === 'table' && date !== null;
  const slots =
    useTableSlots(isApplicable ? { venueId: venue.id, date, partySize } : null).data?.items ?? [];
  return slots.filter((slot) => slot.isInstant).map((slot) => slot.time);
}
