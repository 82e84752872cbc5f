import {
  type Booking,
  type BookingCreation,
  type User,
  validateBooking,
} from '@restaurant-finder/domain';
import { sql } from 'kysely';

import { ApiError } from '../api/api-error';
import { enforceRateLimit } from '../api/rate-limit';
import { lockUser } from '../auth/authorization';
import type { Database } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { requireBookableVenue } from './bookable-venue';
import { type BookingRow, selectBookings, toBooking } from './booking-rows';
import { buildBooking, type RequestValues, toRequestValues } from './build-booking';
import { changeStatus, notifyParties } from './change-status';
import { checkInstantConfirmation } from './instant-confirmation';

const BOOKINGS_PER_USER = { name: 'bookings.create', maxRequestsPerHour: 60 };

function assertSameRequest(booking: BookingRow, request: BookingCreation): void {
  const values = { ...toRequestValues(request), venueId: request.venueId };
  const keys = Object.keys(values) as (keyof typeof values)[];
  if (keys.some((key) => booking[key] !== values[key])) {
    throw new ApiError(
      'IDEMPOTENCY_KEY_REUSED',
      'idempotencyKey belongs to a booking with other values',
      { bookingId: booking.id },
    );
  }
}

/** The next form is then prefilled, even if the guest never edits the profile. */
async function completeProfile(
  transaction: Database,
  userId: string,
  { contactName, contactPhone }: RequestValues,
): Promise<void> {
  await transaction
    .updateTable('users')
    .set({
      displayName: sql`coalesce(nullif(display_name, ''), ${contactName})`,
      phone: sql`coalesce(phone, ${contactPhone})`,
    })
    .where('id', '=', userId)
    .execute();
}

async function insertBooking(
  transaction: Database,
  user: User,
  request: BookingCreation,
  now: Date,
): Promise<BookingRow> {
  const venue = await requireBookableVenue(transaction, request.venueId, now);
  const issues = validateBooking(request, venue, now);
  if (issues[0]) throw new ApiError(issues[0].code, `${issues[0].field} is invalid`, { issues });

  const values = toRequestValues(request);
  const { id } = await transaction
    .insertInto('bookings')
    .values({
      ...buildBooking(venue, values, now),
      userId: user.id,
      idempotencyKey: request.idempotencyKey,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  const booking = await selectBookings(transaction).where('id', '=', id).executeTakeFirstOrThrow();
  if (!user.displayName || !user.phone) await completeProfile(transaction, user.id, values);

  const [isInstant] =
    booking.type === 'table'
      ? await checkInstantConfirmation(transaction, venue, [booking], now)
      : [];
  if (isInstant)
    return changeStatus(transaction, booking, { status: 'confirmed', actor: 'system' }, now);
  await notifyParties(transaction, booking, { status: 'pending', actor: 'guest' }, now);
  return booking;
}

export async function createBooking(
  dependencies: Dependencies,
  user: User,
  request: BookingCreation,
): Promise<Booking> {
  const now = dependencies.clock.now();
  await enforceRateLimit(dependencies, BOOKINGS_PER_USER, user.id);

  const booking = await dependencies.database.transaction().execute(async (transaction) => {
    // A retry waits here until the first request with its idempotency key has committed.
    await lockUser(transaction, user.id);
    const savedBooking = await selectBookings(transaction)
      .where('userId', '=', user.id)
      .where('idempotencyKey', '=', request.idempotencyKey)
      .executeTakeFirst();
    if (!savedBooking) return insertBooking(transaction, user, request, now);
    assertSameRequest(savedBooking, request);
    return savedBooking;
  });
  return toBooking(booking, 'guest', now);
}
