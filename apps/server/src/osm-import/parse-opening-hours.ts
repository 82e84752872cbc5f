import { isDeepStrictEqual } from 'node:util';
import {
  MAX_INTERVALS_PER_DAY,
  type OpeningSchedule,
  type TimeInterval,
  WEEKDAYS,
} from '@restaurant-finder/domain';

import { type HoursRule, parseHoursRules } from './hours-rules';

function evaluateRules(rules: HoursRule[], weekday: number, isHoliday: boolean): TimeInterval[] {
  let intervals: TimeInterval[] = [];
  for (const rule of rules) {
    if (!rule.weekdays.includes(weekday) && !(isHoliday && rule.includesHolidays)) continue;
    const isExtension = rule.isAdditional && rule.intervals.length > 0;
    intervals = isExtension ? [...intervals, ...rule.intervals] : rule.intervals;
  }
  return intervals;
}

/**
 * Converts the value of OpenStreetMap's `opening_hours` tag. Returns null where a schedule cannot
 * express it: seasons, open ends, comments, or holiday hours that depend on the weekday.
 */
export function parseOpeningHours(text: string): OpeningSchedule | null {
  const rules = parseHoursRules(text);
  if (!rules) return null;

  const regularDays = WEEKDAYS.map((weekday) => evaluateRules(rules, weekday, false));
  const holidays = WEEKDAYS.map((weekday) => evaluateRules(rules, weekday, true));
  if ([...regularDays, ...holidays].some((day) => day.length > MAX_INTERVALS_PER_DAY)) return null;

  const weekly = regularDays.flatMap((intervals, weekday) =>
    intervals.map((interval) => ({ weekday, ...interval })),
  );
  if (weekly.length === 0) return null;

  const [holiday = []] = holidays;
  if (isDeepStrictEqual(holidays, regularDays)) return { weekly, holiday: null, exceptions: [] };
  if (holidays.every((day) => isDeepStrictEqual(day, holiday))) {
    return { weekly, holiday, exceptions: [] };
  }
  return null;
}
