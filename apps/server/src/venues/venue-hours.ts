import { addDays, getBerlinDate, type OpeningHours } from '@restaurant-finder/domain';

import type { Row } from '../database/tables';

/** Omits the exceptions that can no longer affect `now` or a later time. */
export function getVenueHours(
  { schedule, state }: Pick<Row<'venues'>, 'schedule' | 'state'>,
  now: Date,
): OpeningHours {
  const yesterday = addDays(getBerlinDate(now), -1);
  return {
    state,
    weekly: schedule.weekly,
    holiday: schedule.holiday,
    exceptions: schedule.exceptions.filter(({ endDate }) => endDate >= yesterday),
  };
}
