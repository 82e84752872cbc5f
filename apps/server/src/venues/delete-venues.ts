import { sql } from 'kysely';

import { changeStatus } from '../bookings/change-status';
import { lockCancellableBookings } from '../bookings/lock-cancellable-bookings';
import type { Database } from '../database/connection';
import { isAnyOf } from '../database/expressions';
import { enqueueJob } from '../jobs/enqueue-job';
import { NOTIFICATION_TEXTS } from '../notifications/texts';

async function getRemovalReason(transaction: Database, guestId: string | null): Promise<string> {
  const guest = await transaction
    .selectFrom('users')
    .select('locale')
    .where('id', '=', guestId)
    .executeTakeFirst();
  return NOTIFICATION_TEXTS[guest?.locale ?? 'de'].venueRemovedReason;
}

/** Deletes the venues with their content and photos, and cancels their future bookings. */
export async function deleteVenues(
  transaction: Database,
  venueIds: string[],
  now: Date,
): Promise<void> {
  // The lock keeps a new booking from being made after the cancellations.
  await transaction
    .selectFrom('venues')
    .select('id')
    .where(isAnyOf('id', venueIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

  for (const booking of await lockCancellableBookings(
    transaction,
    isAnyOf('venueId', venueIds),
    now,
  )) {
    const reason = await getRemovalReason(transaction, booking.userId);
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

  const photos = await transaction
    .deleteFrom('photos')
    .where(isAnyOf('venueId', venueIds))
    .returning('id')
    .execute();
  if (photos.length > 0)
    await enqueueJob(transaction, 'delete_photos', { photoIds: photos.map((photo) => photo.id) });
  await transaction.deleteFrom('venues').where(isAnyOf('id', venueIds)).execute();
}
