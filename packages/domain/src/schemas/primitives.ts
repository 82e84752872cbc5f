import { type } from 'arktype';

import { isCalendarDate } from '../rules/berlin-time';

export const MAX_PRICE_CENTS = 10_000_000;

export const Id = type(/^[\da-f]{8}-[\da-f]{4}-[\da-f]{4}-[\da-f]{4}-[\da-f]{12}$/)
  .as<string>()
  .describe('a UUID');

/** YYYY-MM-DD in Europe/Berlin. */
export const CalendarDate = type(/^2\d{3}-\d{2}-\d{2}$/)
  .as<string>()
  .narrow((date, context) => isCalendarDate(date) || context.mustBe('an existing date'));

/** HH:MM in Europe/Berlin. */
export const ClockTime = type(/^(?:[01]\d|2[0-3]):[0-5]\d$/)
  .as<string>()
  .describe('a time from 00:00 to 23:59');

/** An instant as `Date.prototype.toISOString` writes it. */
export const Timestamp = type(
  /^2\d{3}-\d{2}-\d{2}T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d{1,3})?Z$/,
)
  .as<string>()
  .narrow(
    (text, context) => isCalendarDate(text.slice(0, 10)) || context.mustBe('an existing date'),
  );

/** 0 is Monday and 6 is Sunday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
export const Weekday = type('0 <= number.integer <= 6');

export const PriceCents = type('number.integer >= 0').atMost(MAX_PRICE_CENTS);
export const Latitude = type('-90 <= number <= 90');
export const Longitude = type('-180 <= number <= 180');

export const Coordinates = type({ lat: Latitude, lng: Longitude });
export type Coordinates = typeof Coordinates.infer;

/** `[south, north, west, east]` in degrees. */
export const BoundingBox = type([Latitude, Latitude, Longitude, Longitude]).narrow(
  ([south, north, west, east], context) =>
    (south <= north && west <= east) || context.mustBe('ordered as south, north, west, east'),
);
export type BoundingBox = typeof BoundingBox.infer;

export const IdInput = type({ id: Id });
export const Cursor = type('string <= 200');

/** Builds the schema of a list response: `pageOf(Booking)`. */
export const pageOf = type('<item>', { items: 'item[]', nextCursor: 'string | null' });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
