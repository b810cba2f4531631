import { useEffect, useState } from 'react';
import { useServices } from '../../platform/services';

const TICK_INTERVAL_MS = 500;

/**
 * Counts down by the clock, because timers pause while the rider is in their mail app.
 *
 * @param {number} initialS
 * @returns {[number, (durationS: number) => void]} The seconds left, and a function that restarts it.
 */
export function useCountdown(initialS) {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.now());
  const [endMs, setEndMs] = useState(nowMs + initialS * 1000);
  const isRunning = nowMs < endMs;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => setNowMs(clock.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, isRunning]);

  function restartCountdown(durationS) {
    const startMs = clock.now();
    setNowMs(startMs);
    setEndMs(startMs + durationS * 1000);
  }

  return [Math.max(0, Math.ceil((endMs - nowMs) / 1000)), restartCountdown];
}
