import type { Booking, BookingRole, User } from '@restaurant-finder/domain';

import { ApiError } from '../api/api-error';
import type { Dependencies } from '../dependencies';
import { type BookingRow, selectBookings, toBooking } from './booking-rows';

/** An operator who books their own venue views that booking as its guest. */
export function requireViewer(
  booking: BookingRow | undefined,
  user: User,
): { booking: BookingRow; viewerRole: BookingRole } {
  if (booking?.userId === user.id) return { booking, viewerRole: 'guest' };
  if (booking?.operatorId === user.id) return { booking, viewerRole: 'operator' };
  throw new ApiError('NOT_FOUND', 'The user has no booking with this id');
}

export async function getBooking(
  { database, clock }: Dependencies,
  user: User,
  bookingId: string,
): Promise<Booking> {
  const row = await selectBookings(database).where('id', '=', bookingId).executeTakeFirst();
  const { booking, viewerRole } = requireViewer(row, user);
  return toBooking(booking, viewerRole, clock.now());
}
