import { addDays, getBerlinDate, MAX_ADVANCE_DAYS } from '@restaurant-finder/domain';
import type { ComponentProps, ReactElement } from 'react';

import { Calendar } from '@/components/calendar';
import { useNow } from '@/state/use-now';

interface BookingCalendarProps extends Omit<
  ComponentProps<typeof Calendar>,
  'minDate' | 'maxDate'
> {
  /** Days past the booking horizon that can be selected too, for a check-out. */
  extraDayCount?: number;
}

/** A calendar from today to the booking horizon. */
export function BookingCalendar({
  extraDayCount = 0,
  ...props
}: BookingCalendarProps): ReactElement {
  const today = getBerlinDate(useNow());
  return (
    <Calendar
      minDate={today}
      maxDate={addDays(today, MAX_ADVANCE_DAYS + extraDayCount)}
      {...props}
    />
  );
}
