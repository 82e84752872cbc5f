import type { BookingRequest } from '../schemas/booking';
import {
  addDays,
  addMinutes,
  getEndOfDay,
  type LocalDateTime,
  toBerlinInstant,
} from './berlin-time';

const TABLE_MINUTES = 120;
const CHECK_IN_TIME = '15:00';
const CHECK_OUT_TIME = '11:00';
const CATERING_TIME = '12:00';

export interface BookingPeriod {
  startsAt: Date;
  endsAt: Date;
}

export function getEventRoomEnd(date: string, time: string, endTime: string): LocalDateTime {
  return { date: endTime < time ? addDays(date, 1) : date, time: endTime };
}

/** A request made after the customary `time` starts at the end of its day. */
function getCustomaryStart(date: string, time: string, requestedAt: Date): Date {
  const start = toBerlinInstant({ date, time });
  return start > requestedAt ? start : getEndOfDay(date);
}

/** `request` must have passed `validateBooking`. */
export function getBookingPeriod(
  request: Pick<BookingRequest, 'type' | 'date' | 'endDate' | 'time' | 'endTime'>,
  requestedAt: Date,
): BookingPeriod {
  const { type, date, endDate, time, endTime } = request;
  if (type === 'catering') {
    return {
      startsAt: getCustomaryStart(date, CATERING_TIME, requestedAt),
      endsAt: getEndOfDay(date),
    };
  }
  if (type === 'lodging' && endDate) {
    return {
      startsAt: getCustomaryStart(date, CHECK_IN_TIME, requestedAt),
      endsAt: toBerlinInstant({ date: endDate, time: CHECK_OUT_TIME }),
    };
  }
  if (type === 'event_room' && time && endTime) {
    return {
      startsAt: toBerlinInstant({ date, time }),
      endsAt: toBerlinInstant(getEventRoomEnd(date, time, endTime)),
    };
  }
  if (type === 'table' && time) {
    const startsAt = toBerlinInstant({ date, time });
    return { startsAt, endsAt: addMinutes(startsAt, TABLE_MINUTES) };
  }
  throw new Error(`request of type "${type}" lacks time, endTime or endDate`);
}
