import {
  addDays,
  addMinutes,
  getBerlinDate,
  getOpenRanges,
  getWeekday,
  hasKnownHours,
  isSkippedTime,
  MINUTES_PER_DAY,
  type OpeningHours,
  type RecurringSpecialInput,
  toBerlinInstant,
  toDayNumber,
  toMinuteRange,
} from '@restaurant-finder/domain';

const HORIZON_DAYS = 7;

export interface Occurrence {
  title: string;
  details: string;
  priceCents: number | null;
  startsAt: Date;
  endsAt: Date;
}

function isClosedThroughout(
  hours: OpeningHours,
  rule: RecurringSpecialInput,
  date: string,
): boolean {
  const dayNumber = toDayNumber(date);
  const period = toMinuteRange({ opens: rule.startTime, closes: rule.endTime }, dayNumber);
  return (
    hasKnownHours(hours) &&
    !getOpenRanges(hours, dayNumber, dayNumber + 1).some(
      ({ start, end }) => start < period.end && period.start < end,
    )
  );
}

/** Returns the occurrences of `rule` that have not ended and start within the next seven days. */
export function listOccurrences(
  rule: RecurringSpecialInput,
  hours: OpeningHours,
  now: Date,
): Occurrence[] {
  const yesterday = addDays(getBerlinDate(now), -1);
  const dates = Array.from({ length: HORIZON_DAYS + 1 }, (_, index) => addDays(yesterday, index));

  return dates.flatMap((date) => {
    const day = rule.days.find(({ weekday }) => weekday === getWeekday(date));
    const start = { date, time: rule.startTime };
    if (!day || isSkippedTime(start) || isClosedThroughout(hours, rule, date)) return [];

    const startsAt = toBerlinInstant(start);
    const endDate = rule.endTime > rule.startTime ? date : addDays(date, 1);
    // A special runs for at most 24 hours, and the day on which daylight saving ends has 25.
    const endsAt = new Date(
      Math.min(
        toBerlinInstant({ date: endDate, time: rule.endTime }).getTime(),
        addMinutes(startsAt, MINUTES_PER_DAY).getTime(),
      ),
    );
    return endsAt > now
      ? [{ title: day.dish, details: rule.title, priceCents: day.priceCents, startsAt, endsAt }]
      : [];
  });
}
