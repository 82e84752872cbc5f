import type { Expression, SqlBool } from 'kysely';

import type { Database } from '../database/connection';
import { type BookingRow, selectBookings } from './booking-rows';

/** Locks and returns the pending or confirmed bookings of `filter` that have not started. */
export function lockCancellableBookings(
  transaction: Database,
  filter: Expression<SqlBool>,
  now: Date,
): Promise<BookingRow[]> {
  return selectBookings(transaction)
    .where(filter)
    .where('status', 'in', ['pending', 'confirmed'])
    .where('startsAt', '>', now)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}
