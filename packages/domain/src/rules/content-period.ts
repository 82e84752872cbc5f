import type { ErrorCode } from '../errors';
import { addMinutes, MILLISECONDS_PER_MINUTE, MINUTES_PER_DAY } from './berlin-time';

export interface ContentPeriod {
  startsAt: Date;
  endsAt: Date | null;
}

export interface PeriodIssue {
  field: 'startsAt' | 'endsAt';
  code: ErrorCode;
}

/**
 * Validates the period of an event. `savedStart` is the start before this edit: content that has
 * already begun may keep it.
 */
export function findEventPeriodIssue(
  { startsAt, endsAt }: ContentPeriod,
  now: Date,
  savedStart?: Date,
): PeriodIssue | undefined {
  if (startsAt < now && startsAt.getTime() !== savedStart?.getTime()) {
    return { field: 'startsAt', code: 'START_IN_PAST' };
  }
  if (endsAt && endsAt <= startsAt) return { field: 'endsAt', code: 'END_NOT_AFTER_START' };
  return undefined;
}

/** A special follows the rules of an event, starts on the hour and lasts at most 24 hours. */
export function findSpecialPeriodIssue(
  period: ContentPeriod & { endsAt: Date },
  now: Date,
  savedStart?: Date,
): PeriodIssue | undefined {
  if (period.startsAt.getTime() % (60 * MILLISECONDS_PER_MINUTE) !== 0) {
    return { field: 'startsAt', code: 'SPECIAL_NOT_ON_HOUR' };
  }
  if (period.endsAt > addMinutes(period.startsAt, MINUTES_PER_DAY)) {
    return { field: 'endsAt', code: 'SPECIAL_TOO_LONG' };
  }
  return findEventPeriodIssue(period, now, savedStart);
}
