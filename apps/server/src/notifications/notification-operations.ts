import type {
  NotificationPage,
  NotificationSelection,
  PushRegistration,
  User,
} from '@restaurant-finder/domain';
import { type } from 'arktype';

import { decodeCursor, PAGE_SIZE, toPage } from '../api/paging';
import type { Database } from '../database/connection';
import { isAnyOf } from '../database/expressions';
import type { Dependencies } from '../dependencies';
import { attachBookings, toUserNotification } from './notification-records';

const SequenceCursor = type(['number.integer & number.safe']);

export async function countUnread(database: Database, userId: string): Promise<number> {
  const { count } = await database
    .selectFrom('notifications')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .where('isRead', '=', false)
    .executeTakeFirstOrThrow();
  return count;
}

export async function listNotifications(
  { database }: Dependencies,
  user: User,
  cursor: string | undefined,
): Promise<NotificationPage> {
  const [sequenceNumber] = decodeCursor(cursor, SequenceCursor) ?? [Number.MAX_SAFE_INTEGER];
  const rows = await database
    .selectFrom('notifications')
    .selectAll()
    .where('userId', '=', user.id)
    .where('sequenceNumber', '<', sequenceNumber)
    .orderBy('sequenceNumber', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const page = toPage(
    await attachBookings(database, rows),
    (record) => toUserNotification(record, user.locale),
    (record) => [record.sequenceNumber],
  );
  return { ...page, unreadCount: await countUnread(database, user.id) };
}

export async function markNotificationsRead(
  { database }: Dependencies,
  user: User,
  { ids, bookingId }: NotificationSelection,
): Promise<{ unreadCount: number }> {
  let update = database
    .updateTable('notifications')
    .set({ isRead: true })
    .where('userId', '=', user.id)
    .where('isRead', '=', false);
  if (ids) update = update.where(isAnyOf('id', ids));
  if (bookingId) update = update.where('bookingId', '=', bookingId);
  await update.execute();
  return { unreadCount: await countUnread(database, user.id) };
}

/** A token identifies a device, so it moves to the session that registered it last. */
export async function registerPushToken(
  { database }: Dependencies,
  sessionId: string,
  { token, platform }: PushRegistration,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await transaction
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', sessionId)
      .forNoKeyUpdate()
      .execute();
    await transaction.deleteFrom('pushTokens').where('sessionId', '=', sessionId).execute();
    await transaction
      .insertInto('pushTokens')
      .values({ token, sessionId, platform })
      .onConflict((conflict) => conflict.column('token').doUpdateSet({ sessionId, platform }))
      .execute();
  });
}
