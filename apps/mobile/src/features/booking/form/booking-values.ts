import {
  addDays,
  type BookableVenue,
  type BookingType,
  getBerlinDate,
  getTableSlots,
  MAX_ADVANCE_DAYS,
  MAX_PARTY_SIZES,
  type User,
} from '@restaurant-finder/domain';

export interface BookingValues {
  type: BookingType;
  date: string | null;
  endDate: string | null;
  time: string | null;
  endTime: string | null;
  partySize: number;
  rooms: number | null;
  note: string;
  contactName: string;
  contactPhone: string;
}

const TYPE_DEFAULTS: Record<BookingType, Partial<BookingValues> & { partySize: number }> = {
  table: { partySize: 2 },
  lodging: { partySize: 2, rooms: 1 },
  catering: { partySize: 20 },
  event_room: { partySize: 30, time: '18:00', endTime: '23:00' },
};

export function getBookableSlots(venue: BookableVenue, date: string, now: Date): string[] {
  return venue.blockedDates.includes(date) ? [] : getTableSlots(venue.hours, date, now);
}

function findFirstTableDate(venue: BookableVenue, now: Date): string {
  const today = getBerlinDate(now);
  const dates = Array.from({ length: MAX_ADVANCE_DAYS + 1 }, (_, dayCount) =>
    addDays(today, dayCount),
  );
  return dates.find((date) => getBookableSlots(venue, date, now).length > 0) ?? today;
}

interface InitialValueSources {
  type: BookingType;
  venue: BookableVenue;
  user: User | null;
  now: Date;
  /** The party size of the booking that is being repeated. */
  partySize: number | undefined;
}

export function getInitialValues({
  type,
  venue,
  user,
  now,
  partySize,
}: InitialValueSources): BookingValues {
  const isPartySizeValid =
    partySize !== undefined && partySize >= 1 && partySize <= MAX_PARTY_SIZES[type];
  return {
    type,
    date: type === 'table' ? findFirstTableDate(venue, now) : null,
    endDate: null,
    time: null,
    endTime: null,
    rooms: null,
    note: '',
    contactName: user?.displayName ?? '',
    contactPhone: user?.phone ?? '',
    ...TYPE_DEFAULTS[type],
    ...(isPartySizeValid && { partySize }),
  };
}
