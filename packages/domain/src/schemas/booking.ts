import { type } from 'arktype';

import { Area, BookingType } from './catalog';
import { CalendarDate, ClockTime } from './primitives';
import { Photo } from './venue-content';

export const MAX_REASON_LENGTH = 500;

export const BookingStatus = type("'pending' | 'confirmed' | 'declined' | 'cancelled' | 'expired'");
export type BookingStatus = typeof BookingStatus.infer;

export const BookingRole = type("'guest' | 'operator'");
export type BookingRole = typeof BookingRole.infer;

/**
 * The values of a booking form; `validateBooking` holds their rules. A table has `time`, lodging
 * has `endDate` and `rooms`, and an event room has `time` and `endTime`. Other fields are ignored.
 */
export const BookingRequest = type({
  type: BookingType,
  date: CalendarDate,
  'endDate?': CalendarDate.or('null'),
  'time?': ClockTime.or('null'),
  'endTime?': ClockTime.or('null'),
  partySize: 'number',
  'rooms?': 'number | null',
  'note?': 'string | null',
  contactName: 'string',
  contactPhone: 'string',
});
export type BookingRequest = typeof BookingRequest.infer;

/** The venue at the time of the request. `id` is null after the venue's deletion. */
export const BookedVenue = type({
  id: 'string | null',
  name: 'string',
  areas: Area.array(),
  street: 'string',
  postcode: 'string',
  town: 'string',
  phone: 'string | null',
  lat: 'number',
  lng: 'number',
  coverPhoto: Photo.or('null'),
});
export type BookedVenue = typeof BookedVenue.infer;

/** The actor `system` expires requests and confirms them instantly. */
export const BookingChange = type({
  status: BookingStatus,
  actor: BookingRole.or("'system'"),
  changedAt: 'string',
});
export type BookingChange = typeof BookingChange.infer;

/** The contact fields are null after the guest's account is deleted. */
export const Booking = type({
  id: 'string',
  venue: BookedVenue,
  type: BookingType,
  date: 'string',
  endDate: 'string | null',
  time: 'string | null',
  endTime: 'string | null',
  startsAt: 'string',
  endsAt: 'string',
  partySize: 'number',
  rooms: 'number | null',
  note: 'string | null',
  contactName: 'string | null',
  contactPhone: 'string | null',
  status: BookingStatus,
  reason: 'string | null',
  /** Oldest first; the first entry is the request. */
  history: BookingChange.array(),
  viewerRole: BookingRole,
  createdAt: 'string',
});
export type Booking = typeof Booking.infer;

export const TableSlot = type({ time: 'string', isInstant: 'boolean' });
export type TableSlot = typeof TableSlot.infer;

export const InboxSection = type("'open' | 'confirmed' | 'done'");
export type InboxSection = typeof InboxSection.infer;
