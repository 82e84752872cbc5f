export function createFakeClock(initialTime: Date) {
  let time = initialTime.getTime();
  const timeouts = new Set<{ dueTime: number; callback: () => void }>();

  return {
    now: () => new Date(time),

    scheduleTimeout(callback: () => void, delayMs: number) {
      const timeout = { dueTime: time + delayMs, callback };
      timeouts.add(timeout);
      return () => void timeouts.delete(timeout);
    },

    setTime(nextTime: Date) {
      time = nextTime.getTime();
      const dueTimeouts = [...timeouts]
        .filter(({ dueTime }) => dueTime <= time)
        .sort((first, second) => first.dueTime - second.dueTime);
      for (const timeout of dueTimeouts) {
        if (timeouts.delete(timeout)) timeout.callback();
      }
    },
  };
}
