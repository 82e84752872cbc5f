import {
  addDays,
  addMinutes,
  getBerlinDate,
  getBookingPeriod,
  getDayHours,
  MINUTES_PER_DAY,
  type BookingChange,
  type BookingStatus,
} from '@restaurant-finder/domain';

import type { Database } from '../../apps/server/src/database/connection';
import type { NewRow } from '../../apps/server/src/database/tables';
import { DEMO_BOOKINGS, type DemoBooking } from './bookings';
import { getDemoId } from './demo-id';
import type { DemoVenue } from './venues';

const ACTORS_BY_STATUS: Record<BookingStatus, BookingChange['actor']> = {
  pending: 'guest',
  confirmed: 'operator',
  declined: 'operator',
  cancelled: 'guest',
  expired: 'system',
};

function chooseDate({ type, dayOffset }: DemoBooking, { row }: DemoVenue, now: Date): string {
  const date = addDays(getBerlinDate(now), dayOffset);
  const { intervals } = getDayHours({ ...row.schedule, state: row.state }, date);
  return type === 'table' && intervals.length === 0 ? addDays(date, 1) : date;
}

function createBookingRow(booking: DemoBooking, venue: DemoVenue, now: Date): NewRow<'bookings'> {
  const { guest, venueName: _venueName, dayOffset, nightCount, ...values } = booking;
  const { id, name, areas, street, postcode, town, phone, lat, lng } = venue.row;
  const date = chooseDate(booking, venue, now);
  const endDate = nightCount ? addDays(date, nightCount) : null;
  const createdAt = addMinutes(now, dayOffset > 0 ? -95 : (dayOffset - 3) * MINUTES_PER_DAY);
  const period = getBookingPeriod({ ...booking, date, endDate }, createdAt);
  const decidedAt = booking.status === 'expired' ? period.startsAt : addMinutes(createdAt, 40);
  const history = [...new Set(['pending', booking.status] as const)].map((status) => ({
    status,
    actor: ACTORS_BY_STATUS[status],
    changedAt: status === 'pending' ? createdAt : decidedAt,
  }));
  return {
    reason: null,
    ...values,
    ...period,
    venueId: id,
    userId: guest.id,
    venueSnapshot: JSON.stringify({ name, areas, street, postcode, town, phone, lat, lng }),
    date,
    endDate,
    contactName: guest.displayName,
    contactPhone: guest.phone,
    history: JSON.stringify(history),
    createdAt,
  };
}

/** Creates each demo booking, and resets it once its start has passed. */
export async function renewBookings(
  transaction: Database,
  venues: DemoVenue[],
  userIds: string[],
  now: Date,
): Promise<void> {
  for (const [key, booking] of Object.entries<DemoBooking>(DEMO_BOOKINGS)) {
    const venue = venues.find(({ row }) => row.name === booking.venueName);
    if (!venue || !userIds.includes(booking.guest.id)) continue;
    const row = createBookingRow(booking, venue, now);
    await transaction
      .insertInto('bookings')
      .values({ ...row, id: getDemoId('booking', key) })
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet(row).where('bookings.startsAt', '<=', now),
      )
      .execute();
  }
}
