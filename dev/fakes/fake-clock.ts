import type { Clock } from '../../apps/server/src/clock';

export interface FakeClock extends Clock {
  set(instant: Date | string): void;
  advanceMinutes(minuteCount: number): void;
}

/** Returns a clock that stands still until it is set or advanced. */
export function createFakeClock(initialInstant: Date | string): FakeClock {
  let epochMilliseconds = new Date(initialInstant).getTime();
  return {
    now: () => new Date(epochMilliseconds),
    set(instant) {
      epochMilliseconds = new Date(instant).getTime();
    },
    advanceMinutes(minuteCount) {
      epochMilliseconds += minuteCount * 60_000;
    },
  };
}
