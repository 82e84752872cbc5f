import type { BookingType, NotificationKind } from '@restaurant-finder/domain';

export interface MessageText {
  title: string;
  /** `subject` is the venue's name for a booking, and the notification's subject otherwise. */
  formatSentence(subject: string): string;
}

export interface NotificationTexts {
  /** The BCP 47 tag for dates. */
  languageTag: string;
  messages: Record<NotificationKind, MessageText>;
  bookingTypes: Record<BookingType, string>;
  labels: Record<
    'type' | 'date' | 'party' | 'name' | 'phone' | 'address' | 'note' | 'reason',
    string
  >;
  formatPersons(count: number): string;
  formatNights(count: number): string;
  formatRooms(count: number): string;
  formatPhotoTitle(venueName: string): string;
  openBooking: string;
  answerRequest: string;
  venueRemovedReason: string;
  footer: string;
}
