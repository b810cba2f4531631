import { deriveIntensityFactor } from '../load/intensity.js';
import { calculateMeanPct } from '../load/runningPace.js';
import { isHardSession } from '../sessions.js';
import { RULES_BY_SPORT } from '../sports/sportRules.js';

/** @import { Activity, Session } from '../types.js' */

const MIN_TSS_SHARE = 0.5;
const MIN_HARD_INTENSITY_SHARE = 0.9;

// With its recoveries, a hard run averages only a few percent more than an easy one.
const MIN_PLANNED_SPEED_SHARE = 0.98;
const MIN_HARD_RUN_PCT = RULES_BY_SPORT.run.easyPct.steady + 2.5;

/**
 * A ride completes a session with half of its planned load. For a hard session it must also carry
 * the session's id, be hard, or come close to the planned intensity.
 *
 * @param {Session} session
 * @param {Pick<Activity, 'durationS' | 'tss'> & Partial<Activity>} activity
 * @returns {boolean}
 */
export function isCompletedBy(session, { durationS, tss, loadMethod, sessionId, rideType }) {
  const hasEnoughLoad = tss >= session.plannedTss * MIN_TSS_SHARE;
  // The goal event's power is only an estimate, so its load alone decides.
  if (!hasEnoughLoad || !isHardSession(session) || session.role === 'goalEvent') {
    return hasEnoughLoad;
  }
  return (
    sessionId === session.id ||
    rideType === 'hard' ||
    deriveIntensityFactor(durationS, tss) >= getMinIntensityFactor(session, loadMethod)
  );
}

/**
 * @param {Pick<Activity, 'durationS' | 'tss'> & Partial<Activity>} activity
 * @returns {boolean} Whether its mean pace is known, and no faster than easy running.
 */
export function isEasyPacedRun({ durationS, tss, loadMethod }) {
  return loadMethod === 'pace' && deriveIntensityFactor(durationS, tss) < MIN_HARD_RUN_PCT / 100;
}

/**
 * The mean pace of an easy run can pass for that of a fartlek. The run's samples, or the runner's
 * own word, overrule it.
 *
 * @param {Session} session
 * @param {Activity} activity
 * @returns {boolean} Whether `activity` is known to lack the efforts of `session`.
 */
export function isTooEasyFor(session, activity) {
  const { hasSamples, perceivedEffort, rideType, sessionId } = activity;
  if (!isHardSession(session) || session.role === 'goalEvent') return false;
  if (rideType === 'hard' || sessionId === session.id) return false;
  return isEasyPacedRun(activity) && (hasSamples === true || perceivedEffort === 'easy');
}

// A load from pace reflects the mean speed, so it is compared with the mean of the steps.
function getMinIntensityFactor({ durationS, plannedTss, intervals }, loadMethod) {
  if (loadMethod !== 'pace') {
    return deriveIntensityFactor(durationS, plannedTss) * MIN_HARD_INTENSITY_SHARE;
  }
  return Math.min(calculateMeanPct(intervals) * MIN_PLANNED_SPEED_SHARE, MIN_HARD_RUN_PCT) / 100;
}
