import {
  defineText,
  type Locale,
  MAX_TITLE_LENGTH,
  type RecurringSpecial,
  RecurringSpecialInput,
  Weekday,
  WEEKDAYS,
} from '@restaurant-finder/domain';
import { type } from 'arktype';

import { OptionalPriceText, toPriceText } from '../editor/price-field';

const DayValues = type({
  weekday: Weekday,
  dish: defineText(0, MAX_TITLE_LENGTH),
  priceCents: OptionalPriceText,
});

/** The form has a row for each weekday. At least one needs a dish, as does each with a price. */
export const WeeklyValues = RecurringSpecialInput.merge({ days: DayValues.array() }).pipe(
  (values, context) => {
    const days = values.days.filter(({ dish }) => dish !== '');
    const incompleteDay = values.days.find(
      ({ dish, priceCents }) => dish === '' && (priceCents !== null || days.length === 0),
    );
    return incompleteDay
      ? context.error({ expected: 'a dish', path: ['days', incompleteDay.weekday, 'dish'] })
      : { ...values, days };
  },
);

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
