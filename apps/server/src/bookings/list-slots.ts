import {
  addDays,
  getBerlinDate,
  getTableSlots,
  MAX_ADVANCE_DAYS,
  type SlotQuery,
  type TableSlot,
  toBerlinInstant,
} from '@restaurant-finder/domain';

import type { Dependencies } from '../dependencies';
import { requireBookableVenue } from './bookable-venue';
import { checkInstantConfirmation } from './instant-confirmation';

export async function listSlots(
  { database, clock }: Dependencies,
  { venueId, date, partySize }: SlotQuery,
): Promise<TableSlot[]> {
  const now = clock.now();
  const venue = await requireBookableVenue(database, venueId, now);
  const isBookable =
    venue.bookingTypes.includes('table') &&
    !venue.blockedDates.includes(date) &&
    date <= addDays(getBerlinDate(now), MAX_ADVANCE_DAYS);
  if (!isBookable) return [];

  const times = getTableSlots(venue.hours, date, now);
  const requests = times.map((time) => ({ startsAt: toBerlinInstant({ date, time }), partySize }));
  const results = await checkInstantConfirmation(database, venue, requests, now);
  return times.map((time, index) => ({ time, isInstant: results[index] === true }));
}
