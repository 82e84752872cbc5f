import {
  addDays,
  addMinutes,
  type BookingChange,
  type BookingStatus,
  getBerlinDate,
  getDayHours,
  MINUTES_PER_DAY,
} from '@restaurant-finder/domain';

import { buildBooking, toRequestValues } from '../../apps/server/src/bookings/build-booking';
import type { Database } from '../../apps/server/src/database/connection';
import type { NewRow } from '../../apps/server/src/database/tables';
import { DEMO_BOOKINGS, type DemoBooking } from './bookings';
import { getDemoId } from './demo-id';
import type { UserIds } from './seed-accounts';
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
  const { guest, status, dayOffset, nightCount, reason = null } = booking;
  const date = chooseDate(booking, venue, now);
  const values = toRequestValues({
    ...booking,
    date,
    endDate: addDays(date, nightCount ?? 0),
    contactName: guest.displayName,
    contactPhone: guest.phone,
  });
  const createdAt = addMinutes(now, dayOffset > 0 ? -95 : (dayOffset - 3) * MINUTES_PER_DAY);
  const row = buildBooking(venue.row, values, createdAt);

  const history = [{ status: 'pending', actor: 'guest', changedAt: createdAt }];
  if (status !== 'pending') {
    const changedAt = status === 'expired' ? row.startsAt : addMinutes(createdAt, 40);
    history.push({ status, actor: ACTORS_BY_STATUS[status], changedAt });
  }
  return {
    ...row,
    status,
    reason,
    history: JSON.stringify(history),
    remindAt: null,
  };
}

/** Creates each demo booking, and resets it once its start has passed. */
export async function renewBookings(
  transaction: Database,
  venues: DemoVenue[],
  userIds: UserIds,
  now: Date,
): Promise<void> {
  for (const [key, booking] of Object.entries<DemoBooking>(DEMO_BOOKINGS)) {
    const venue = venues.find(({ row }) => row.name === booking.venueName);
    const userId = userIds.get(booking.guest.id);
    if (!venue || !userId) continue;
    const row = { ...createBookingRow(booking, venue, now), userId };
    await transaction
      .insertInto('bookings')
      .values({ ...row, id: getDemoId('booking', key) })
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet(row).where('bookings.startsAt', '<=', now),
      )
      .execute();
  }
}
