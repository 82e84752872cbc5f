import {
  addDays,
  addMinutes,
  type ErrorCode,
  findSpecialPeriodIssue,
  getBerlinDateTime,
  isSkippedTime,
  type LocalDateTime,
  type Locale,
  type ManagedSpecial,
  SpecialInput,
  toBerlinInstant,
} from '@restaurant-finder/domain';

import { OptionalPriceText, toPriceText } from '../editor/price-field';

const DEFAULT_DURATION_MINUTES = 120;

export const SpecialValues = SpecialInput.pick('title', 'details').merge({
  priceCents: OptionalPriceText,
  date: 'string',
  startTime: 'string',
  endTime: 'string',
});

/** A new special starts at the next full hour. */
export function toSpecialValues(
  special: ManagedSpecial | undefined,
  now: Date,
  locale: Locale,
): typeof SpecialValues.inferIn {
  const nextHour = addMinutes(now, 60 - now.getUTCMinutes());
  const start = getBerlinDateTime(special?.startsAt ?? nextHour);
  return {
    title: special?.title ?? '',
    details: special?.details ?? '',
    priceCents: toPriceText(special?.priceCents, locale),
    date: start.date,
    startTime: start.time,
    endTime: getBerlinDateTime(special?.endsAt ?? addMinutes(nextHour, DEFAULT_DURATION_MINUTES))
      .time,
  };
}

type PeriodValues = Pick<typeof SpecialValues.infer, 'date' | 'startTime' | 'endTime'>;

/** An `endTime` that is not after `startTime` lies on the next day. */
function getLocalPeriod({
  date,
  startTime,
  endTime,
}: PeriodValues): Record<'start' | 'end', LocalDateTime> {
  return {
    start: { date, time: startTime },
    end: { date: endTime <= startTime ? addDays(date, 1) : date, time: endTime },
  };
}

export function findPeriodError(
  values: PeriodValues,
  now: Date,
  savedSpecial: ManagedSpecial | undefined,
): ErrorCode | undefined {
  const { start, end } = getLocalPeriod(values);
  if (isSkippedTime(start) || isSkippedTime(end)) return 'TIME_SKIPPED';
  const period = { startsAt: toBerlinInstant(start), endsAt: toBerlinInstant(end) };
  return findSpecialPeriodIssue(period, now, savedSpecial && new Date(savedSpecial.startsAt))?.code;
}

export function toSpecialInput({
  title,
  details,
  priceCents,
  ...period
}: typeof SpecialValues.infer): SpecialInput {
  const { start, end } = getLocalPeriod(period);
  return {
    title,
    details,
    priceCents,
    startsAt: toBerlinInstant(start).toISOString(),
    endsAt: toBerlinInstant(end).toISOString(),
  };
}
