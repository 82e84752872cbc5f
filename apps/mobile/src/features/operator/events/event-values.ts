import {
  addDays,
  type ErrorCode,
  EventInput,
  findEventPeriodIssue,
  getBerlinDate,
  getBerlinDateTime,
  isSkippedTime,
  type Locale,
  type ManagedEvent,
  Photo,
  toBerlinInstant,
} from '@restaurant-finder/domain';
import { type } from 'arktype';
import type { Control } from 'react-hook-form';

import { OptionalPriceText, toPriceText } from '../editor/price-field';

const DEFAULT_START_TIME = '19:00';
export const DEFAULT_EVENT_MINUTES = 180;

const LocalTime = type({ date: 'string', time: 'string' });

export const EventValues = EventInput.pick('title', 'description').merge({
  priceCents: OptionalPriceText,
  start: LocalTime,
  end: LocalTime.or('null'),
  photo: Photo.or('null'),
});

export type EventControl = Control<typeof EventValues.inferIn, unknown, typeof EventValues.infer>;

/** A new event starts tomorrow evening. */
export function toEventValues(
  event: ManagedEvent | undefined,
  now: Date,
  locale: Locale,
): typeof EventValues.inferIn {
  return {
    title: event?.title ?? '',
    description: event?.description ?? '',
    priceCents: toPriceText(event?.priceCents, locale),
    start: event
      ? getBerlinDateTime(event.startsAt)
      : { date: addDays(getBerlinDate(now), 1), time: DEFAULT_START_TIME },
    end: event?.endsAt ? getBerlinDateTime(event.endsAt) : null,
    photo: event?.photo ?? null,
  };
}

export function findPeriodError(
  { start, end }: Pick<typeof EventValues.infer, 'start' | 'end'>,
  now: Date,
  savedEvent: ManagedEvent | undefined,
): ErrorCode | undefined {
  if (isSkippedTime(start) || (end && isSkippedTime(end))) return 'TIME_SKIPPED';
  const period = { startsAt: toBerlinInstant(start), endsAt: end && toBerlinInstant(end) };
  return findEventPeriodIssue(period, now, savedEvent && new Date(savedEvent.startsAt))?.code;
}

export function toEventInput({
  start,
  end,
  photo,
  ...values
}: typeof EventValues.infer): EventInput {
  return {
    ...values,
    startsAt: toBerlinInstant(start).toISOString(),
    endsAt: end && toBerlinInstant(end).toISOString(),
    photoId: photo?.id ?? null,
  };
}
