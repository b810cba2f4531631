const TICK_INTERVAL_MS = 30_000;

/** The system clock. It ticks so that an open app notices midnight. */
export const clock = {
  now: () => Date.now(),
  subscribe(onTick) {
    const timer = setInterval(onTick, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
