import { DEFAULT_TSS_PER_HOUR } from '../load/fitness.js';
import { calculateTss } from '../load/intensity.js';
import { isHardSession } from '../sessions.js';
import { HOUR_S, MINUTE_S, roundNumber } from '../units.js';
import { isCompletedBy } from './completion.js';

/** @import { Activity, ActivityInput, LocalDate, Session } from '../types.js' */

const LONG_RIDE_MIN_S = 150 * MINUTE_S;

/** A ride is hard when it holds one of these intensities for the duration. */
const HARD_EFFORTS = [
  { minDurationS: 30 * MINUTE_S, minIntensityFactor: 0.85 },
  { minDurationS: 20 * MINUTE_S, minIntensityFactor: 0.95 },
  { minDurationS: 10 * MINUTE_S, minIntensityFactor: 1.05 },
];

/**
 * Adds the load and the ride type. The load comes from power, else from the session's planned load
 * scaled by time, else from the time alone.
 *
 * @param {ActivityInput} input
 * @param {{ date: LocalDate, ftpW?: number | null, session?: Session | null }} options
 * @returns {Activity}
 */
export function buildActivity(input, { date, ftpW = null, session = null }) {
  const { durationS } = input;
  // Running power is not comparable with cycling FTP.
  const powerW = input.sport === 'cycle' ? (input.normPowerW ?? input.avgPowerW) : null;
  const measuredTss = calculateTss({ durationS, normPowerW: powerW, ftpW });
  const tss = measuredTss ?? estimateTss(durationS, session);
  const isHard =
    input.perceivedEffort === 'hard' ||
    (measuredTss !== null && hasHardEffort(durationS, powerW / ftpW)) ||
    isHardSessionRidden(session, durationS, tss);

  return {
    ...input,
    sessionId: input.sessionId ?? null,
    date,
    tss,
    isLoadEstimated: measuredTss === null || input.normPowerW == null,
    rideType: classifyRide(durationS, isHard),
  };
}

function estimateTss(durationS, session) {
  const tssPerS = session?.durationS
    ? session.plannedTss / session.durationS
    : DEFAULT_TSS_PER_HOUR / HOUR_S;
  return roundNumber(tssPerS * durationS, 1);
}

function hasHardEffort(durationS, intensityFactor) {
  return HARD_EFFORTS.some(
    (effort) => durationS >= effort.minDurationS && intensityFactor >= effort.minIntensityFactor,
  );
}

// A summary has no time in zones, so the session stands in for the efforts that it prescribed.
function isHardSessionRidden(session, durationS, tss) {
  return session !== null && isHardSession(session) && isCompletedBy(session, { durationS, tss });
}

function classifyRide(durationS, isHard) {
  if (isHard) return 'hard';
  return durationS >= LONG_RIDE_MIN_S ? 'long' : 'easy';
}
