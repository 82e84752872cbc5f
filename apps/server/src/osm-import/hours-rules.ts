import { fromLocalMinute, MINUTES_PER_DAY, type TimeInterval } from '@restaurant-finder/domain';

/** One rule of an `opening_hours` value, such as "Sa,Su,PH 10:00-14:00". */
export interface HoursRule {
  weekdays: number[];
  includesHolidays: boolean;
  /** Empty for "off". */
  intervals: TimeInterval[];
  /** A rule after a comma extends the earlier ones; a rule after a semicolon replaces them. */
  isAdditional: boolean;
}

/** OpenStreetMap limits a tag value to this length. */
const MAX_VALUE_LENGTH = 255;
const WEEKDAY_NAMES = ['mo', 'tu', 'we', 'th', 'fr', 'sa', 'su'];

const WEEKDAY = `(?:${WEEKDAY_NAMES.join('|')})`;
const DAY_RANGE = `(?:${WEEKDAY}(?:-${WEEKDAY})?|ph)`;
const TIME_RANGE = String.raw`\d{1,2}:[0-5]\d-\d{1,2}:[0-5]\d`;
const RULE_PATTERN = new RegExp(
  `^(?:(${DAY_RANGE}(?:,${DAY_RANGE})*):? ?)?(?:(${TIME_RANGE}(?:,${TIME_RANGE})*)(?: open)?|(?:off|closed)(?: "[^"]*")?)$`,
);
/** A comma that follows a complete rule and precedes a day. */
const ADDITIONAL_RULE_SEPARATOR = /(?<=\d|off|closed|open),(?=[a-z])/;

/** Expands "fr-mo" to [4, 5, 6, 0]. */
function expandWeekdayRange(range: string): number[] {
  const [first = 0, last = first] = range.split('-').map((name) => WEEKDAY_NAMES.indexOf(name));
  const dayCount = ((last - first + 7) % 7) + 1;
  return Array.from({ length: dayCount }, (_, offset) => (first + offset) % 7);
}

/** Accepts closing times past "24:00". Returns null for an interval of over 24 hours. */
function parseTimeRange(range: string): TimeInterval | null {
  const [start = 0, end = 0] = range.split('-').map((time) => {
    const [hour, minute] = time.split(':');
    return Number(hour) * 60 + Number(minute);
  });
  if (start >= MINUTES_PER_DAY || end - start > MINUTES_PER_DAY) return null;
  return { opens: fromLocalMinute(start).time, closes: fromLocalMinute(end).time };
}

function parseRule(text: string, isAdditional: boolean): HoursRule | null {
  const match = RULE_PATTERN.exec(text);
  if (!match) return null;
  const [, days = 'mo-su', times] = match;

  const intervals = times?.split(',').map(parseTimeRange) ?? [];
  if (!intervals.every((interval) => interval !== null)) return null;

  const dayRanges = days.split(',');
  return {
    weekdays: dayRanges.filter((range) => range !== 'ph').flatMap(expandWeekdayRange),
    includesHolidays: dayRanges.includes('ph'),
    intervals,
    isAdditional,
  };
}

/** Returns null if `text` uses any syntax other than weekdays, "PH", time ranges and "off". */
export function parseHoursRules(text: string): HoursRule[] | null {
  if (text.length > MAX_VALUE_LENGTH) return null;
  const rules = text
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/[–—]/g, '-')
    .replace(/ ?([-,;]) ?/g, '$1')
    .replace('24/7', '00:00-24:00')
    .trim()
    .split(';')
    .filter((sequence) => sequence !== '')
    .flatMap((sequence) =>
      sequence.split(ADDITIONAL_RULE_SEPARATOR).map((rule, index) => parseRule(rule, index > 0)),
    );
  return rules.every((rule) => rule !== null) ? rules : null;
}
