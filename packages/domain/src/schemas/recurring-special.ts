import { type } from 'arktype';

import { Moderated } from './managed-venue';
import { ClockTime, Id, PriceCents, Weekday } from './primitives';
import { Retryable, Title, Version } from './venue-input';

export const MAX_RECURRING_SPECIALS = 10;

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

export const RecurringSpecialCreation = RecurringSpecialInput.merge(Retryable).merge({
  venueId: Id,
});
export type RecurringSpecialCreation = typeof RecurringSpecialCreation.infer;

/** A recurring special has its own `version`, which is independent of the venue's. */
export const RecurringSpecialUpdate = RecurringSpecialInput.merge({ id: Id, version: Version });
export type RecurringSpecialUpdate = typeof RecurringSpecialUpdate.infer;

export const RecurringSpecial = RecurringSpecialUpdate.merge(Moderated);
export type RecurringSpecial = typeof RecurringSpecial.infer;
