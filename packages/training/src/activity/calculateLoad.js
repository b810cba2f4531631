import { calculateHeartRateTss } from '../load/heartRate.js';
import { calculateTss, convertToTss } from '../load/intensity.js';
import { RULES_BY_SPORT } from '../sports/sportRules.js';
import { HOUR_S, KILOMETER_M, roundNumber } from '../units.js';

/** @import { RideSamples } from '../ride/types.js' */
/** @import { ActivityInput, Athlete, LoadMethod, Session } from '../types.js' */

/** Best method first. Each returns null when it lacks an input, except the last. */
const CALCULATOR_BY_METHOD = {
  power: calculateFromPower,
  pace: calculateFromPace,
  heartRate: calculateFromHeartRate,
  plan: calculateFromPlan,
  duration: calculateFromDuration,
};

export const LOAD_METHODS = Object.keys(CALCULATOR_BY_METHOD);

/**
 * @param {ActivityInput} input
 * @param {{ ftpW: number | null, session: Session | null, samples: RideSamples | null,
 *   athlete: Athlete }} context
 * @returns {{ tss: number, loadMethod: LoadMethod }} By the best method that has its inputs.
 */
export function calculateLoad(input, context) {
  const loads = LOAD_METHODS.map((loadMethod) => ({
    tss: CALCULATOR_BY_METHOD[loadMethod](input, context),
    loadMethod,
  }));
  return loads.find(({ tss }) => tss !== null);
}

// Running power is not comparable with cycling FTP.
function calculateFromPower({ sport, durationS, normPowerW, avgPowerW }, { ftpW }) {
  if (sport !== 'cycle') return null;
  return calculateTss({ durationS, normPowerW: normPowerW ?? avgPowerW, ftpW });
}

function calculateFromPace({ sport, durationS, distanceM }, { athlete }) {
  if (sport !== 'run' || !distanceM || !athlete.thresholdPaceSPerKm) return null;
  const paceSPerKm = durationS / (distanceM / KILOMETER_M);
  return roundNumber(convertToTss(durationS, athlete.thresholdPaceSPerKm / paceSPerKm), 1);
}

function calculateFromHeartRate({ durationS, hrAvg }, { samples, athlete }) {
  const heartRatesBpm = samples?.heartRateBpm ?? [hrAvg];
  return calculateHeartRateTss({ durationS, heartRatesBpm }, athlete);
}

function calculateFromPlan({ durationS }, { session }) {
  if (!session?.durationS) return null;
  return roundNumber((session.plannedTss / session.durationS) * durationS, 1);
}

function calculateFromDuration({ sport, durationS }) {
  return roundNumber((RULES_BY_SPORT[sport].tssPerHour / HOUR_S) * durationS, 1);
}
