import { type } from 'arktype';

import { ClockTime, PriceCents, Weekday } from './primitives';

export const MAX_RECURRING_SPECIALS = 10;

const Title = type('string.trim').to('1 <= string <= 120');

export const RecurringSpecialDay = type({
  '+': 'reject',
  weekday: Weekday,
  dish: Title,
  priceCents: PriceCents.or('null'),
});
export type RecurringSpecialDay = typeof RecurringSpecialDay.infer;

/**
 * Each occurrence is a special whose title is the weekday's `dish` and whose details are `title`.
 * An `endTime` that is not after `startTime` lies on the next day.
 */
export const RecurringSpecialInput = type({
  title: Title,
  startTime: ClockTime.matching(/:00$/).as<string>(),
  endTime: ClockTime,
  days: RecurringSpecialDay.array()
    .atLeastLength(1)
    .narrow(
      (days, context) =>
        new Set(days.map((day) => day.weekday)).size === days.length ||
        context.mustBe('a list of distinct weekdays'),
    ),
});
export type RecurringSpecialInput = typeof RecurringSpecialInput.infer;

export const RecurringSpecial = RecurringSpecialInput.merge({ id: 'string', version: 'number' });
export type RecurringSpecial = typeof RecurringSpecial.infer;
