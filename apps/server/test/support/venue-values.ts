import { randomUUID } from 'node:crypto';
import {
  type BookingCreation,
  type Coordinates,
  WEEKDAYS,
  type WeeklyInterval,
} from '@restaurant-finder/domain';
import { computeDestinationPoint } from 'geolib';

/** Thursday 2027-01-14, 12:20 in Berlin. */
export const TEST_START_TIME = '2027-01-14T12:20:00+01:00';

export const HEIDELBERG: Coordinates = { lat: 49.4077, lng: 8.6908 };

export function getPositionAt(
  distanceMeters: number,
  bearingDegrees = 0,
  origin = HEIDELBERG,
): Coordinates {
  const { latitude, longitude } = computeDestinationPoint(
    origin,
    distanceMeters,
    bearingDegrees,
    6_378_137,
  );
  return { lat: latitude, lng: longitude };
}

/** `weekdays` count from Monday, which is 0. */
export function buildWeeklyHours(
  opens: string,
  closes: string,
  weekdays = WEEKDAYS,
): WeeklyInterval[] {
  return weekdays.map((weekday) => ({ weekday, opens, closes }));
}

/** Defaults to a table for four at 19:00 on the day after `TEST_START_TIME`. */
export function buildBookingRequest(
  venueId: string,
  values: Partial<BookingCreation> = {},
): BookingCreation {
  return {
    venueId,
    idempotencyKey: randomUUID(),
    type: 'table',
    date: '2027-01-15',
    time: '19:00',
    partySize: 4,
    contactName: 'Erika Mustermann',
    contactPhone: '0171 3920012',
    ...values,
  };
}
