import type { Locale, NotificationKind, UserNotification } from '@restaurant-finder/domain';

import type { Database } from '../database/connection';
import { isAnyOf } from '../database/expressions';
import type { Row } from '../database/tables';
import { formatBookingDate, formatParty } from './format-booking';
import { NOTIFICATION_TEXTS } from './texts';

const NO_BREAK_SPACE = '\u00a0';
const KINDS_WITH_BOOKING_REASON: NotificationKind[] = [
  'booking_declined',
  'booking_cancelled_by_guest',
  'booking_cancelled_by_operator',
];

/** A notification with everything that its text needs. */
export interface NotificationRecord extends Row<'notifications'> {
  booking: Row<'bookings'> | undefined;
}

export interface AddressedNotification extends NotificationRecord {
  email: string;
  locale: Locale;
}

export async function attachBookings<Notification extends Row<'notifications'>>(
  database: Database,
  notifications: Notification[],
): Promise<(Notification & NotificationRecord)[]> {
  const bookingIds = notifications.flatMap(({ bookingId }) => bookingId ?? []);
  const bookings = await database
    .selectFrom('bookings')
    .selectAll()
    .where(isAnyOf('id', bookingIds))
    .execute();
  return notifications.map((notification) => {
    const booking = bookings.find(({ id }) => id === notification.bookingId);
    const hasBookingReason = booking && KINDS_WITH_BOOKING_REASON.includes(notification.kind);
    return {
      ...notification,
      booking,
      reason: hasBookingReason ? booking.reason : notification.reason,
    };
  });
}

/** Resolves to undefined if the recipient's account has been deleted. */
export async function findNotification(
  database: Database,
  notificationId: string,
): Promise<AddressedNotification | undefined> {
  const notifications = await database
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .selectAll('notifications')
    .select(['email', 'locale'])
    .where('notifications.id', '=', notificationId)
    .execute();
  return (await attachBookings(database, notifications))[0];
}

/** The text holds no contact data, since it passes through the push services. */
export function toUserNotification(record: NotificationRecord, locale: Locale): UserNotification {
  const { id, kind, booking, bookingId, subject, reason, isRead } = record;
  const texts = NOTIFICATION_TEXTS[locale];
  const summary = booking
    ? [
        booking.venueSnapshot.name,
        formatBookingDate(booking, texts),
        formatParty(booking, texts).replace(/(?<=\d) /g, NO_BREAK_SPACE),
      ].join(`${NO_BREAK_SPACE}· `)
    : texts.messages[kind].formatSentence(subject ?? '');
  return {
    id,
    kind,
    title: texts.messages[kind].title,
    body: reason ? `${summary}\n${texts.labels.reason}: ${reason}` : summary,
    bookingId,
    venueId: booking?.venueId ?? record.venueId,
    isRead,
    createdAt: record.createdAt.toISOString(),
  };
}
