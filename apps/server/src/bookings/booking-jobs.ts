import type { Database } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { notifyUser } from '../notifications/notify-user';
import { type BookingRow, selectBookings } from './booking-rows';
import { changeStatus } from './change-status';

const BATCH_SIZE = 100;

/** `processBooking` must make the booking stop being pending and due. */
async function processDueBookings(
  database: Database,
  dueColumn: 'startsAt' | 'remindAt',
  now: Date,
  processBooking: (transaction: Database, booking: BookingRow) => Promise<unknown>,
): Promise<void> {
  let processedCount;
  do {
    processedCount = await database.transaction().execute(async (transaction) => {
      const bookings = await selectBookings(transaction)
        .where('status', '=', 'pending')
        .where(dueColumn, '<=', now)
        .limit(BATCH_SIZE)
        .forNoKeyUpdate()
        .skipLocked()
        .execute();
      for (const booking of bookings) await processBooking(transaction, booking);
      return bookings.length;
    });
  } while (processedCount === BATCH_SIZE);
}

export async function expireBookings({ database, clock }: Dependencies): Promise<void> {
  const now = clock.now();
  await processDueBookings(database, 'startsAt', now, (transaction, booking) =>
    changeStatus(transaction, booking, { status: 'expired', actor: 'system' }, now),
  );
}

export async function remindOperators({ database, clock }: Dependencies): Promise<void> {
  const now = clock.now();
  await processDueBookings(
    database,
    'remindAt',
    now,
    async (transaction, { id, operatorId, startsAt }) => {
      await transaction
        .updateTable('bookings')
        .set({ remindAt: null })
        .where('id', '=', id)
        .execute();
      if (operatorId && startsAt > now) {
        await notifyUser(
          transaction,
          { userId: operatorId, kind: 'booking_reminder', bookingId: id },
          now,
        );
      }
    },
  );
}
