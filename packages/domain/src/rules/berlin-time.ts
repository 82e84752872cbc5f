export const TIME_ZONE = 'Europe/Berlin';
export const MINUTES_PER_DAY = 24 * 60;
export const MILLISECONDS_PER_MINUTE = 60_000;
export const MILLISECONDS_PER_DAY = MINUTES_PER_DAY * MILLISECONDS_PER_MINUTE;
/** 1970-01-01, day number 0, was a Thursday. */
const EPOCH_WEEKDAY = 3;

/** A wall-clock reading in Europe/Berlin: `date` is YYYY-MM-DD and `time` is HH:MM. */
export interface LocalDateTime {
  date: string;
  time: string;
}

/** Returns the days from 1970-01-01 to `date`. */
export function toDayNumber(date: string): number {
  return Date.parse(`${date}T00:00:00Z`) / MILLISECONDS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): string {
  return new Date(dayNumber * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function isCalendarDate(date: string): boolean {
  const dayNumber = toDayNumber(date);
  return Number.isInteger(dayNumber) && fromDayNumber(dayNumber) === date;
}

export function addDays(date: string, dayCount: number): string {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekdayOfDayNumber(dayNumber: number): number {
  return (((dayNumber + EPOCH_WEEKDAY) % 7) + 7) % 7;
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekday(date: string): number {
  return getWeekdayOfDayNumber(toDayNumber(date));
}

export function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** Returns the wall-clock minutes since 1970-01-01 00:00, in which every day has 1,440 minutes. */
export function toLocalMinute({ date, time }: LocalDateTime): number {
  return toDayNumber(date) * MINUTES_PER_DAY + toMinuteOfDay(time);
}

export function fromLocalMinute(localMinute: number): LocalDateTime {
  const isoString = new Date(localMinute * MILLISECONDS_PER_MINUTE).toISOString();
  return { date: isoString.slice(0, 10), time: isoString.slice(11, 16) };
}

export function addMinutes(instant: Date, minuteCount: number): Date {
  return new Date(instant.getTime() + minuteCount * MILLISECONDS_PER_MINUTE);
}

const offsetsByEpochHour = new Map<number, number>();
const MAX_CACHED_OFFSETS = 10_000;

// Berlin's offset is a whole number of hours, so the hour alone determines it. A date library
// would read the same zone data from `Intl`, and add about 120 KB to the app's bundle.
const berlinHourFormat = new Intl.DateTimeFormat('de-DE', {
  timeZone: TIME_ZONE,
  hour: 'numeric',
  hour12: false,
});

/** Cached because `Intl` is slow, and lists need an offset for every row. */
function getUtcOffsetMinutes(epochMinute: number): number {
  const epochHour = Math.floor(epochMinute / 60);
  let offset = offsetsByEpochHour.get(epochHour);
  if (offset === undefined) {
    if (offsetsByEpochHour.size >= MAX_CACHED_OFFSETS) offsetsByEpochHour.clear();
    const instant = new Date(epochMinute * MILLISECONDS_PER_MINUTE);
    const berlinHour = Number.parseInt(berlinHourFormat.format(instant), 10);
    offset = ((berlinHour - instant.getUTCHours() + 24) % 24) * 60;
    offsetsByEpochHour.set(epochHour, offset);
  }
  return offset;
}

function toEpochMinute(instant: Date | string): number {
  return Math.floor(new Date(instant).getTime() / MILLISECONDS_PER_MINUTE);
}

export function getBerlinDateTime(instant: Date | string): LocalDateTime {
  const epochMinute = toEpochMinute(instant);
  return fromLocalMinute(epochMinute + getUtcOffsetMinutes(epochMinute));
}

export function getBerlinDate(instant: Date | string): string {
  return getBerlinDateTime(instant).date;
}

/**
 * Returns the local minute of `instant`, monotonically: a repeated time means its first
 * occurrence, so the result stays at 02:59 while daylight saving repeats that hour.
 */
export function getBerlinMinute(instant: Date): number {
  const epochMinute = toEpochMinute(instant);
  const endOfPreviousHour = Math.floor(epochMinute / 60) * 60 - 1;
  return Math.max(
    epochMinute + getUtcOffsetMinutes(epochMinute),
    endOfPreviousHour + getUtcOffsetMinutes(endOfPreviousHour),
  );
}

/** A repeated time resolves to its first occurrence, and a skipped time to one hour later. */
export function toBerlinInstant(local: LocalDateTime): Date {
  const localMinute = toLocalMinute(local);
  const earlierOffset = getUtcOffsetMinutes(localMinute - MINUTES_PER_DAY);
  const laterOffset = getUtcOffsetMinutes(localMinute + MINUTES_PER_DAY);
  const offset =
    [earlierOffset, laterOffset].find(
      (candidate) => getUtcOffsetMinutes(localMinute - candidate) === candidate,
    ) ?? earlierOffset;
  return new Date((localMinute - offset) * MILLISECONDS_PER_MINUTE);
}

/** Returns the midnight with which `date` ends. */
export function getEndOfDay(date: string): Date {
  return toBerlinInstant({ date: addDays(date, 1), time: '00:00' });
}

/** Returns true for a time that the change to daylight saving skips. */
export function isSkippedTime(local: LocalDateTime): boolean {
  return getBerlinDateTime(toBerlinInstant(local)).time !== local.time;
}
