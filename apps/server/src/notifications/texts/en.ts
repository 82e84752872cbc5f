import type { NotificationTexts } from './texts';

export const englishTexts: NotificationTexts = {
  languageTag: 'en-GB',
  messages: {
    booking_requested: {
      title: 'New request',
      formatSentence: (venue) =>
        `${venue} has a new request. Please confirm or decline it in the app.`,
    },
    booking_reminder: {
      title: 'Request awaiting your reply',
      formatSentence: (venue) =>
        `A request for ${venue} is still open. Unless you reply, it will expire at the requested time.`,
    },
    booking_confirmed: {
      title: 'Booking confirmed',
      formatSentence: (venue) => `${venue} has confirmed your booking.`,
    },
    booking_confirmed_instantly: {
      title: 'New booking',
      formatSentence: (venue) =>
        `A table at ${venue} was booked and confirmed instantly. There is nothing you need to do.`,
    },
    booking_declined: {
      title: 'Request declined',
      formatSentence: (venue) => `Unfortunately, ${venue} cannot accept your request.`,
    },
    booking_cancelled_by_guest: {
      title: 'Cancelled by the guest',
      formatSentence: (venue) => `A guest has cancelled their booking at ${venue}.`,
    },
    booking_cancelled_by_operator: {
      title: 'Booking cancelled',
      formatSentence: (venue) => `Unfortunately, ${venue} had to cancel your booking.`,
    },
    booking_expired: {
      title: 'Request expired',
      formatSentence: (venue) => `${venue} did not reply in time. No booking has been made.`,
    },
    booking_missed: {
      title: 'Missed request',
      formatSentence: (venue) => `A request for ${venue} expired without a reply.`,
    },
    application_approved: {
      title: 'Business verified',
      formatSentence: (company) => `We have verified ${company}. You can now publish your venues.`,
    },
    application_rejected: {
      title: 'Application rejected',
      formatSentence: (company) =>
        `Unfortunately, we could not approve your application for ${company}.`,
    },
    claim_approved: {
      title: 'Venue transferred',
      formatSentence: (venue) => `You can now manage ${venue} in the app.`,
    },
    claim_rejected: {
      title: 'Claim rejected',
      formatSentence: (venue) => `Unfortunately, we could not transfer ${venue} to you.`,
    },
    content_hidden: {
      title: 'Content hidden',
      formatSentence: (content) => `Our team has hidden this content: “${content}”.`,
    },
    content_restored: {
      title: 'Content restored',
      formatSentence: (content) => `Our team has restored this content: “${content}”.`,
    },
  },
  bookingTypes: { table: 'Table', lodging: 'Stay', catering: 'Catering', event_room: 'Event room' },
  labels: {
    type: 'Booking',
    date: 'When',
    party: 'Guests',
    name: 'Name',
    phone: 'Phone',
    address: 'Address',
    note: 'Message',
    reason: 'Reason',
  },
  formatPersons: (count) => (count === 1 ? '1 person' : `${count} people`),
  formatNights: (count) => (count === 1 ? '1 night' : `${count} nights`),
  formatRooms: (count) => (count === 1 ? '1 room' : `${count} rooms`),
  formatPhotoTitle: (venue) => `Photo of ${venue}`,
  openBooking: 'View in the app',
  answerRequest: 'Reply in the app',
  venueRemovedReason: 'The venue is no longer listed in the app.',
  footer: 'This email was sent automatically. Please do not reply to it.',
};
