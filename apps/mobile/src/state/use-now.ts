import { MILLISECONDS_PER_MINUTE } from '@restaurant-finder/domain';
import { useStore } from 'zustand';

import type { Adapters } from '@/adapters/adapters';
import type { Unsubscribe } from '@/adapters/subscription';

import { useServices } from './services';
import type { Stores } from './stores';

/** The current time. It updates at each full minute, so badges computed from it stay right. */
export function useNow(): Date {
  return useStore(useServices().stores.time, (state) => state.now);
}

export function startTimeUpdates({ clock, appState }: Adapters, { time }: Stores): Unsubscribe {
  let cancelTimeout: Unsubscribe | undefined;

  function updateTime(): void {
    cancelTimeout?.();
    const now = clock.now();
    time.setState({ now });
    const delayMs = MILLISECONDS_PER_MINUTE - (now.getTime() % MILLISECONDS_PER_MINUTE);
    cancelTimeout = clock.scheduleTimeout(updateTime, delayMs);
  }

  updateTime();
  // Timers do not run in the background.
  const unsubscribe = appState.subscribe(updateTime);
  return () => {
    cancelTimeout?.();
    unsubscribe();
  };
}
