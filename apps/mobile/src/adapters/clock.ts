import type { Unsubscribe } from './subscription';

export interface Clock {
  now(): Date;
  /** Calls `callback` once, after `delayMs` have passed on this clock. */
  scheduleTimeout(callback: () => void, delayMs: number): Unsubscribe;
}

export const systemClock: Clock = {
  now: () => new Date(),
  scheduleTimeout(callback, delayMs) {
    const timeout = setTimeout(callback, delayMs);
    return () => clearTimeout(timeout);
  },
};
