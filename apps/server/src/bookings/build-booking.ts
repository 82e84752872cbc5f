import {
  addMinutes,
  type BookingChange,
  type BookingRequest,
  getBookingPeriod,
  normalizePhone,
} from '@restaurant-finder/domain';

import type { NewRow, Row } from '../database/tables';
import type { VenueSnapshot } from '../database/tables/bookings';

const MAX_REMINDER_DELAY_MINUTES = 120;

export type RequestValues = Pick<Row<'bookings'>, keyof BookingRequest>;

/** Drops the fields that the type of `request` does not use, and normalizes its text. */
export function toRequestValues(request: BookingRequest): RequestValues {
  const {
    type,
    date,
    partySize,
    endDate = null,
    time = null,
    endTime = null,
    rooms = null,
  } = request;
  return {
    type,
    date,
    partySize,
    endDate: type === 'lodging' ? endDate : null,
    rooms: type === 'lodging' ? rooms : null,
    time: type === 'table' || type === 'event_room' ? time : null,
    endTime: type === 'event_room' ? endTime : null,
    note: request.note?.trim() || null,
    contactName: request.contactName.trim(),
    contactPhone: normalizePhone(request.contactPhone),
  };
}

/** The reminder comes after two hours, or halfway to the start if that is sooner. */
function getReminderTime(startsAt: Date, now: Date): Date {
  const halfway = (now.getTime() + startsAt.getTime()) / 2;
  return new Date(Math.min(halfway, addMinutes(now, MAX_REMINDER_DELAY_MINUTES).getTime()));
}

/** Returns the row of a pending booking, without its guest. `values` must be valid. */
export function buildBooking(
  venue: VenueSnapshot & { id: string },
  values: RequestValues,
  now: Date,
): NewRow<'bookings'> {
  const { name, areas, street, postcode, town, phone, lat, lng } = venue;
  const period = getBookingPeriod(values, now);
  const history: BookingChange[] = [
    { status: 'pending', actor: 'guest', changedAt: now.toISOString() },
  ];
  return {
    ...values,
    ...period,
    venueId: venue.id,
    venueSnapshot: JSON.stringify({ name, areas, street, postcode, town, phone, lat, lng }),
    status: 'pending',
    history: JSON.stringify(history),
    remindAt: getReminderTime(period.startsAt, now),
    createdAt: now,
  };
}
