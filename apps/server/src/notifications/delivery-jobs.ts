import type { Database } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { enqueueJob, type JobPayloads } from '../jobs/enqueue-job';
import { buildNotificationMail } from './notification-mail';
import { findNotification, toUserNotification } from './notification-records';

/** Expo recommends checking a receipt 15 minutes after sending. */
const RECEIPT_DELAY_MINUTES = 15;

async function deletePushToken(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('pushTokens').where('sessionId', '=', sessionId).execute();
}

export async function sendNotificationMail(
  { database, mailer }: Dependencies,
  { notificationId }: JobPayloads['send_mail'],
): Promise<void> {
  const notification = await findNotification(database, notificationId);
  if (notification) await mailer.send(buildNotificationMail(notification));
}

export async function sendPushMessage(
  { database, pushSender }: Dependencies,
  { notificationId, sessionId }: JobPayloads['send_push'],
): Promise<void> {
  const notification = await findNotification(database, notificationId);
  const device = await database
    .selectFrom('pushTokens')
    .select('token')
    .where('sessionId', '=', sessionId)
    .executeTakeFirst();
  if (!notification || !device) return;

  const { title, body, bookingId, venueId } = toUserNotification(notification, notification.locale);
  const result = await pushSender.send({
    to: device.token,
    title,
    body,
    data: { bookingId, venueId, notificationId },
  });
  if (result.status === 'invalid_token') {
    await deletePushToken(database, sessionId);
  } else if (result.receiptId) {
    await enqueueJob(
      database,
      'check_push_receipt',
      { receiptId: result.receiptId, sessionId },
      RECEIPT_DELAY_MINUTES,
    );
  }
}

export async function checkPushReceipt(
  { database, pushSender }: Dependencies,
  { receiptId, sessionId }: JobPayloads['check_push_receipt'],
): Promise<void> {
  if (await pushSender.isTokenRejected(receiptId)) await deletePushToken(database, sessionId);
}
