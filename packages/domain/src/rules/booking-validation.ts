import type { BookingIssueCode } from '../errors/booking';
import type { BookingRequest } from '../schemas/booking';
import type { BookingType } from '../schemas/catalog';
import { MAX_NAME_LENGTH } from '../schemas/user';
import type { VenueDetail } from '../schemas/venue';
import {
  addDays,
  countDaysBetween,
  getBerlinDate,
  isSkippedTime,
  toBerlinInstant,
  toLocalMinute,
} from './berlin-time';
import { getEventRoomEnd } from './booking-period';
import { hasKnownHours, isOpenAtLocalMinute } from './opening-intervals';
import { normalizePhone } from './phone';

export const MAX_ADVANCE_DAYS = 365;
export const MAX_NIGHTS = 30;
export const MAX_ROOMS = 20;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_PARTY_SIZES: Record<BookingType, number> = {
  table: 50,
  lodging: 50,
  catering: 500,
  event_room: 500,
};

/** A form's values, in which the date may still be unselected. */
export type BookingDraft = Omit<BookingRequest, 'date'> & { date?: string | null };
export type BookableVenue = Pick<VenueDetail, 'bookingTypes' | 'hours' | 'blockedDates'>;

export interface BookingIssue {
  field: keyof BookingRequest;
  code: BookingIssueCode;
}

type FieldRule = (draft: BookingDraft, venue: BookableVenue, now: Date) => BookingIssueCode | null;

function isCountInRange(count: number | null | undefined, maximum: number): boolean {
  return typeof count === 'number' && Number.isInteger(count) && count >= 1 && count <= maximum;
}

const checkDate: FieldRule = ({ date }, venue, now) => {
  if (!date) return 'DATE_REQUIRED';
  const today = getBerlinDate(now);
  if (date < today) return 'DATE_IN_PAST';
  if (date > addDays(today, MAX_ADVANCE_DAYS)) return 'DATE_TOO_FAR_AHEAD';
  return venue.blockedDates.includes(date) ? 'DATE_BLOCKED' : null;
};

const checkEndDate: FieldRule = ({ type, date, endDate }, venue) => {
  if (type !== 'lodging' || !date) return null;
  if (!endDate) return 'CHECK_OUT_REQUIRED';
  if (endDate <= date) return 'CHECK_OUT_NOT_AFTER_CHECK_IN';
  if (countDaysBetween(date, endDate) > MAX_NIGHTS) return 'STAY_TOO_LONG';
  return venue.blockedDates.some((night) => date < night && night < endDate)
    ? 'DATE_BLOCKED'
    : null;
};

const checkTime: FieldRule = ({ type, date, time }, { hours }, now) => {
  if (type !== 'table' && type !== 'event_room') return null;
  if (!time) return 'TIME_REQUIRED';
  if (!date) return null;
  if (isSkippedTime({ date, time })) return 'TIME_SKIPPED';
  if (toBerlinInstant({ date, time }) <= now) return 'TIME_IN_PAST';
  const isClosed =
    hasKnownHours(hours) && !isOpenAtLocalMinute(hours, toLocalMinute({ date, time }));
  return type === 'table' && isClosed ? 'OUTSIDE_OPENING_HOURS' : null;
};

const checkEndTime: FieldRule = ({ type, date, time, endTime }) => {
  if (type !== 'event_room') return null;
  if (!endTime) return 'TIME_REQUIRED';
  if (!date || !time) return null;
  if (endTime === time) return 'END_TIME_EQUALS_START';
  return isSkippedTime(getEventRoomEnd(date, time, endTime)) ? 'TIME_SKIPPED' : null;
};

const checkContactName: FieldRule = ({ contactName }) => {
  if (contactName.trim() === '') return 'NAME_REQUIRED';
  return contactName.trim().length > MAX_NAME_LENGTH ? 'NAME_TOO_LONG' : null;
};

const FIELD_RULES: [keyof BookingRequest, FieldRule][] = [
  [
    'type',
    ({ type }, venue) => (venue.bookingTypes.includes(type) ? null : 'BOOKING_TYPE_NOT_OFFERED'),
  ],
  ['date', checkDate],
  ['endDate', checkEndDate],
  ['time', checkTime],
  ['endTime', checkEndTime],
  [
    'partySize',
    ({ type, partySize }) =>
      isCountInRange(partySize, MAX_PARTY_SIZES[type]) ? null : 'PARTY_SIZE_OUT_OF_RANGE',
  ],
  [
    'rooms',
    ({ type, rooms }) =>
      type !== 'lodging' || isCountInRange(rooms, MAX_ROOMS) ? null : 'ROOM_COUNT_OUT_OF_RANGE',
  ],
  ['note', ({ note }) => ((note ?? '').length > MAX_NOTE_LENGTH ? 'NOTE_TOO_LONG' : null)],
  ['contactName', checkContactName],
  ['contactPhone', ({ contactPhone }) => (normalizePhone(contactPhone) ? null : 'PHONE_INVALID')],
];

/** Returns at most one issue for each field, in the order of the form. */
export function validateBooking(
  draft: BookingDraft,
  venue: BookableVenue,
  now: Date,
): BookingIssue[] {
  return FIELD_RULES.flatMap(([field, checkField]) => {
    const code = checkField(draft, venue, now);
    return code ? [{ field, code }] : [];
  });
}
