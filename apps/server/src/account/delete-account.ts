import type { User } from '@restaurant-finder/domain';
import { sql } from 'kysely';

import { lockUser } from '../auth/authorization';
import { hashEmail } from '../auth/sign-in';
import { changeStatus } from '../bookings/change-status';
import { lockCancellableBookings } from '../bookings/lock-cancellable-bookings';
import { isAnyOf } from '../database/expressions';
import type { Dependencies } from '../dependencies';
import { publishSocketEvent } from '../socket/socket-events';
import { deleteVenues } from '../venues/delete-venues';

export async function deleteAccount(
  { database, clock, authSecret }: Dependencies,
  user: User,
): Promise<void> {
  const now = clock.now();
  await database.transaction().execute(async (transaction) => {
    await lockUser(transaction, user.id);

    const venues = await transaction
      .selectFrom('venues')
      .select('id')
      .where('ownerId', '=', user.id)
      .execute();
    const venueIds = venues.map((venue) => venue.id);
    // An operator's reasons are free text, which may hold a name or a phone number.
    await transaction
      .updateTable('bookings')
      .set({ reason: null })
      .where(isAnyOf('venueId', venueIds))
      .where('reason', 'is not', null)
      .execute();
    await deleteVenues(transaction, venueIds, now);

    const bookings = await lockCancellableBookings(transaction, sql`user_id = ${user.id}`, now);
    for (const booking of bookings) {
      await changeStatus(transaction, booking, { status: 'cancelled', actor: 'guest' }, now);
    }
    // Notifications and queued mail refer to bookings by id, so this erases their content too.
    await transaction
      .updateTable('bookings')
      .set({
        contactName: null,
        contactPhone: null,
        note: null,
        reason: null,
        idempotencyKey: null,
      })
      .where('userId', '=', user.id)
      .execute();

    await transaction
      .updateTable('moderationActions')
      .set({ reason: null })
      .where(
        'targetId',
        'in',
        transaction.selectFrom('operatorRequests').select('id').where('userId', '=', user.id),
      )
      .execute();

    await transaction
      .deleteFrom('signInCodes')
      .where('emailHash', '=', hashEmail(authSecret, user.email))
      .execute();
    await transaction.deleteFrom('users').where('id', '=', user.id).execute();
    await publishSocketEvent(transaction, { type: 'session_ended', userId: user.id });
  });
}
