const TICKS_PER_MINUTE = 60 * 1024;
const COUNTER_MODULUS = 0x10000;
/** The tick counter rolls over every 64 s, so an older event cannot be compared. */
const MAX_EVENT_AGE_MS = 60_000;
/** Below 60 rpm, some packets repeat the last revolution although the rider is pedalling. */
const COASTING_AFTER_MS = 3000;

const subtractCounters = (later, earlier) => (later - earlier + COUNTER_MODULUS) % COUNTER_MODULUS;

/**
 * Derives cadence from the cumulative crank counters of one connection.
 *
 * @returns {(packet: { crankRevolutions?: number, crankTicks?: number }, nowMs: number) =>
 *   number | undefined} Undefined until two packets with crank data can be compared.
 */
export function createCadenceCalculator() {
  let lastEvent = null;
  let cadenceRpm;

  return function calculateCadenceRpm({ crankRevolutions, crankTicks }, nowMs) {
    if (crankTicks === undefined) return undefined;
    if (crankTicks === lastEvent?.crankTicks) {
      if (nowMs - lastEvent.atMs >= COASTING_AFTER_MS) cadenceRpm = 0;
      return cadenceRpm;
    }

    cadenceRpm = undefined;
    if (lastEvent && nowMs - lastEvent.atMs <= MAX_EVENT_AGE_MS) {
      const revolutionCount = subtractCounters(crankRevolutions, lastEvent.crankRevolutions);
      const tickCount = subtractCounters(crankTicks, lastEvent.crankTicks);
      cadenceRpm = (TICKS_PER_MINUTE * revolutionCount) / tickCount;
    }
    lastEvent = { crankRevolutions, crankTicks, atMs: nowMs };
    return cadenceRpm;
  };
}
