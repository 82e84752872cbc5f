import type {
  BookedVenue,
  BookingChange,
  BookingStatus,
  BookingType,
  NotificationKind,
} from '@restaurant-finder/domain';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

export type VenueSnapshot = Omit<BookedVenue, 'id' | 'coverPhoto'>;

export interface BookingTables {
  blockedDates: { venueId: string; date: string };
  bookings: {
    id: Generated<string>;
    venueId: string | null;
    userId: string | null;
    idempotencyKey: string | null;
    venueSnapshot: JSONColumnType<VenueSnapshot>;
    type: BookingType;
    date: string;
    endDate: string | null;
    time: string | null;
    endTime: string | null;
    startsAt: Date;
    endsAt: Date;
    partySize: number;
    rooms: number | null;
    note: string | null;
    contactName: string | null;
    contactPhone: string | null;
    status: BookingStatus;
    reason: string | null;
    history: JSONColumnType<BookingChange[]>;
    /** When the operator is reminded of the request; null once that has happened. */
    remindAt: Date | null;
    createdAt: Date;
  };
  /** A booking notification holds no text, so erasing the booking's contact data suffices. */
  notifications: {
    id: Generated<string>;
    sequenceNumber: GeneratedAlways<number>;
    userId: string;
    kind: NotificationKind;
    bookingId: string | null;
    venueId: string | null;
    subject: string | null;
    reason: string | null;
    isRead: Generated<boolean>;
    createdAt: Date;
  };
}
