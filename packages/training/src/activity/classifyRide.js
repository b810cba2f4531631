import { deriveIntensityFactor } from '../load/intensity.js';
import { isHardSession } from '../sessions.js';
import { RULES_BY_SPORT } from '../sports/sportRules.js';
import { MINUTE_S } from '../units.js';
import { isCompletedBy, isEasyPacedRun } from './completion.js';
import { hasRunEfforts } from './hasRunEfforts.js';

/** @import { RideSamples } from '../ride/types.js' */
/** @import { Activity, Athlete, Session } from '../types.js' */

/** A ride of this duration is hard at its sport's `hardIntensityFactor`. */
const MIN_HARD_RIDE_S = 30 * MINUTE_S;

/** So is a ride that spends this time in all above one of these intensities. */
const HARD_EFFORTS = [
  { minDurationS: 20 * MINUTE_S, intensityFactor: 0.95 },
  { minDurationS: 10 * MINUTE_S, intensityFactor: 1.05 },
];

/**
 * @param {Omit<Activity, 'rideType'>} activity
 * @param {{ session: Session | null, samples: RideSamples | null, athlete: Athlete }} context
 * @returns {Activity['rideType']}
 */
export function classifyRide(activity, context) {
  const { samples } = context;
  const { hardIntensityFactor, minLongS } = RULES_BY_SPORT[activity.sport].activity;
  const hasPowerSamples = activity.loadMethod === 'power' && Boolean(samples?.powerW);
  const isHard =
    activity.perceivedEffort === 'hard' ||
    isSustained(activity, {
      minDurationS: MIN_HARD_RIDE_S,
      intensityFactor: hardIntensityFactor,
    }) ||
    (hasPowerSamples ? hasHardSamples(samples, activity.ftpW) : hasHardSummary(activity, context));
  if (isHard) return 'hard';
  return activity.durationS >= minLongS ? 'long' : 'easy';
}

function isSustained(activity, { minDurationS, intensityFactor }) {
  return activity.durationS >= minDurationS && measureIntensity(activity) >= intensityFactor;
}

// A load from the plan or from time alone says nothing about how hard the rider went.
function measureIntensity({ loadMethod, durationS, tss, normPowerW, avgPowerW, ftpW }) {
  if (loadMethod === 'power') return (normPowerW ?? avgPowerW) / ftpW;
  if (loadMethod === 'plan' || loadMethod === 'duration') return 0;
  return deriveIntensityFactor(durationS, tss);
}

function hasHardSamples({ powerW }, ftpW) {
  return HARD_EFFORTS.some(
    ({ minDurationS, intensityFactor }) =>
      powerW.filter((value) => value / ftpW > intensityFactor).length >= minDurationS,
  );
}

// A summary has no time in zones, so the session stands in for the efforts that it prescribed.
function hasHardSummary(activity, { session, samples, athlete }) {
  const { durationS, tss, loadMethod } = activity;
  if (HARD_EFFORTS.some((effort) => isSustained(activity, effort))) return true;
  if (session === null || !isHardSession(session)) return false;
  if (!isCompletedBy(session, { durationS, tss, loadMethod })) return false;
  if (!isEasyPacedRun(activity) || !samples?.distanceM) return true;
  return hasRunEfforts(session, samples.distanceM, athlete.thresholdPaceSPerKm);
}
