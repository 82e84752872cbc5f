import type { NotificationKind } from '@restaurant-finder/domain';

import type { Row } from '../database/tables';
import { renderMail } from '../mail/mail-layout';
import type { Mail } from '../mail/mailer';
import { formatBookingDate, formatParty } from './format-booking';
import type { AddressedNotification } from './notification-records';
import { NOTIFICATION_TEXTS, type NotificationTexts } from './texts';

const BOOKING_LINK_PREFIX = 'einkehr://bookings/';
const REQUEST_KINDS: NotificationKind[] = ['booking_requested', 'booking_reminder'];
const GUEST_KINDS: NotificationKind[] = [
  'booking_confirmed',
  'booking_declined',
  'booking_cancelled_by_operator',
  'booking_expired',
];

type Detail = [label: string, value: string | null];

/** Each party gets the contact data of the other. */
function listBookingDetails(
  booking: Row<'bookings'>,
  kind: NotificationKind,
  texts: NotificationTexts,
): Detail[] {
  const { labels } = texts;
  const { street, postcode, town, phone } = booking.venueSnapshot;
  const contactDetails: Detail[] = GUEST_KINDS.includes(kind)
    ? [
        [labels.address, `${street}\n${postcode} ${town}`.trim()],
        [labels.phone, phone],
      ]
    : [
        [labels.name, booking.contactName],
        [labels.phone, booking.contactPhone],
        [labels.note, booking.note],
      ];
  return [
    [labels.type, texts.bookingTypes[booking.type]],
    [labels.date, formatBookingDate(booking, texts, '\n')],
    [labels.party, formatParty(booking, texts)],
    ...contactDetails,
  ];
}

export function buildNotificationMail(notification: AddressedNotification): Mail {
  const { kind, booking, email, locale } = notification;
  const texts = NOTIFICATION_TEXTS[locale];
  const message = texts.messages[kind];
  const subject = booking?.venueSnapshot.name ?? notification.subject ?? '';
  const details: Detail[] = [
    [texts.labels.reason, notification.reason],
    ...(booking ? listBookingDetails(booking, kind, texts) : []),
  ];
  return renderMail(email, {
    locale,
    subject: `${message.title}: ${subject}${booking ? `, ${formatBookingDate(booking, texts)}` : ''}`,
    heading: message.title,
    introduction: message.formatSentence(subject),
    details: details.filter((detail): detail is [string, string] => Boolean(detail[1])),
    action: booking && {
      label: REQUEST_KINDS.includes(kind) ? texts.answerRequest : texts.openBooking,
      url: BOOKING_LINK_PREFIX + booking.id,
    },
    footer: texts.footer,
  });
}
