import { getHolidays } from 'feiertagejs';

import type { FederalState } from '../schemas/catalog';
import { MILLISECONDS_PER_DAY, toDayNumber } from './berlin-time';

const holidaysByStateAndYear = new Map<string, Set<number>>();

export function isPublicHoliday(state: FederalState, dayNumber: number): boolean {
  const year = new Date(dayNumber * MILLISECONDS_PER_DAY).getUTCFullYear();
  const cacheKey = `${state}${year}`;
  let dayNumbers = holidaysByStateAndYear.get(cacheKey);
  if (!dayNumbers) {
    // `date` is noon UTC, whereas `dateString` depends on the time zone of the process.
    dayNumbers = new Set(
      getHolidays(year, state).map(({ date }) => toDayNumber(date.toISOString().slice(0, 10))),
    );
    holidaysByStateAndYear.set(cacheKey, dayNumbers);
  }
  return dayNumbers.has(dayNumber);
}
