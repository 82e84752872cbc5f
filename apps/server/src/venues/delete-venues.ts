import { sql } from 'kysely';

import { changeStatus } from '../bookings/change-status';
import { lockCancellableBookings } from '../bookings/lock-cancellable-bookings';
import type { Database } from '../database/connection';
import { isAnyOf } from '../database/expressions';
import { loadUserTexts } from '../notifications/load-user-texts';
import { deletePhotos } from '../photos/delete-photos';
import { lockVenues } from './lock-venues';

/** Deletes the venues with their content and photos, and cancels their future bookings. */
export async function deleteVenues(
  transaction: Database,
  venueIds: string[],
  now: Date,
): Promise<void> {
  // The lock keeps a new booking from being made after the cancellations.
  await lockVenues(transaction, venueIds);

  const bookings = await lockCancellableBookings(transaction, isAnyOf('venueId', venueIds), now);
  for (const booking of bookings) {
    const reason = (await loadUserTexts(transaction, booking.userId)).venueRemovedReason;
    await changeStatus(
      transaction,
      booking,
      { status: 'cancelled', actor: 'operator', reason },
      now,
    );
  }
  // A booking keeps the venue's name and town, but not the operator's contact data.
  await transaction
    .updateTable('bookings')
    .set({ venueSnapshot: sql`venue_snapshot || '{"phone": null, "street": ""}'` })
    .where(isAnyOf('venueId', venueIds))
    .execute();

  await deletePhotos(transaction, isAnyOf('venueId', venueIds));
  await transaction.deleteFrom('venues').where(isAnyOf('id', venueIds)).execute();
}
