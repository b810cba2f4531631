import { parseInstantS } from '../activity/addActivity.js';
import { addDays } from '../dates.js';
import { MINUTE_S } from '../units.js';
import { WARMUP_GAP_S } from './buildRaceWarmup.js';

/** @import { Activity, Session } from '../types.js' */

/** A start that was entered by hand may be approximate, and a race may start late. */
const RACE_TOLERANCE_S = 30 * MINUTE_S;

/**
 * A race and its warm-up have a time of day, so another ride on their date must not complete them.
 *
 * @param {Session} session
 * @param {Activity} activity
 * @returns {boolean} The activity overlaps the warm-up, or comes within RACE_TOLERANCE_S of the race.
 *   True for a session without a `raceEntry`.
 */
export function isRiddenAtEntryTime(session, activity) {
  if (!session.raceEntry) return true;
  return isOverlapping(session, activity, session.kind === 'warmup' ? 0 : RACE_TOLERANCE_S);
}

/**
 * An activity is dated by its start, which can be before the midnight that its race follows.
 *
 * @param {Session} session
 * @param {Activity} activity
 * @returns {boolean} The activity began on the previous date and overlaps the race or warm-up.
 */
export function isRiddenOvernight(session, activity) {
  return (
    Boolean(session.raceEntry) &&
    addDays(activity.date, 1) === session.date &&
    isOverlapping(session, activity, 0)
  );
}

function isOverlapping({ kind, durationS, raceEntry }, activity, toleranceS) {
  const leadS = kind === 'warmup' ? durationS + WARMUP_GAP_S : 0;
  const sessionStartS = parseInstantS(raceEntry.start) - leadS;
  const activityStartS = parseInstantS(activity.start);
  const activityEndS = activityStartS + (activity.elapsedS ?? activity.durationS);
  return (
    activityStartS <= sessionStartS + durationS + toleranceS &&
    activityEndS >= sessionStartS - toleranceS
  );
}
