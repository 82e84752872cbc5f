import {
  addMinutes,
  getBerlinDateTime,
  SpecialInput,
  type Locale,
  type ManagedSpecial,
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
