import type { OpeningHours } from '../schemas/opening-hours';
import {
  fromDayNumber,
  fromLocalMinute,
  getBerlinMinute,
  type LocalDateTime,
  MINUTES_PER_DAY,
} from './berlin-time';
import {
  getDayHours,
  getOpenRanges,
  hasKnownHours,
  isOpenAtLocalMinute,
} from './opening-intervals';

const CLOSES_SOON_MINUTES = 45;
const NEAR_SEARCH_DAYS = 2;
const FAR_SEARCH_DAYS = 366;

export type OpeningStatus =
  | { kind: 'unknown' }
  /** Open for the whole of today, or for the next 24 hours. */
  | { kind: 'open_24_hours' }
  | {
      kind: 'open';
      closesAt: LocalDateTime;
      /** Closes within 45 minutes. */
      closesSoon: boolean;
      /** The next opening, if it is later today. */
      reopensAt: LocalDateTime | null;
    }
  | {
      kind: 'closed';
      /** Null if the venue does not open within a year. */
      opensAt: LocalDateTime | null;
      /** Today's weekday has no regular hours ("Ruhetag"). */
      isClosingDay: boolean;
    };

function findNextOpening(
  hours: OpeningHours,
  localMinute: number,
  dayCount: number,
): LocalDateTime | null {
  const today = Math.floor(localMinute / MINUTES_PER_DAY);
  const range = getOpenRanges(hours, today, today + dayCount).find(
    ({ start }) => start > localMinute,
  );
  return range ? fromLocalMinute(range.start) : null;
}

export function getOpeningStatus(hours: OpeningHours, now: Date): OpeningStatus {
  if (!hasKnownHours(hours)) return { kind: 'unknown' };

  const localMinute = getBerlinMinute(now);
  const today = Math.floor(localMinute / MINUTES_PER_DAY);
  const currentRange = getOpenRanges(hours, today, today + 1).find(
    ({ start, end }) => start <= localMinute && localMinute < end,
  );

  if (!currentRange) {
    const { source, intervals } = getDayHours(hours, fromDayNumber(today));
    return {
      kind: 'closed',
      opensAt:
        findNextOpening(hours, localMinute, NEAR_SEARCH_DAYS) ??
        findNextOpening(hours, localMinute, FAR_SEARCH_DAYS),
      isClosingDay: source === 'weekly' && intervals.length === 0,
    };
  }

  const remainingMinutes = currentRange.end - localMinute;
  const closesSoon = remainingMinutes <= CLOSES_SOON_MINUTES;
  const spansToday =
    currentRange.start <= today * MINUTES_PER_DAY &&
    currentRange.end === (today + 1) * MINUTES_PER_DAY;
  if (remainingMinutes >= MINUTES_PER_DAY || (spansToday && !closesSoon)) {
    return { kind: 'open_24_hours' };
  }
  return {
    kind: 'open',
    closesAt: fromLocalMinute(currentRange.end),
    closesSoon,
    reopensAt: findNextOpening(hours, localMinute, 0),
  };
}

/** Returns false for unknown hours. */
export function isOpenAt(hours: OpeningHours, instant: Date): boolean {
  return isOpenAtLocalMinute(hours, getBerlinMinute(instant));
}
