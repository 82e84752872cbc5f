import type {
  BookingNotificationKind,
  ModerationNotificationKind,
} from '@restaurant-finder/domain';

import type { Database } from '../database/connection';
import { enqueueJob } from '../jobs/enqueue-job';
import { publishSocketEvent } from '../socket/socket-events';

export type NewNotification = { userId: string } & (
  | { kind: BookingNotificationKind; bookingId: string }
  | {
      kind: ModerationNotificationKind;
      /** The company name, the venue's name, or the title of the moderated content. */
      subject: string;
      venueId?: string | null;
      reason?: string | null;
    }
);

/** Stores an unread notification, and delivers it by socket, push and mail after the commit. */
export async function notifyUser(
  transaction: Database,
  notification: NewNotification,
  now: Date,
): Promise<void> {
  const { userId } = notification;
  const { id: notificationId } = await transaction
    .insertInto('notifications')
    .values({ ...notification, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();

  const devices = await transaction
    .selectFrom('pushTokens')
    .innerJoin('sessions', 'sessions.id', 'pushTokens.sessionId')
    .select('sessionId')
    .where('userId', '=', userId)
    .execute();
  for (const { sessionId } of devices) {
    await enqueueJob(transaction, 'send_push', { notificationId, sessionId });
  }
  await enqueueJob(transaction, 'send_mail', { notificationId });
  await publishSocketEvent(transaction, { type: 'notification', userId, notificationId });
}
