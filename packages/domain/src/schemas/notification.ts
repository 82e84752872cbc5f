import { type } from 'arktype';

export const BOOKING_NOTIFICATION_KINDS = [
  'booking_requested',
  'booking_reminder',
  'booking_confirmed',
  'booking_confirmed_instantly',
  'booking_declined',
  'booking_cancelled_by_guest',
  'booking_cancelled_by_operator',
  'booking_expired',
  'booking_missed',
] as const;
export type BookingNotificationKind = (typeof BOOKING_NOTIFICATION_KINDS)[number];

export const MODERATION_NOTIFICATION_KINDS = [
  'application_approved',
  'application_rejected',
  'claim_approved',
  'claim_rejected',
  'content_hidden',
  'content_restored',
] as const;
export type ModerationNotificationKind = (typeof MODERATION_NOTIFICATION_KINDS)[number];

export const NotificationKind = type.enumerated(
  ...BOOKING_NOTIFICATION_KINDS,
  ...MODERATION_NOTIFICATION_KINDS,
);
export type NotificationKind = typeof NotificationKind.infer;

/** `title` and `body` are in the user's language, and equal those of the push message. */
export const UserNotification = type({
  id: 'string',
  kind: NotificationKind,
  title: 'string',
  body: 'string',
  bookingId: 'string | null',
  venueId: 'string | null',
  isRead: 'boolean',
  createdAt: 'string',
});
export type UserNotification = typeof UserNotification.infer;
