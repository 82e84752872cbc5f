import {
  getWeekdayIntervals,
  type OpeningSchedule,
  type TimeInterval,
  WEEKDAYS,
} from '@restaurant-finder/domain';

export const DEFAULT_INTERVAL: TimeInterval = { opens: '11:00', closes: '22:00' };

export interface ScheduleEditorProps {
  schedule: OpeningSchedule;
  onChange: (schedule: OpeningSchedule) => void;
}

export function setWeekdayIntervals(
  schedule: OpeningSchedule,
  weekdays: number[],
  intervals: TimeInterval[],
): OpeningSchedule {
  const otherRows = schedule.weekly.filter((row) => !weekdays.includes(row.weekday));
  const rows = weekdays.flatMap((weekday) =>
    intervals.map((interval) => ({ weekday, ...interval })),
  );
  return { ...schedule, weekly: [...otherRows, ...rows] };
}

/** Returns the hours of the closest open day before `weekday`, as a proposal for it. */
export function suggestIntervals(schedule: OpeningSchedule, weekday: number): TimeInterval[] {
  const earlierDays = WEEKDAYS.map((offset) =>
    getWeekdayIntervals(schedule, (weekday + 6 - offset) % 7),
  );
  return earlierDays.find((intervals) => intervals.length > 0) ?? [DEFAULT_INTERVAL];
}

/** Midnight belongs to the day that it ends. */
export function endsNextDay({ opens, closes }: TimeInterval): boolean {
  return closes <= opens && closes !== '00:00';
}
