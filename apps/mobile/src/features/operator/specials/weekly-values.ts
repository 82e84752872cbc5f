import {
  defineText,
  MAX_TITLE_LENGTH,
  RecurringSpecialInput,
  Weekday,
  type Locale,
  type RecurringSpecial,
} from '@restaurant-finder/domain';
import { type } from 'arktype';
import { OptionalPriceText, toPriceText } from '../editor/price-field';
import { WEEKDAYS } from '../hours/schedule-edits';

/** The form has a row for each weekday. A row with an empty `dish` is not saved. */
export const WeeklyValues = RecurringSpecialInput.merge({
  days: type({
    weekday: Weekday,
    dish: defineText(0, MAX_TITLE_LENGTH),
    priceCents: OptionalPriceText,
  }).array(),
});

export function toWeeklyValues(
  special: RecurringSpecial | undefined,
  defaultTitle: string,
  locale: Locale,
): typeof WeeklyValues.inferIn {
  return {
    title: special?.title ?? defaultTitle,
    startTime: special?.startTime ?? '12:00',
    endTime: special?.endTime ?? '14:00',
    days: WEEKDAYS.map((weekday) => {
      const day = special?.days.find((savedDay) => savedDay.weekday === weekday);
      return { weekday, dish: day?.dish ?? '', priceCents: toPriceText(day?.priceCents, locale) };
    }),
  };
}
