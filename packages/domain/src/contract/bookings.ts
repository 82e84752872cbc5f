import { oc } from '@orpc/contract';
import { type } from 'arktype';

import {
  Booking,
  BookingRequest,
  InboxSection,
  MAX_REASON_LENGTH,
  TableSlot,
} from '../schemas/booking';
import { CalendarDate, Cursor, Id, IdInput, pageOf } from '../schemas/primitives';
import { QueryNumber } from '../schemas/query-parameters';

export const BookingCreation = BookingRequest.merge({
  venueId: Id,
  idempotencyKey: '8 <= string <= 100',
});
export type BookingCreation = typeof BookingCreation.infer;

export const BookingStatusUpdate = type({
  id: Id,
  status: "'confirmed' | 'declined' | 'cancelled'",
  'reason?': type.string.atMostLength(MAX_REASON_LENGTH),
});
export type BookingStatusUpdate = typeof BookingStatusUpdate.infer;

export const GuestBookingsQuery = type({ 'period?': "'upcoming' | 'past'", 'cursor?': Cursor });
export type GuestBookingsQuery = typeof GuestBookingsQuery.infer;

export const InboxQuery = type({
  'section?': InboxSection,
  'venueId?': Id,
  'date?': CalendarDate,
  'cursor?': Cursor,
});
export type InboxQuery = typeof InboxQuery.infer;

export const InboxSummary = type({
  openCount: 'number',
  venues: type({
    id: 'string',
    name: 'string',
    openCount: 'number',
    guestCountToday: 'number',
  }).array(),
});
export type InboxSummary = typeof InboxSummary.infer;

export const SlotQuery = type({
  venueId: Id,
  date: CalendarDate,
  partySize: QueryNumber.to('1 <= number.integer <= 50'),
});
export type SlotQuery = typeof SlotQuery.infer;

export const bookingsContract = {
  create: oc.route({ method: 'POST', path: '/bookings' }).input(BookingCreation).output(Booking),
  get: oc.route({ method: 'GET', path: '/bookings/{id}' }).input(IdInput).output(Booking),
  setStatus: oc
    .route({ method: 'PUT', path: '/bookings/{id}/status' })
    .input(BookingStatusUpdate)
    .output(Booking),
  listForCurrentUser: oc
    .route({
      method: 'GET',
      path: '/bookings',
      summary: 'List the bookings that have not ended (default), or the past ones',
    })
    .input(GuestBookingsQuery)
    .output(pageOf(Booking)),
  listInbox: oc
    .route({
      method: 'GET',
      path: '/inbox',
      summary: "List the bookings of the user's venues; section defaults to open",
    })
    .input(InboxQuery)
    .output(pageOf(Booking)),
  getInboxSummary: oc.route({ method: 'GET', path: '/inbox/summary' }).output(InboxSummary),
  listSlots: oc
    .route({
      method: 'GET',
      path: '/venues/{venueId}/slots',
      summary: 'List the table times of a date, and mark those that confirm at once',
    })
    .input(SlotQuery)
    .output(pageOf(TableSlot)),
};
